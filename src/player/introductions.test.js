import { EXERCISES } from '../../test/fakes/content';
import { listIntroductions } from './introductions';

const listGroups = (texts, exercises) =>
  listIntroductions({ exercises, newWords: texts.map((textEn) => ({ textEn })), dialogue: [] }).map(
    ({ exerciseIndex, words }) =>
      `${exerciseIndex}: ${words.map(({ textEn }) => textEn).join(' ')}`,
  );

test('a word comes before the first exercise that uses any form of it', () => {
  expect(
    listGroups(['eat', 'fish'], [EXERCISES.fill, EXERCISES.match, EXERCISES.translate]),
  ).toEqual(['1: fish', '2: eat']);
});

test('five words for one exercise come as three and two', () => {
  const options = ['one', 'two', 'three', 'four', 'five'];

  expect(listGroups(options, [{ ...EXERCISES.match, options }])).toEqual([
    '0: one two three',
    '0: four five',
  ]);
});

test('a word that no exercise uses is still introduced', () => {
  expect(listGroups(['tiger'], [EXERCISES.fill])).toEqual(['0: tiger']);
});
