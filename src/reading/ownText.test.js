import { cleanOwnText, findOwnTextProblem } from './ownText';

const LONG_LINE =
  'The river rose on Tuesday night after a week of heavy rain in the hills, and by morning it had flooded';

test.each([
  ['Windows line ends', 'One.\r\n\r\nTwo.', 'One.\n\nTwo.'],
  ['a byte order mark and a soft hyphen', '\uFEFFde\u00ADvelop', 'develop'],
  ['no-break spaces and tabs', 'a\u00A0big\t river', 'a big river'],
  ['a ligature', 'o\uFB03ce', 'office'],
  ['a line wrapped inside a sentence', 'They gave\nup hope.', 'They gave up hope.'],
  ['a line wrapped at a hyphen', 'well-\nknown', 'well-known'],
  ['a word split at the end of a line', 'Rural develop-\nment', 'Rural development'],
  ['a soft hyphen at the end of a line', 'de\u00AD\r\nvelop', 'develop'],
  ["a PDF viewer's hyphen marks", 'de\uFFFEvelop long\u0002term', 'develop long-term'],
  ['typographic hyphens', 'well\u2011known X\u2010ray', 'well-known X-ray'],
  ['a line wrapped before a name', 'They live in\nSylhet.', 'They live in Sylhet.'],
  ['a long line wrapped before a number', `${LONG_LINE}\n300 homes.`, `${LONG_LINE} 300 homes.`],
  ['a headline', 'Flood hits Sylhet\nThe river rose.', 'Flood hits Sylhet\nThe river rose.'],
  ['verse', 'The sun is low,\nThe boats go home', 'The sun is low,\nThe boats go home'],
  ["Word's bullets", '\uF0B7\tRice\r\n\uF0B7\tFish', '• Rice\n• Fish'],
  ['a list in Roman numerals', 'i) rice and\nii) fish', 'i) rice and\nii) fish'],
  ['a lettered list', 'Choose one\na) rice\nb) fish', 'Choose one\na) rice\nb) fish'],
])('cleaning handles %s', (_, text, expectedText) => {
  expect(cleanOwnText(text)).toBe(expectedText);
});

test.each([
  ['nothing', '', 'empty'],
  ['10,001 characters', 'a'.repeat(10_001), 'tooLong'],
  ['10,000 code points', `a${'😀'.repeat(9_999)}`, null],
  ['a link', 'https://example.com/news/flood', 'onlyLink'],
  ['Bangla', 'আমি ভাত খাই', 'noEnglish'],
])('the problem of %s', (_, text, expectedProblem) => {
  expect(findOwnTextProblem(text)).toBe(expectedProblem);
});
