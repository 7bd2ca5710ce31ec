import { readdirSync } from 'node:fs';

import artwork from '../../assets/artwork.json';
import bundledPictures from '../../assets/pictures.json';
import listeningItems from '../../content/listening.json';
import twisters from '../../content/tongue-twisters.json';
import {
  getGrammarPicture,
  getListeningPicture,
  getTwisterPicture,
  getUnitPicture,
  getWritingPicture,
} from './topicPictures';

const listIds = (directory) => readdirSync(directory).map((name) => name.replace('.json', ''));

describe.each([
  ['unit', getUnitPicture, listIds('content/units').map(Number)],
  ['grammar topic', getGrammarPicture, listIds('content/grammar')],
  ['writing category', getWritingPicture, listIds('content/model-answers')],
  ['listening set', getListeningPicture, [...new Set(listeningItems.map((item) => item.contrast))]],
  ['tongue twister', getTwisterPicture, twisters.map(({ id }) => id)],
])('every %s', (_, getPicture, ids) => {
  const pictures = [...ids, 'unknown'].map(getPicture);

  test('has a picture of its own', () => {
    expect(pictures.filter((picture, index) => pictures.indexOf(picture) !== index)).toEqual([]);
  });

  test('has a picture that is bundled', () => {
    expect(pictures.filter((name) => !bundledPictures[name] && !artwork.props[name])).toEqual([]);
  });
});
