import { shallowEqual, useSelector } from 'react-redux';

import { countResponses } from '../../../src/papers/marking/markQuestion';
import { selectAnswer, selectSitting } from '../../../src/papers/sittingSlices';

export const selectQuestionStatus = (state, sittingId, question) => {
  const { count, total } = countResponses(question, selectAnswer(state, sittingId, question.id));
  const isFlagged = Boolean(selectSitting(state, sittingId)?.flaggedIds.includes(question.id));
  return { isStarted: count > 0, isDone: count === total, isFlagged };
};

/** Returns {isStarted, isDone, isFlagged}. */
export const useQuestionStatus = (sittingId, question) =>
  useSelector((state) => selectQuestionStatus(state, sittingId, question), shallowEqual);
