import { formatTimestamp } from '../../utils/dhakaTime';
import { awardAchievedBadges } from '../badges/awardAchievedBadges';
import { advanceClock } from '../environment/environmentSlice';
import { checkAnswer } from '../exercises/checkAnswer';
import { loseHeart } from '../hearts/heartsSlice';
import { recordCorrectAnswer, recordWrongAnswer } from '../mistakes/mistakesSlice';
import { recordExamResult, recordPracticeScore, recordWordAnswer } from '../practice/practiceSlice';
import { selectIsGoalMet } from '../progress/progressSelectors';
import { enqueueAttempt } from '../progress/progressSlice';
import { calculateAttemptXp, calculatePercent } from '../progress/xp';
import { selectIsSubscriber } from '../subscription/subscriptionSlice';
import { buildQuiz, calculateElapsedMs, calculateScore, QUIZ_RULES } from './quiz';
import {
  addAnswer,
  openQuiz,
  removeQuiz,
  selectQuiz,
  setLessonsSinceAdCount,
} from './quizzesSlice';

const LESSONS_PER_INTERSTITIAL = 2;

export const selectIsOutOfHearts = (state, kind) =>
  Boolean(QUIZ_RULES[kind].costsHearts) && state.hearts.count === 0 && !selectIsSubscriber(state);

/**
 * Starts `plan`, or resumes the unfinished session of its kind: if that has the same sourceId, or
 * has answers and is waiting for a heart.
 */
export const startQuiz =
  (plan) =>
  (dispatch, getState, { services }) => {
    const session = selectQuiz(getState(), plan.kind);
    const isWaitingForHeart =
      session?.answers.length > 0 && selectIsOutOfHearts(getState(), plan.kind);
    const shouldResume = session?.sourceId === plan.sourceId || isWaitingForHeart;
    dispatch(openQuiz(shouldResume ? session : buildQuiz(services.crypto.createUuid(), plan)));
  };

/** Returns the recorded answer, or null if the exercise is already answered or no heart is left. */
export const submitAnswer =
  ({ kind, exerciseIndex, response, durationMs }) =>
  (dispatch, getState) => {
    const state = getState();
    const session = selectQuiz(state, kind);
    if (session?.answers.length !== exerciseIndex || selectIsOutOfHearts(state, kind)) return null;

    const { costsHearts, mistakeMode } = QUIZ_RULES[kind];
    const exercise = session.exercises[exerciseIndex];
    const isCorrect = checkAnswer(exercise, response);
    const answer = { response, isCorrect, durationMs };
    const nowMs = Date.now();
    const mistake = { exerciseId: exercise.id, chunkId: exercise.chunkId, nowMs };

    dispatch(advanceClock(nowMs));
    dispatch(addAnswer({ kind, answer }));
    if (!isCorrect && costsHearts && !selectIsSubscriber(state)) dispatch(loseHeart(nowMs));
    if (!isCorrect && mistakeMode) dispatch(recordWrongAnswer(mistake));
    if (isCorrect && mistakeMode === 'schedule') dispatch(recordCorrectAnswer(mistake));
    if (kind === 'words') dispatch(recordWordAnswer({ wordId: exercise.id, isCorrect }));
    return answer;
  };

const buildAttempt = (session, dailyGoalXp, completedAt) => {
  const type = QUIZ_RULES[session.kind].attemptType;
  const lessonId = type === 'mistakes_drill' ? null : session.sourceId;
  return { id: session.id, type, lessonId, ...calculateScore(session), dailyGoalXp, completedAt };
};

/** Records the session and resolves, once that is saved, to what Results shows; null if it is already finished. */
export const finishQuiz =
  (kind) =>
  async (dispatch, getState, { persistence, syncTask }) => {
    const nowMs = Date.now();
    dispatch(advanceClock(nowMs));
    const state = getState();
    const session = selectQuiz(state, kind);
    if (!session) return null;

    const { id, sourceId } = session;
    const score = calculateScore(session);
    const completedAt = formatTimestamp(nowMs);
    const attempt =
      QUIZ_RULES[kind].attemptType &&
      buildAttempt(session, state.settings.dailyGoalXp, completedAt);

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
          exercises: session.exercises,
          answers: session.answers,
        }),
      );
    if (kind === 'lesson') dispatch(setLessonsSinceAdCount(state.sessions.lessonsSinceAdCount + 1));
    dispatch(removeQuiz(kind));
    dispatch(awardAchievedBadges());
    const isGoalNewlyMet = !selectIsGoalMet(state) && selectIsGoalMet(getState());

    await persistence.flushChanges();
    syncTask.run();
    return {
      id,
      kind,
      sourceId,
      ...score,
      xp: attempt ? calculateAttemptXp(attempt) : null,
      durationMs: calculateElapsedMs(session),
      isGoalNewlyMet,
    };
  };

export const showInterstitialIfDue =
  () =>
  async (dispatch, getState, { ads }) => {
    const state = getState();
    if (state.sessions.lessonsSinceAdCount < LESSONS_PER_INTERSTITIAL) return;
    dispatch(setLessonsSinceAdCount(0));
    if (!selectIsSubscriber(state)) await ads.showInterstitial();
  };
