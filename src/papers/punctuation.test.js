import { cycleApostrophe, cycleCapitals, toggleMark } from './punctuation';

test.each([
  ['"where', '"Where'],
  ['Bbc,', 'BBC,'],
  ['BBC', 'bbc'],
  ['I', 'i'],
])('the capital key turns %s into %s', (word, expectedWord) => {
  expect(cycleCapitals(word)).toBe(expectedWord);
});

test.each([
  ['boys.', "boy's."],
  ["wel'l", "we'll"],
  ["bo'ys", "boys'"],
  ["oclock'", "o'clock"],
  ["o'clock", 'oclock'],
])('the apostrophe key turns %s into %s', (word, expectedWord) => {
  expect(cycleApostrophe(word)).toBe(expectedWord);
});

test('a stop replaces the earlier one, inside the closing quotation mark', () => {
  expect(toggleMark('going."', 'stop', '?')).toBe('going?"');
});

test('a mark that is pressed again is removed', () => {
  expect(toggleMark('said,', 'stop', ',')).toBe('said');
});

test('a stop goes inside a curly quotation mark that the keyboard typed', () => {
  expect(toggleMark('going” ', 'stop', '?')).toBe('going?"');
});
