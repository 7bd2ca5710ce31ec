import { listExpansions } from '../exercises/typing/contractions';
import { spellNumbers } from '../exercises/typing/numbers';
import { convertToBritishSpelling } from '../exercises/typing/spelling';
import soundAlikes from './soundAlikes.json';

// A reading is one way to say a text, as a key without spaces. Two texts that share a reading sound
// the same: "2" and "too", "I'm" and "I am", "check-in" and "check in".

const MAX_READING_COUNT = 48;

const VARIANTS = new Map(
  Object.entries({
    '&': ['and'],
    dr: ['doctor'],
    mr: ['mister'],
    mrs: ['missus', 'misses'],
    ms: ['miss'],
    ok: ['okay'],
    alright: ['all right'],
    gonna: ['going to'],
    wanna: ['want to'],
    til: ['till'],
    cm: ['centimetre', 'centimetres'],
    m: ['metre', 'metres'],
    km: ['kilometre', 'kilometres'],
    kg: ['kilo', 'kilos', 'kilogram', 'kilograms'],
    tk: ['taka'],
    mom: ['mum'],
    tire: ['tyre'],
    tires: ['tyres'],
    math: ['maths'],
  }),
);

const ORDINAL_ENDINGS = [
  [/one$/, 'first'],
  [/two$/, 'second'],
  [/three$/, 'third'],
  [/ve$/, 'fth'],
  [/eight$/, 'eighth'],
  [/nine$/, 'ninth'],
  [/y$/, 'ieth'],
  [/$/, 'th'],
];

const firstHomophonesByWord = new Map();
for (const group of soundAlikes.homophones.split(',').map((words) => words.split(' ')))
  for (const word of group)
    firstHomophonesByWord.set(word, [...(firstHomophonesByWord.get(word) ?? []), group[0]]);

/** Returns each text made of one element of every list, in order. */
export const combineReadings = (lists) =>
  lists.reduce(
    (texts, list) =>
      [...new Set(texts.flatMap((text) => list.map((element) => text + element)))].slice(
        0,
        MAX_READING_COUNT,
      ),
    [''],
  );

export const normalizeWord = (word) =>
  word
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/^[^a-z\d$&]+|[^a-z\d%&]+$/g, '');

const spellOrdinal = (digits) => {
  const cardinal = spellNumbers(digits);
  return cardinal.replace(...ORDINAL_ENDINGS.find(([pattern]) => pattern.test(cardinal)));
};

const spellDigits = (digits) => spellNumbers([...digits].join(' '));

// Years, times and room numbers are said in pairs: "nineteen ninety", "two oh five".
const spellInPairs = (digits) =>
  spellNumbers(`${digits.slice(0, -2)} ${digits.slice(-2).replace(/^0/, 'oh ')}`);

const listNumberSpellings = (digits) => {
  const cardinal = spellNumbers(digits);
  return [
    cardinal,
    cardinal.replaceAll(' and ', ' '),
    cardinal.replace(/^one (?=hundred|thousand)/, 'a '),
    spellDigits(digits),
    spellDigits(digits).replaceAll('zero', 'oh'),
    ...(/^\d{3,4}$/.test(digits) ? [spellInPairs(digits)] : []),
  ];
};

// The first pattern that matches a word gives the ways to say it.
const NUMERAL_RULES = [
  [
    /^\$([\d,]+)$/,
    (digits) => listSpellings(digits).flatMap((text) => [`${text} dollar`, `${text} dollars`]),
  ],
  [/^([\d,]+)%$/, (digits) => listSpellings(digits).map((text) => `${text} percent`)],
  [/^(\d+)(?:st|nd|rd|th)$/, (digits) => [spellOrdinal(digits)]],
  [/^(\d\d?):00$/, (hour) => [spellNumbers(hour), `${spellNumbers(hour)} o'clock`]],
  [/^(\d\d?)[:.](\d\d)$/, (hour, minute) => [spellInPairs(hour + minute)]],
  [/^(\d+)\.(\d)$/, (whole, tenths) => [spellNumbers(`${whole} point ${tenths}`)]],
  [/^(\d[\d,-]*)$/, (digits) => listNumberSpellings(digits.replace(/\D/g, ''))],
  [
    /^(\d+)-?([a-z].*)$/,
    (digits, unit) => combineReadings([listSpellings(digits), [' '], listSpellings(unit)]),
  ],
];

const listSpellings = (word) => {
  const [pattern, listTexts] = NUMERAL_RULES.find(([candidate]) => candidate.test(word)) ?? [];
  if (pattern) return listTexts(...word.match(pattern).slice(1));
  const britishWord = convertToBritishSpelling(word);
  return [britishWord, ...listExpansions(britishWord), ...(VARIANTS.get(word) ?? [])];
};

const listSoundKeys = (word) =>
  [word, ...(firstHomophonesByWord.get(word) ?? [])].map((key) => key.replace(/[^a-z\d]/g, ''));

/** Returns the readings of one written word. Punctuation on its own has the empty reading. */
export const listReadings = (word) => [
  ...new Set(
    [...new Set(listSpellings(normalizeWord(word)))].flatMap((spelling) =>
      combineReadings(spelling.split(/[\s-]+/).map(listSoundKeys)),
    ),
  ),
];
