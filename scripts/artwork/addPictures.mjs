// Usage: npm run pictures:add -- NAME...
// Adds Fluent Emoji Flat pictures to assets/pictures.json, which the app bundles.
import { readFileSync, writeFileSync } from 'node:fs';

import { getEmojiSvg } from './fluentEmoji.mjs';

const PICTURES_PATH = 'assets/pictures.json';

const bundledNames = Object.keys(JSON.parse(readFileSync(PICTURES_PATH, 'utf8')));
const names = [...bundledNames, ...process.argv.slice(2)].sort();
const pictures = Object.fromEntries(names.map((name) => [name, getEmojiSvg(name)]));
writeFileSync(PICTURES_PATH, `${JSON.stringify(pictures, null, 2)}\n`);
