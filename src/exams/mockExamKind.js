import { formatTimestamp } from '../../utils/dhakaTime';
import { recordMistake } from '../mistakes/mistakeKinds';
import { defineQuizKind } from '../player/defineQuizKind';
import { recordScore } from '../practice/practiceKinds';
import { recordExamResult } from './examResultsSlice';

/** A test that was shortened, because some of its topics were not on the phone, joins no average. */
const recordExam = (event) => (dispatch) => {
  const { id, sourceId, exercises, answers, context } = event.quiz;
  const { isShortened } = context;
  const completedAt = formatTimestamp(event.nowMs);
  dispatch(recordExamResult({ id, sourceId, completedAt, exercises, answers, isShortened }));
  if (!isShortened) dispatch(recordScore(event));
};

export const mockExamKind = defineQuizKind({
  name: 'exam',
  isFeedbackDeferred: true,
  resultsRoute: 'ExamResult',
  onAnswer: recordMistake,
  onFinish: recordExam,
});
