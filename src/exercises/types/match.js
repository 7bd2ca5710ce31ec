import { shuffleArray } from '../../../utils/arrays';

/** A pair's index is that of its left cell. `missedIndexes` holds the pairs that were mismatched. */
export const EMPTY_PAIRING = { matchedIndexes: [], missedIndexes: [], wrongCount: 0 };

/** `options[index]` belongs with `answer[index]`. The board is one question, wrong after any mismatch. */
export const matchType = {
  inputMode: 'pairs',
  shuffle: (exercise, reorder) => ({
    answer: reorder(exercise.answer),
    counterparts: shuffleArray(exercise.answer),
  }),
  describePrompt: () => ({ titleKey: 'player.match', speechKey: 'player.matchHint' }),
  graders: { pairs: (exercise, { wrongCount }) => ({ isCorrect: wrongCount === 0 }) },
  describeFeedback: ({ options, answer }, { response: { missedIndexes, wrongCount } }) => ({
    wrongTitle: ['player.wrongPairs', { count: wrongCount }],
    corrections: missedIndexes.map((index) => [{ word: `${options[index]} = ${answer[index]}` }]),
  }),
};
