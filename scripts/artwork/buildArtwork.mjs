// Usage: npm run artwork
// Compiles assets/artwork/*/*.svg into assets/artwork.json, which the app bundles.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildMascotLayers } from './mascotLayers.mjs';
import { parseSvg, serialiseSvg } from './svgDocument.mjs';

const SOURCE_DIRECTORY = 'assets/artwork';
const OUTPUT_PATH = 'assets/artwork.json';
const EXPRESSIONS = ['neutral', 'happy', 'sad'];

const buildExpression = (source, expression) => {
  const document = parseSvg(source);
  EXPRESSIONS.forEach((name) => {
    const face = document.getElementById(`face-${name}`);
    if (name === expression) face.removeAttribute('display');
    else face.parentNode.removeChild(face);
  });
  return serialiseSvg(document);
};

/** Gives one element the fill `currentColor`, so that the component's `color` sets it. */
const buildRecolourable = (source, findElement) => {
  const document = parseSvg(source);
  findElement(document).setAttribute('fill', 'currentColor');
  return serialiseSvg(document);
};

const findSky = (document) => document.documentElement.firstChild;

const BUILDERS = {
  badges: (source) => buildRecolourable(source, (document) => document.getElementById('frame')),
  cast: (source) =>
    Object.fromEntries(EXPRESSIONS.map((name) => [name, buildExpression(source, name)])),
  mascot: buildMascotLayers,
  props: (source) => serialiseSvg(parseSvg(source)),
  scenes: (source) => ({
    skyColor: findSky(parseSvg(source)).getAttribute('fill'),
    svg: buildRecolourable(source, findSky),
  }),
};

const buildGroup = (group, build) =>
  Object.fromEntries(
    readdirSync(path.join(SOURCE_DIRECTORY, group)).map((fileName) => {
      const name = path.basename(fileName, '.svg');
      return [
        name,
        build(readFileSync(path.join(SOURCE_DIRECTORY, group, fileName), 'utf8'), name),
      ];
    }),
  );

const artwork = Object.fromEntries(
  Object.entries(BUILDERS).map(([group, build]) => [group, buildGroup(group, build)]),
);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(artwork, null, 2)}\n`);
