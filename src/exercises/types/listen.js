import { gradeChoice, gradeTyping, offerOptions } from '../grades';
import { isSameText } from '../typing/sameText';
import { isKnownWord, listWords } from '../typing/slips';

const MIN_DICTATION_WORD_COUNT = 3;
const MAX_DICTATION_WORD_COUNT = 10;
const NAME_OR_NUMBER_PATTERN = / (?!I\b)[A-Z]|\d/;

const isTranscription = ({ promptEn, answer }) => answer.includes(promptEn);

const describeAudio = (exercise) => {
  const { promptEn: text, promptBn, audioUrl, inputMode } = exercise;
  const audio = { text, audioUrl };
  if (!isTranscription(exercise)) return { title: promptBn, audio };
  return { titleKey: inputMode === 'typing' ? 'player.dictation' : 'player.listen', audio };
};

const describeText = (exercise) =>
  isTranscription(exercise)
    ? { titleKey: 'player.chooseEnglish', speech: exercise.promptBn }
    : { title: exercise.promptBn, speech: exercise.promptEn };

const gradeDictation = (exercise, response) => {
  const { options } = exercise;
  const grade = gradeTyping(exercise, response, {
    // The words that a wrong option changes are what the exercise tests.
    isTested: (word) =>
      options.length === 0 || options.some((option) => !listWords(option).includes(word)),
  });
  return offerOptions(exercise, grade, (option) => isSameText(response, option));
};

/** Spoken English, to recognise or to answer a question about. It has a text form. */
export const listenType = {
  inputMode: 'choice',
  inputModeWithoutOptions: 'typing',
  needsAudio: true,
  // Lone words and lists can have homophones, and names have several spellings.
  canBeRecalled: (exercise) => {
    const words = listWords(exercise.promptEn);
    return (
      isTranscription(exercise) &&
      words.length >= MIN_DICTATION_WORD_COUNT &&
      words.length <= MAX_DICTATION_WORD_COUNT &&
      /[.?!]$/.test(exercise.promptEn) &&
      !NAME_OR_NUMBER_PATTERN.test(exercise.promptEn) &&
      words.every(isKnownWord)
    );
  },
  describePrompt: (exercise, { canListen }) =>
    canListen ? describeAudio(exercise) : describeText(exercise),
  graders: { choice: gradeChoice, typing: gradeDictation },
};
