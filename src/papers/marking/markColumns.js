import { isSameText } from '../../exercises/typing/sameText';
import { buildAppOutcome, calculateItemMaximum } from './outcomes';

/** `parts` has one text or null for each column. */
export const joinParts = (parts = []) => parts.filter(Boolean).join(' ');

const isAnswerTo = ({ answers }, sentence) =>
  answers.some((answer) => isSameText(sentence, answer));

/** Sentences count in any order, and each earns one item's marks at most. */
export const markColumns = (question, { responses }) => {
  const unusedSentences = question.items.map(({ id }) => joinParts(responses[id])).filter(Boolean);
  const matchedSentences = question.items.map((item) => {
    const index = unusedSentences.findIndex((sentence) => isAnswerTo(item, sentence));
    return index >= 0 ? unusedSentences.splice(index, 1)[0] : undefined;
  });

  // A wrong sentence is shown beside the item that starts with the same part, if there is one.
  const pairedSentences = question.items.map(({ answers }, itemIndex) => {
    if (matchedSentences[itemIndex]) return matchedSentences[itemIndex];
    const firstPart = question.columns[0].find((part) => answers[0].startsWith(`${part} `));
    const index = unusedSentences.findIndex((sentence) => sentence.startsWith(firstPart));
    return index >= 0 ? unusedSentences.splice(index, 1)[0] : undefined;
  });

  return question.items.map((item, index) => {
    const response = pairedSentences[index] ?? unusedSentences.shift() ?? '';
    const isCorrect = Boolean(matchedSentences[index]);
    const isRepeated = !isCorrect && question.items.some((other) => isAnswerTo(other, response));
    return buildAppOutcome({
      item,
      response,
      isCorrect,
      note: isRepeated ? 'repeated' : undefined,
      maximum: calculateItemMaximum(question),
    });
  });
};
