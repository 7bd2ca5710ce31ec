/** What an editor types for each exercise type, and what the app must receive. */
export const EXERCISE_CASES = [
  {
    unitId: 2,
    typeLabel: 'Multiple choice',
    texts: { Options: 'kite\nboat', 'Explanation in Bangla': 'Kite মানে ঘুড়ি।' },
    checkedOption: 'kite',
    expected: { type: 'mcq', options: ['kite', 'boat'], answer: ['kite'] },
  },
  {
    unitId: 3,
    typeLabel: 'Translate',
    texts: {
      Tiles: 'a\nkite\nboat',
      'Accepted answers': 'a kite',
      'Explanation in Bangla': 'আগে a বসে।',
    },
    expected: { type: 'translate', options: ['a', 'kite', 'boat'], answer: ['a kite'] },
  },
  {
    unitId: 4,
    typeLabel: 'Fill the gap',
    texts: {
      'Prompt in English': 'I fly a ___.',
      'Accepted answers': 'kite',
      'Explanation in Bangla': 'ঘুড়ি ওড়ে।',
    },
    expected: { type: 'fill', options: [], answer: ['kite'] },
  },
  {
    unitId: 5,
    typeLabel: 'Listen and choose',
    texts: {
      'Prompt in English': 'kite',
      Options: 'kite\nkit',
      'Explanation in Bangla': 'স্বরটি লম্বা।',
    },
    checkedOption: 'kite',
    expected: { type: 'listen', options: ['kite', 'kit'], answer: ['kite'] },
  },
  {
    unitId: 6,
    typeLabel: 'Match pairs',
    pairCount: 3,
    texts: {
      'Left 1': 'sky',
      'Right 1': 'আকাশ',
      'Left 2': 'boat',
      'Right 2': 'নৌকা',
      'Left 3': 'net',
      'Right 3': 'জাল',
    },
    expected: { type: 'match', options: ['sky', 'boat', 'net'], answer: ['আকাশ', 'নৌকা', 'জাল'] },
  },
];
