import { cleanOwnText, findOwnTextProblem } from './ownText';

test.each([
  ['Windows line ends', 'One.\r\n\r\nTwo.', 'One.\n\nTwo.'],
  ['a byte order mark and a soft hyphen', '\uFEFFde\u00ADvelop', 'develop'],
  ['no-break spaces and tabs', 'a\u00A0big\t river', 'a big river'],
  ['a ligature', 'o\uFB03ce', 'office'],
  ['a line wrapped inside a sentence', 'They gave\nup hope.', 'They gave up hope.'],
  ['a line wrapped at a hyphen', 'well-\nknown', 'well-known'],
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
