// Usage: npm run pictures:course
// Sets each word's `svg` in content/pictures/NN.json from the name in its `picture`.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';

import { getEmojiSvg } from './fluentEmoji.mjs';
import { parseSvg, serialiseSvg } from './svgDocument.mjs';

const PICTURES_DIRECTORY = 'content/pictures';
const DRAWING_DIRECTORIES = ['assets/artwork/words', 'assets/artwork/props'];

const getSvg = (name) => {
  const drawingPath = DRAWING_DIRECTORIES.map((directory) => `${directory}/${name}.svg`).find(
    existsSync,
  );
  return drawingPath
    ? serialiseSvg(parseSvg(readFileSync(drawingPath, 'utf8')))
    : getEmojiSvg(name);
};

readdirSync(PICTURES_DIRECTORY)
  .map((fileName) => `${PICTURES_DIRECTORY}/${fileName}`)
  .forEach((filePath) => {
    const pictureSet = JSON.parse(readFileSync(filePath, 'utf8'));
    const words = pictureSet.words.map((word) => ({ ...word, svg: getSvg(word.picture) }));
    writeFileSync(filePath, `${JSON.stringify({ ...pictureSet, words }, null, 2)}\n`);
  });
