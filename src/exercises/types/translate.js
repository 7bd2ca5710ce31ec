import { askAgain, gradeTyping } from '../grades';
import { isSameText, normalizeTyping } from '../typing/sameText';
import { listWords } from '../typing/slips';

/** A rewriting tests the words that it changes; a translation, those that its explanation names. */
const buildIsTested = ({ promptEn = '', explanationBn = '', isStrict }) => {
  if (promptEn) return (word) => !listWords(normalizeTyping(promptEn)).includes(word);
  return (word) => isStrict || listWords(explanationBn).includes(word);
};

/** A sentence to translate from Bangla or, with `promptEn`, to rewrite. */
export const translateType = {
  inputMode: 'tiles',
  inputModeWithoutOptions: 'typing',
  describePrompt: ({ promptEn, promptBn }) =>
    promptEn
      ? { title: promptBn, speech: promptEn }
      : { titleKey: 'player.translate', speech: promptBn },
  graders: {
    tiles: ({ answer, isStrict }, response) => ({
      isCorrect: answer.some((sentence) => isSameText(response, sentence, isStrict)),
    }),
    typing: (exercise, response) => {
      const grade = gradeTyping(exercise, response, {
        promptText: exercise.promptEn,
        isTested: buildIsTested(exercise),
      });
      // The answers of an exercise with tiles are only those that its tiles can build.
      const hasTiles = exercise.options.length > 0;
      return hasTiles && grade.isCorrect === false ? askAgain('tiles', 'tiles') : grade;
    },
  },
};
