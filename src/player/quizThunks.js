import { advanceClock } from '../environment/environmentSlice';
import { gradeResponse } from '../exercises/exerciseTypes';
import { loseHeart } from '../hearts/heartsSlice';
import { queueAttempt } from '../progress/earnXp';
import { selectIsSubscriber } from '../subscription/subscriptionSlice';
import { getQuizKind, hasXpPerAnswer } from './defineQuizKind';
import {
  buildQuiz,
  calculateElapsedMs,
  calculateScore,
  getExercise,
  isQuizOver,
  isRepeat,
  listFirstAnswers,
} from './quiz';
import {
  addAnswer,
  addQuiz,
  extendQuiz,
  removeQuiz,
  resumeQuiz,
  selectQuiz,
  selectUnfinishedQuizzes,
  updateDraft,
  updateQuiz,
} from './quizzesSlice';

const MAX_UNFINISHED_QUIZ_COUNT = 8;
const SKIPPED_ANSWER = { response: '', isCorrect: false, durationMs: 0 };

/** Whether the next question needs a heart that the learner lacks. */
export const selectIsWaitingForHeart = (state, kind, quiz) =>
  kind.costsHearts &&
  state.hearts.count === 0 &&
  !selectIsSubscriber(state) &&
  !isQuizOver(kind, quiz) &&
  !isRepeat(quiz, quiz.answers.length);

/** Starts `plan`, or resumes the unfinished quiz of the same kind and sourceId. Returns that quiz. */
export const startQuiz =
  (plan) =>
  (dispatch, getState, { crypto, features, persistence }) => {
    const state = getState();
    const kind = getQuizKind(features, plan.kind);
    const quizzes = selectUnfinishedQuizzes(state);
    const sameQuiz = quizzes.find(
      (quiz) => quiz.kind === plan.kind && quiz.sourceId === plan.sourceId,
    );
    if (sameQuiz && !kind.isDecided(selectQuiz(state, sameQuiz.id))) {
      dispatch(resumeQuiz(sameQuiz.id));
      return sameQuiz;
    }
    const replacedQuiz = sameQuiz ?? quizzes.at(-MAX_UNFINISHED_QUIZ_COUNT);
    const newQuiz = buildQuiz(crypto.createUuid(), kind.adaptPlan(plan, state));
    persistence.runTransaction(() => {
      if (replacedQuiz) dispatch(removeQuiz(replacedQuiz.id));
      dispatch(addQuiz(newQuiz));
    });
    return newQuiz.progress;
  };

const recordAnswer = (kind, quiz, answer) => (dispatch, getState) => {
  const position = quiz.answers.length;
  const nowMs = Date.now();
  dispatch(addAnswer({ quizId: quiz.id, answer }));
  if (isRepeat(quiz, position)) return;
  if (!answer.isCorrect && kind.costsHearts && !selectIsSubscriber(getState()))
    dispatch(loseHeart(nowMs));
  if (!answer.isCorrect && kind.repeatsMissed)
    dispatch(extendQuiz({ quizId: quiz.id, exerciseIndexes: [quiz.queue[position]] }));
  const exercise = getExercise(quiz, position);
  const action = kind.onAnswer?.({
    quiz: selectQuiz(getState(), quiz.id),
    exercise,
    answer,
    nowMs,
  });
  if (action) dispatch(action);
};

/**
 * Returns the recorded answer, or null if the question is already answered, waits for a heart or is
 * asked again. `inputMode` is how the learner responded; `isTextForm`, that audio was read as text.
 */
export const submitAnswer =
  ({ quizId, position, response, inputMode, durationMs, isTextForm }) =>
  (dispatch, getState, { features, persistence }) => {
    dispatch(advanceClock(Date.now()));
    const quiz = selectQuiz(getState(), quizId);
    if (quiz?.answers.length !== position) return null;
    const kind = getQuizKind(features, quiz.kind);
    if (selectIsWaitingForHeart(getState(), kind, quiz)) return null;

    const { retry, ...grade } = gradeResponse(
      { ...getExercise(quiz, position), inputMode, hint: quiz.draft.hint },
      response,
    );
    if (retry) {
      dispatch(updateDraft({ quizId, position, ...retry }));
      return null;
    }
    const answer = { response, inputMode, durationMs, isTextForm, hint: quiz.draft.hint, ...grade };
    persistence.runTransaction(() => dispatch(recordAnswer(kind, quiz, answer)));
    return answer;
  };

/** Replaces the answer at any `position` of a revisable quiz. An empty `response` skips the question. */
export const reviseAnswer =
  ({ quizId, position, response }) =>
  (dispatch, getState) => {
    const quiz = selectQuiz(getState(), quizId);
    if (!quiz) return;
    const grade = gradeResponse(getExercise(quiz, position), response);
    const length = Math.max(quiz.answers.length, position + 1);
    const answers = Array.from({ length }, (_, index) => quiz.answers[index] ?? SKIPPED_ANSWER);
    answers[position] = { ...SKIPPED_ANSWER, response, ...grade };
    dispatch(updateQuiz({ quizId, answers }));
  };

const queueQuizAttempt = ({ attemptType: type }, { id, sourceId }, score) =>
  queueAttempt({ id, type, lessonId: type === 'mistakes_drill' ? null : sourceId, ...score });

/** Records the quiz and resolves, once that is saved, to its result; null if it is already finished. */
export const finishQuiz =
  (quizId) =>
  async (dispatch, getState, { features, persistence, syncTask }) => {
    const nowMs = Date.now();
    dispatch(advanceClock(nowMs));
    const quiz = selectQuiz(getState(), quizId);
    if (!quiz) return null;

    const kind = getQuizKind(features, quiz.kind);
    const score = calculateScore(quiz);
    let xp = null;
    await persistence.runTransaction(() => {
      if (kind.attemptType) xp = dispatch(queueQuizAttempt(kind, quiz, score));
      const action = kind.onFinish?.({ quiz, score, nowMs });
      if (action) dispatch(action);
      dispatch(removeQuiz(quizId));
    });

    syncTask.sendAttempts();
    return {
      id: quizId,
      kind: quiz.kind,
      sourceId: quiz.sourceId,
      ...score,
      answeredCount: listFirstAnswers(quiz).length,
      xp,
      durationMs: calculateElapsedMs(quiz),
      newWords: quiz.newWords,
      context: quiz.context,
      ...kind.describeResult?.(quiz, score),
    };
  };

/** Discards an unfinished quiz, and returns the XP that its answers have earned. */
export const abandonQuiz =
  (quizId) =>
  (dispatch, getState, { features, persistence, syncTask }) => {
    const quiz = selectQuiz(getState(), quizId);
    if (!quiz) return 0;
    const kind = getQuizKind(features, quiz.kind);
    const score = { ...calculateScore(quiz), total: listFirstAnswers(quiz).length };
    let xp = 0;
    persistence.runTransaction(() => {
      if (hasXpPerAnswer(kind) && score.correct > 0)
        xp = dispatch(queueQuizAttempt(kind, quiz, score));
      const action = kind.onAbandon?.({ quiz, nowMs: Date.now() });
      if (action) dispatch(action);
      dispatch(removeQuiz(quizId));
    });
    if (xp > 0) syncTask.sendAttempts();
    return xp;
  };
