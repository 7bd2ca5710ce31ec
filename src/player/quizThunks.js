import { formatTimestamp } from '../../utils/dhakaTime';
import { advanceClock } from '../environment/environmentSlice';
import { recordExamResult } from '../exams/examResultsSlice';
import { checkAnswer } from '../exercises/checkAnswer';
import { loseHeart } from '../hearts/heartsSlice';
import { recordCorrectAnswer, recordWrongAnswer } from '../mistakes/mistakesSlice';
import { recordWordAnswer } from '../practice/missedWordsSlice';
import { recordPracticeScore } from '../practice/practiceScoresSlice';
import { selectIsGoalMet } from '../progress/progressSelectors';
import { enqueueAttempt } from '../progress/progressSlice';
import { calculateAttemptXp, calculatePercent } from '../progress/xp';
import { selectIsSubscriber } from '../subscription/subscriptionSlice';
import { buildQuiz, calculateElapsedMs, calculateScore, QUIZ_RULES } from './quiz';
import { addAnswer, openQuiz, removeQuiz, selectQuiz } from './quizzesSlice';

export const selectIsOutOfHearts = (state, kind) =>
  Boolean(QUIZ_RULES[kind].costsHearts) && state.hearts.count === 0 && !selectIsSubscriber(state);

/**
 * Starts `plan`, or resumes the unfinished quiz of its kind: if that has the same sourceId, or
 * has answers and is waiting for a heart.
 */
export const startQuiz =
  (plan) =>
  (dispatch, getState, { crypto }) => {
    const quiz = selectQuiz(getState(), plan.kind);
    const isWaitingForHeart =
      quiz?.answers.length > 0 && selectIsOutOfHearts(getState(), plan.kind);
    const shouldResume = quiz?.sourceId === plan.sourceId || isWaitingForHeart;
    dispatch(openQuiz(shouldResume ? quiz : buildQuiz(crypto.createUuid(), plan)));
  };

/** Returns the recorded answer, or null if the exercise is already answered or no heart is left. */
export const submitAnswer =
  ({ kind, exerciseIndex, response, durationMs }) =>
  (dispatch, getState, { persistence }) => {
    const state = getState();
    const quiz = selectQuiz(state, kind);
    if (quiz?.answers.length !== exerciseIndex || selectIsOutOfHearts(state, kind)) return null;

    const { costsHearts, mistakeMode } = QUIZ_RULES[kind];
    const exercise = quiz.exercises[exerciseIndex];
    const isCorrect = checkAnswer(exercise, response);
    const answer = { response, isCorrect, durationMs };
    const nowMs = Date.now();
    const mistake = { exerciseId: exercise.id, chunkId: exercise.chunkId, nowMs };

    dispatch(advanceClock(nowMs));
    persistence.runTransaction(() => {
      dispatch(addAnswer({ kind, answer }));
      if (!isCorrect && costsHearts && !selectIsSubscriber(state)) dispatch(loseHeart(nowMs));
      if (!isCorrect && mistakeMode) dispatch(recordWrongAnswer(mistake));
      if (isCorrect && mistakeMode === 'schedule') dispatch(recordCorrectAnswer(mistake));
      if (kind === 'words') dispatch(recordWordAnswer({ wordId: exercise.id, isCorrect }));
    });
    return answer;
  };

const buildAttempt = (quiz, dailyGoalXp, completedAt) => {
  const type = QUIZ_RULES[quiz.kind].attemptType;
  const lessonId = type === 'mistakes_drill' ? null : quiz.sourceId;
  return { id: quiz.id, type, lessonId, ...calculateScore(quiz), dailyGoalXp, completedAt };
};

/** Records the quiz and resolves, once that is saved, to what Results shows; null if it is already finished. */
export const finishQuiz =
  (kind) =>
  async (dispatch, getState, { persistence, syncTask }) => {
    const nowMs = Date.now();
    dispatch(advanceClock(nowMs));
    const state = getState();
    const quiz = selectQuiz(state, kind);
    if (!quiz) return null;

    const { id, sourceId } = quiz;
    const score = calculateScore(quiz);
    const completedAt = formatTimestamp(nowMs);
    const attempt =
      QUIZ_RULES[kind].attemptType && buildAttempt(quiz, state.settings.dailyGoalXp, completedAt);

    await persistence.runTransaction(() => {
      dispatch(
        attempt
          ? enqueueAttempt(attempt)
          : recordPracticeScore({ sourceId, percent: calculatePercent(score) }),
      );
      if (kind === 'exam')
        dispatch(
          recordExamResult({
            id,
            sourceId,
            completedAt,
            exercises: quiz.exercises,
            answers: quiz.answers,
          }),
        );
      dispatch(removeQuiz(kind));
    });
    const isGoalNewlyMet = !selectIsGoalMet(state) && selectIsGoalMet(getState());

    syncTask.sendAttempts();
    return {
      id,
      kind,
      sourceId,
      ...score,
      xp: attempt ? calculateAttemptXp(attempt) : null,
      durationMs: calculateElapsedMs(quiz),
      isGoalNewlyMet,
    };
  };
