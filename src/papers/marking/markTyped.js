import { EMPTY_GAP_OPTION, GAP_MARKER } from '../../exercises/types/fill';
import { matchTyped } from '../../exercises/typing/matchTyped';
import { listWords } from '../../exercises/typing/slips';
import { formatGapAnswer } from '../gapSentences';
import { hasOneGap } from '../paperParts';
import { buildAppOutcome, buildSelfMarkedOutcome, calculateItemMaximum, getText } from './outcomes';

// On paper, a cross says that no word belongs in a gap.
const CROSS_PATTERN = /^[x×]$/i;

const matchGap = ({ answers }, response) => {
  const text = CROSS_PATTERN.test(response) ? EMPTY_GAP_OPTION : response;
  const match = matchTyped(text, answers, { isTested: () => true });
  // The checker forgives a slip in "the" everywhere, but here that is the tested word.
  return match?.note === 'spelling' ? undefined : match;
};

const matchCell = ({ answers }, response) =>
  matchTyped(response, answers, { isTested: () => false });

/** A slip is forgiven only in a word that the prompt already gives. */
const matchSentence = (item, response) => {
  const { promptEn, answers } = item;
  const promptWords = listWords(promptEn);
  if (!hasOneGap(item)) {
    const isTested = (word) => !promptWords.includes(word);
    return matchTyped(response, answers, { promptText: promptEn, isTested });
  }
  const answerWords = answers.flatMap(listWords);
  const sentences = answers.map((answer) =>
    promptEn.replace(GAP_MARKER, () => formatGapAnswer(answer)),
  );
  return matchTyped(response, [...answers, ...sentences], {
    promptText: promptEn,
    isTested: (word) => answerWords.includes(word),
  });
};

/** In an `isOpen` question, the learner judges a response that matches no listed answer. */
const createMarker =
  (matchResponse) =>
  (question, { responses, selfMarks }) =>
    question.items.map((item) => {
      const response = getText(responses, item.id);
      const match = response ? matchResponse(item, response) : undefined;
      const fields = { item, response, maximum: calculateItemMaximum(question) };
      return response && !match && question.isOpen
        ? buildSelfMarkedOutcome(fields, selfMarks[item.id])
        : buildAppOutcome({ ...fields, isCorrect: Boolean(match), note: match?.note });
    });

export const markChoices = createMarker(({ answers }, response) =>
  answers.includes(response) ? {} : undefined,
);
export const markGaps = createMarker(matchGap);
export const markTable = createMarker(matchCell);
export const markSentences = createMarker(matchSentence);
