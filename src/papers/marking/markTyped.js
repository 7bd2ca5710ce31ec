import { EMPTY_GAP_OPTION, GAP_MARKER } from '../../exercises/types/fill';
import { matchTyped } from '../../exercises/typing/matchTyped';
import { normalizeTyping } from '../../exercises/typing/sameText';
import { listWords } from '../../exercises/typing/slips';
import { buildGapSentence, buildTableLine, formatGapAnswer } from '../gapSentences';
import { hasOneGap } from '../paperParts';
import { listWithoutNeighbours } from './neighbours';
import { buildAppOutcome, buildSelfMarkedOutcome, calculateItemMaximum, getText } from './outcomes';

// On paper, a cross says that no word belongs in a gap.
const CROSS_PATTERN = /^[x×]$/i;
const END_MARK_PATTERN = /([.?!])"?$/;

const matchGap = ({ answers }, response) => {
  const text = CROSS_PATTERN.test(response) ? EMPTY_GAP_OPTION : response;
  const match = matchTyped(text, answers, { isTested: () => true });
  // The checker forgives a slip in "the" everywhere, but here that is the tested word.
  return match?.note === 'spelling' ? undefined : match;
};

const matchCell = ({ answers }, response) =>
  matchTyped(response, answers, { isTested: () => false });

const getEndMark = (text) => normalizeTyping(text).match(END_MARK_PATTERN)?.[1];

/** A slip is forgiven only in a word that the prompt already gives. An end mark that no answer has earns a note. */
const matchRewriting = ({ promptEn, answers }, response) => {
  const promptWords = listWords(promptEn);
  const isTested = (word) => !promptWords.includes(word);
  const match = matchTyped(response, answers, { promptText: promptEn, isTested });
  const endMark = getEndMark(response);
  const hasOtherEndMark =
    endMark && answers.map(getEndMark).every((mark) => mark && mark !== endMark);
  return match && hasOtherEndMark ? { note: 'endMark' } : match;
};

const matchCompletion = ({ promptEn, answers }, response) => {
  const answerWords = answers.flatMap(listWords);
  const sentences = answers.map((answer) =>
    promptEn.replace(GAP_MARKER, () => formatGapAnswer(answer)),
  );
  return matchTyped(response, [...answers, ...sentences], {
    promptText: promptEn,
    isTested: (word) => answerWords.includes(word),
  });
};

/** Extends `matchResponse` to a response that also copies words beside its gap in `getSentence(question, item)`. */
const allowNeighbours = (matchResponse, getSentence) => (item, response, question) => {
  const match = matchResponse(item, response);
  if (match) return match;
  const remainders = listWithoutNeighbours(response, getSentence(question, item));
  return remainders.some((text) => matchResponse(item, text)) ? { note: 'neighbours' } : undefined;
};

const matchGapInPrompt = allowNeighbours(matchCompletion, (_, { promptEn }) => promptEn);

const matchSentence = (item, response, question) =>
  hasOneGap(item) ? matchGapInPrompt(item, response, question) : matchRewriting(item, response);

/** In a question that has any response, a blank gap that needs no word has been answered. */
const getResponse = ({ items }, { id, answers }, responses) => {
  const isLeftEmpty =
    answers.includes(EMPTY_GAP_OPTION) && items.some((item) => getText(responses, item.id));
  return getText(responses, id) || (isLeftEmpty ? EMPTY_GAP_OPTION : '');
};

/** In an `isOpen` question, the learner judges a response that matches no listed answer. */
const createMarker =
  (matchResponse) =>
  (question, { responses, selfMarks }) =>
    question.items.map((item) => {
      const response = getResponse(question, item, responses);
      const match = response ? matchResponse(item, response, question) : undefined;
      const fields = { item, response, maximum: calculateItemMaximum(question) };
      return response && !match && question.isOpen
        ? buildSelfMarkedOutcome(fields, selfMarks[item.id])
        : buildAppOutcome({ ...fields, isCorrect: Boolean(match), note: match?.note });
    });

export const markChoices = createMarker(({ answers }, response) =>
  answers.includes(response) ? {} : undefined,
);
export const markGaps = createMarker(allowNeighbours(matchGap, buildGapSentence));
export const markTable = createMarker(allowNeighbours(matchCell, buildTableLine));
export const markSentences = createMarker(matchSentence);
