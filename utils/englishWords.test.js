import { ENGLISH_WORD_PATTERN } from './englishWords';

test.each([
  ['a naïve café', ['a', 'naïve', 'café']],
  ['at 5 p.m. today', ['at', 'p.m.', 'today']],
  ['the 21st, in the 1970s', ['the', 'in', 'the']],
  ['5km', ['km']],
  ["Rina's well-being.", ["Rina's", 'well-being']],
])('the tappable words of "%s"', (text, expectedWords) => {
  expect(text.split(ENGLISH_WORD_PATTERN).filter((_, index) => index % 2)).toEqual(expectedWords);
});
