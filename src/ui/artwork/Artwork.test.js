import { render, screen } from '@testing-library/react-native';
import { readdirSync, readFileSync } from 'node:fs';

import artwork from '../../../assets/artwork.json';
import pictures from '../../../assets/pictures.json';
import Artwork from './Artwork';

jest.unmock('react-native-svg');

const SHAPE_PATTERN = /<(path|circle|ellipse|rect)\b/g;
const NATIVE_SHAPE_PATTERN = /"RNSVG(Path|Circle|Ellipse|Rect)"/g;

const listSvgs = (value) => {
  // A layer of the mascot is markup without its own root element.
  if (typeof value === 'string') return value.startsWith('<') ? [`<svg>${value}</svg>`] : [];
  return Object.values(value ?? {}).flatMap(listSvgs);
};

const readCoursePictures = (fileName) => [
  fileName,
  JSON.parse(readFileSync(`content/pictures/${fileName}`, 'utf8')),
];

test.each([
  ...Object.entries({ ...artwork, pictures }),
  ...readdirSync('content/pictures').map(readCoursePictures),
])('react-native-svg draws every shape of %s', (_, drawings) => {
  const svgs = listSvgs(drawings);

  render(
    <>
      {svgs.map((svg, index) => (
        <Artwork key={index} svg={svg} />
      ))}
    </>,
  );

  expect(JSON.stringify(screen.toJSON()).match(NATIVE_SHAPE_PATTERN)).toHaveLength(
    svgs.join('').match(SHAPE_PATTERN).length,
  );
});
