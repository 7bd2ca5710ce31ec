import { EMPTY_GAP_OPTION, GAP_MARKER } from '../exercises/types/fill';
import { GENERAL_HINTS } from '../writing/generalHints';

const ITEM_MARKER_PATTERN = /\{([a-z])\}/;

/** The words that a gap of the skill `articles` can take. */
export const ARTICLE_OPTIONS = ['a', 'an', 'the', EMPTY_GAP_OPTION];

/** Returns the letter that the learner sees: `a` for the item `q3-a`. */
export const getItemLetter = ({ id }) => id.split('-').at(-1);

export const findItem = ({ items }, letter) => items.find((item) => getItemLetter(item) === letter);

/** Returns the id by which a report or a Mistake names an item. */
export const buildItemId = (paperId, item) => `${paperId}#${item.id}`;

export const listAllQuestions = ({ questions, practiceQuestions = [] }) => [
  ...questions,
  ...practiceQuestions,
];

export const findPassage = ({ passages }, { passageId }) =>
  passages.find(({ id }) => id === passageId);

/** Returns the plain parts of `text` at the even indexes, and the letters of its items between them. */
export const splitAtItems = (text) => text.split(ITEM_MARKER_PATTERN);

/** Replaces each item's marker in `text` with `getText(item)`. */
export const replaceItems = (question, text, getText) =>
  splitAtItems(text)
    .map((part, index) => (index % 2 === 0 ? part : getText(findItem(question, part))))
    .join('');

export const hasOneGap = ({ promptEn }) => promptEn.split(GAP_MARKER).length === 2;

/** Returns the text of a gap question. Sentences that each have a gap become one paragraph each. */
export const getGapText = ({ type, textEn, items }) =>
  type === 'gaps'
    ? textEn
    : items
        .map((item) => item.promptEn.replace(GAP_MARKER, `{${getItemLetter(item)}}`))
        .join('\n\n');

/** Whether the question is answered gap by gap in one text. */
export const isGapQuestion = ({ type, wordBox, items }) =>
  type === 'gaps' || (type === 'sentences' && wordBox?.length > 0 && items.every(hasOneGap));

/** Returns a paper that holds only `questionId` and its passage, or undefined if it has no such question. */
export const extractQuestion = (paper, questionId) => {
  const question = listAllQuestions(paper).find(({ id }) => id === questionId);
  const passages = paper.passages.filter(({ id }) => id === question?.passageId);
  return question && { ...paper, passages, questions: [question], practiceQuestions: [] };
};

/** Returns the writing editor's assignment for a writing question, without its model text. */
export const buildAssignment = (paper, question) => {
  const { id, label, category, form, instructionEn, textEn, chart, targetWordCount } = question;
  return {
    id: `${paper.id}#${id}`,
    category,
    form,
    title: `${paper.pattern.toUpperCase()} Model Test ${paper.number}, Question ${label}`,
    task: {
      ...GENERAL_HINTS,
      promptEn: instructionEn,
      sourceEn: textEn || findPassage(paper, question)?.textEn,
      chart,
      targetWordCount,
    },
  };
};
