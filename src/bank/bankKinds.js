import { formatTimestamp } from '../../utils/dhakaTime';
import { recordMistake } from '../mistakes/mistakeKinds';
import { defineQuizKind } from '../player/defineQuizKind';
import { recordBankAnswer, recordJobMockResult } from './bankSlices';

/** A question with no response counts as seen, and creates no Mistake. */
const recordAnswer = (event) => (dispatch) => {
  const { exercise, answer, nowMs } = event;
  const { isCorrect = false, response } = answer ?? {};
  dispatch(
    recordBankAnswer({ exerciseId: exercise.id, topicId: exercise.topic.id, isCorrect, nowMs }),
  );
  if (response && !isCorrect) dispatch(recordMistake(event));
};

export const bankPracticeKind = defineQuizKind({ name: 'bankPractice', onAnswer: recordAnswer });

const listAnswerEvents = ({ quiz: { exercises, answers }, nowMs }) =>
  exercises.map((exercise, index) => ({ exercise, answer: answers[index], nowMs }));

/** The result shows every question with its key, so the skipped ones are recorded too. */
const recordFinishedMock = (event) => (dispatch) => {
  const { id, exercises, answers, context } = event.quiz;
  const completedAt = formatTimestamp(event.nowMs);
  for (const answerEvent of listAnswerEvents(event)) dispatch(recordAnswer(answerEvent));
  dispatch(recordJobMockResult({ id, exercises, answers, ...context, completedAt }));
};

const recordAbandonedMock = (event) => (dispatch) => {
  for (const answerEvent of listAnswerEvents(event))
    if (answerEvent.answer?.response) dispatch(recordAnswer(answerEvent));
};

export const jobMockKind = defineQuizKind({
  name: 'jobMock',
  isFeedbackDeferred: true,
  isRevisable: true,
  playerRoute: 'JobMock',
  resultsRoute: 'JobMockResult',
  onFinish: recordFinishedMock,
  onAbandon: recordAbandonedMock,
});
