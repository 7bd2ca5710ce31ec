// An outcome is the marking of one item: {item, response, status, marks, maximum, isSelfMarked, note}.
// `status` is `correct`, `partial`, `wrong`, `unanswered`, or `pending` until the learner has marked it.

export const calculateItemMaximum = ({ marks, items, answerCount }) =>
  marks / (answerCount || items.length);

export const getText = (responses, key) => responses[key]?.trim() ?? '';

export const buildAppOutcome = ({ isCorrect, ...fields }) => {
  const lostStatus = fields.response ? 'wrong' : 'unanswered';
  return {
    ...fields,
    status: isCorrect ? 'correct' : lostStatus,
    marks: isCorrect ? fields.maximum : 0,
    isSelfMarked: false,
  };
};

const getSelfMarkedStatus = ({ response, maximum }, selfMark) => {
  if (!response) return 'unanswered';
  if (!selfMark) return 'pending';
  if (selfMark.marks === 0) return 'wrong';
  return selfMark.marks >= maximum ? 'correct' : 'partial';
};

/** `selfMark` is the learner's {marks, keyPointIndexes} for the item, if there is one yet. */
export const buildSelfMarkedOutcome = (fields, selfMark) => ({
  ...fields,
  status: getSelfMarkedStatus(fields, selfMark),
  marks: fields.response && selfMark ? Math.min(selfMark.marks, fields.maximum) : 0,
  isSelfMarked: true,
});
