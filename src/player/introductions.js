import { splitIntoGroups } from '../../utils/arrays';
import { listWords } from '../exercises/typing/slips';

const MAX_GROUP_SIZE = 3;
const MIN_STEM_LENGTH = 4;

// An ending may replace a final e or y, as in "making" and "cities".
const isFormOf = (word, baseWord) =>
  baseWord.length < MIN_STEM_LENGTH
    ? new RegExp(`^${baseWord}(s|es|.?ed|.?ing)?$`).test(word)
    : word.startsWith(baseWord.replace(/[ey]$/, ''));

const listTaughtTexts = ({ type, promptEn, options, answer }) => [
  promptEn,
  ...answer,
  ...(type === 'match' ? options : []),
];

const findFirstUse = ({ textEn }, wordsByExercise) =>
  wordsByExercise.findIndex((words) =>
    listWords(textEn).every((baseWord) => words.some((word) => isFormOf(word, baseWord))),
  );

/**
 * Returns the screens that precede exercises, in order: {exerciseIndex, dialogue} and {exerciseIndex,
 * words}. A word comes just before the first exercise that uses it, or first if none seems to.
 */
export const listIntroductions = ({ exercises, newWords, dialogue }) => {
  const wordsByExercise = exercises.map((exercise) =>
    listWords(listTaughtTexts(exercise).join(' ')),
  );
  const firstUses = newWords.map((word) => Math.max(0, findFirstUse(word, wordsByExercise)));
  const wordIntroductions = exercises.flatMap((_, exerciseIndex) => {
    const words = newWords.filter((word, index) => firstUses[index] === exerciseIndex);
    const groupSize = Math.ceil(words.length / Math.ceil(words.length / MAX_GROUP_SIZE));
    return words.length > 0
      ? splitIntoGroups(words, groupSize).map((group) => ({ exerciseIndex, words: group }))
      : [];
  });
  return [...(dialogue.length > 0 ? [{ exerciseIndex: 0, dialogue }] : []), ...wordIntroductions];
};

/** Returns the one of `introductions` that is due before the question on screen, if any. */
export const findDueIntroduction = (introductions, quiz) => {
  const introduction = introductions[quiz.seenIntroductionCount];
  return introduction?.exerciseIndex <= quiz.queue[quiz.position] ? introduction : undefined;
};
