import { sumValues } from '../../../utils/arrays';
import { markColumns } from './markColumns';
import { markFlowChart, markOpenAnswers } from './markOpenAnswers';
import { markPunctuation } from './markPunctuation';
import { markRearrange, ORDER_KEY } from './markRearrange';
import { markChoices, markGaps, markSentences, markTable } from './markTyped';

/** An answer is the learner's work on one question. Both parts are keyed by item id, unless a marker says otherwise. */
export const EMPTY_ANSWER = { responses: {}, selfMarks: {} };

const MARKERS = {
  choices: markChoices,
  gaps: markGaps,
  table: markTable,
  sentences: markSentences,
  columns: markColumns,
  rearrange: markRearrange,
  punctuation: markPunctuation,
  'flow-chart': markFlowChart,
  'short-answers': markOpenAnswers,
  writing: markOpenAnswers,
};

export const roundMarks = (marks) => Math.round(marks * 100) / 100;

/** Returns the outcomes that outcomes.js describes. */
export const markQuestion = (question, answer = EMPTY_ANSWER) => {
  if (!MARKERS[question.type])
    throw new Error(`question id=${question.id} has unknown type=${question.type}`);
  return MARKERS[question.type](question, answer);
};

/** Returns a question's marks and their maximums, with the app's apart from the learner's own. */
export const calculateScore = (question, answer) => {
  const outcomes = markQuestion(question, answer);
  const appOutcomes = outcomes.filter(({ isSelfMarked }) => !isSelfMarked);
  const selfOutcomes = outcomes.filter(({ isSelfMarked }) => isSelfMarked);
  const sumField = (list, name) => roundMarks(sumValues(list.map((outcome) => outcome[name])));
  const appMaximum = sumField(appOutcomes, 'maximum');
  return {
    skill: question.skill,
    appMarks: Math.max(0, sumField(appOutcomes, 'marks')),
    appMaximum,
    selfMarks: sumField(selfOutcomes, 'marks'),
    selfMaximum: roundMarks(question.marks - appMaximum),
  };
};

export const isLoss = ({ status, isSpare }) => status !== 'correct' && !isSpare;

/** Whether the learner gives, or has given, the marks of `outcome`. */
export const needsSelfMark = ({ isSelfMarked, response }) => isSelfMarked && Boolean(response);

export const countPendingItems = (question, answer) =>
  markQuestion(question, answer).filter(({ status }) => status === 'pending').length;

const isFilled = (response) =>
  Array.isArray(response) ? response.every(Boolean) : Boolean(response?.trim());

/** Returns {count, total} of a question's responses. Where that would reveal the key, the question is one response. */
export const countResponses = ({ type, items, answerCount }, { responses } = EMPTY_ANSWER) => {
  if (type === 'rearrange') return { count: responses[ORDER_KEY] ? 1 : 0, total: 1 };
  const count = Object.values(responses).filter(isFilled).length;
  const total = type === 'punctuation' ? 1 : answerCount || items.length;
  return { count: Math.min(count, total), total };
};
