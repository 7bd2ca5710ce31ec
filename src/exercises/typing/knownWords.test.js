import { isDictionaryWord } from './knownWords';

test.each(['a', 'cat', 'book', 'books', 'abandoned', "o'clock", 'zoom'])(
  '"%s" is a dictionary word',
  (word) => expect(isDictionaryWord(word)).toBe(true),
);

test.each([
  ['the prefix of a word', 'aban'],
  ['the start of a word', 'abando'],
  ['a known prefix with the suffix of another', 'bookdoned'],
  ['an unknown prefix', 'qzxvs'],
])('%s is not a dictionary word', (_, word) => expect(isDictionaryWord(word)).toBe(false));
