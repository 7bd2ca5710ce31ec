import { readFileSync } from 'node:fs';
import path from 'node:path';

import { alignTranscript } from './alignTranscript';

const SYMBOLS = { heard: '+', missed: '-', unchecked: '?' };

// Each row is a target, a transcript, one symbol for each target word, and the sound of any tip.
const CASES = readFileSync(path.join(__dirname, '../../test/fixtures/transcripts.txt'), 'utf8')
  .split('\n')
  .filter((line) => line && !line.startsWith('#'))
  .map((line) => line.split('|').map((cell) => cell.trim()))
  .map(([target, transcript, symbols, sound]) => ({ target, transcript, symbols, sound }));

test.each(CASES)(
  '$target heard as $transcript is marked $symbols',
  ({ target, transcript, symbols }) => {
    expect(
      alignTranscript(target, transcript)
        .marks.map((mark) => SYMBOLS[mark])
        .join(''),
    ).toBe(symbols);
  },
);

test.each(CASES)(
  '$target heard as $transcript gets the tip $sound',
  ({ target, transcript, sound }) => {
    expect(alignTranscript(target, transcript).substitution?.sound).toBe(sound);
  },
);
