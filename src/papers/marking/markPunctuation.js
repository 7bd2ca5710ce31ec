import { isSameText } from '../../exercises/typing/sameText';
import { listPunctuationLines } from '../punctuation';
import { buildAppOutcome, getText } from './outcomes';

const CONTEXT_WORD_COUNT = 3;

const isOptional = ({ answers, promptEn }) => answers.includes(promptEn);

const buildContext = (words, index) =>
  words
    .slice(Math.max(0, index - CONTEXT_WORD_COUNT), index + CONTEXT_WORD_COUNT + 1)
    .map((word) => (word.index === index ? `[${word.text}]` : word.text))
    .join(' ');

/**
 * Responses are the changed words, by index, and an outcome's `context` shows its word among its
 * neighbours. An optional item earns and costs nothing. Changing a word that is no item costs one
 * item's marks, and gives an outcome with `isExtraChange`.
 */
export const markPunctuation = (question, { responses }) => {
  const maximum = question.marks / question.items.filter((item) => !isOptional(item)).length;
  const words = listPunctuationLines(question).flat();
  return words.flatMap(({ index, text, item, answers }) => {
    const typedText = getText(responses, index);
    const response = typedText === text ? '' : typedText;
    const isCorrect = answers.some((answer) => isSameText(response || text, answer, true));
    const isRequired = Boolean(item) && !isOptional(item);
    if (isCorrect && !isRequired) return [];
    const outcome = buildAppOutcome({
      item: { id: `${question.id}-word${index}`, ...item, answers },
      context: buildContext(words, index),
      response,
      isCorrect,
      maximum: isRequired ? maximum : 0,
    });
    return item ? outcome : { ...outcome, marks: -maximum, isExtraChange: true };
  });
};
