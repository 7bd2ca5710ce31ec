import { formatTimestamp } from '../../utils/dhakaTime';
import { recordMistake } from '../mistakes/mistakeKinds';
import { defineQuizKind } from '../player/defineQuizKind';
import { recordBankAnswer, recordJobMockResult } from './bankSlices';

const recordAnswer = (event) => (dispatch) => {
  const { exercise, answer, nowMs } = event;
  const { isCorrect } = answer;
  dispatch(
    recordBankAnswer({ exerciseId: exercise.id, topicId: exercise.topic.id, isCorrect, nowMs }),
  );
  if (!isCorrect) dispatch(recordMistake(event));
};

export const bankPracticeKind = defineQuizKind({ name: 'bankPractice', onAnswer: recordAnswer });

export const jobMockKind = defineQuizKind({
  name: 'jobMock',
  isFeedbackDeferred: true,
  resultsRoute: 'JobMockResult',
  onAnswer: recordAnswer,
  onFinish: ({ quiz: { id, exercises, answers, context }, nowMs }) =>
    recordJobMockResult({
      id,
      exercises,
      answers,
      ...context,
      completedAt: formatTimestamp(nowMs),
    }),
});
