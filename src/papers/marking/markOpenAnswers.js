import { buildSelfMarkedOutcome, calculateItemMaximum, getText } from './outcomes';

const listResponses = ({ items }, responses) =>
  items.map(({ id }) => getText(responses, id)).filter(Boolean);

/** Only the `count` best outcomes keep their marks. */
const keepBest = (outcomes, count) => {
  const best = [...outcomes].sort((first, second) => second.marks - first.marks).slice(0, count);
  return outcomes.map((outcome) =>
    best.includes(outcome) ? outcome : { ...outcome, marks: 0, isUncounted: outcome.marks > 0 },
  );
};

const buildOutcomes = (question, selfMarks, getResponse) =>
  question.items.map((item) =>
    buildSelfMarkedOutcome(
      { item, response: getResponse(item), maximum: calculateItemMaximum(question) },
      selfMarks[item.id],
    ),
  );

/** With an `answerCount`, the best answers count, and the items that need no answer are no loss. */
export const markOpenAnswers = (question, { responses, selfMarks }) => {
  const count = question.answerCount || question.items.length;
  const outcomes = buildOutcomes(question, selfMarks, ({ id }) => getText(responses, id));
  const answeredCount = listResponses(question, responses).length;
  const spareOutcomes = outcomes
    .filter(({ response }) => !response)
    .slice(Math.max(0, count - answeredCount));
  return keepBest(
    outcomes.map((outcome) =>
      spareOutcomes.includes(outcome) ? { ...outcome, isSpare: true } : outcome,
    ),
    count,
  );
};

/** Boxes count in any order, so each model box is compared with all of the learner's. */
export const markFlowChart = (question, { responses, selfMarks }) => {
  const boxes = listResponses(question, responses);
  return keepBest(
    buildOutcomes(question, selfMarks, () => boxes.join('\n')),
    boxes.length,
  );
};

/** Returns the smallest change that the learner can make to marks out of `maximum`. */
export const getMarkStep = (maximum) => (maximum > 3 ? 1 : 0.5);

/** Returns the marks that ticking `tickedCount` of an item's key points suggests. */
export const suggestMarks = ({ item, maximum }, tickedCount) => {
  const step = getMarkStep(maximum);
  const marks = Math.round((maximum * tickedCount) / item.keyPoints.length / step) * step;
  return tickedCount === item.keyPoints.length ? maximum : Math.min(marks, maximum);
};
