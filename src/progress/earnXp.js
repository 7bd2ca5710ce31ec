import { formatTimestamp } from '../../utils/dhakaTime';
import { advanceClock } from '../environment/environmentSlice';
import { setIsGoalCelebrationDue } from './goalCelebrationSlice';
import { selectIsGoalMet } from './progressSelectors';
import { enqueueAttempt } from './progressSlice';
import { calculateAttemptXp } from './xp';

/** Queues {id, type, lessonId, correct, total} as completed now, and returns its XP. */
export const queueAttempt = (attempt) => (dispatch, getState) => {
  const nowMs = Date.now();
  const { dailyGoalXp } = getState().settings;
  dispatch(advanceClock(nowMs));
  const wasGoalMet = selectIsGoalMet(getState());
  dispatch(enqueueAttempt({ ...attempt, dailyGoalXp, completedAt: formatTimestamp(nowMs) }));
  if (!wasGoalMet && selectIsGoalMet(getState())) dispatch(setIsGoalCelebrationDue(true));
  return calculateAttemptXp(attempt);
};

/**
 * Gives 1 XP for each of `correct`, for practice outside the player, and returns that XP. `total` is
 * at most 200, and `sourceId`, which names the practice, at most 120 characters.
 */
export const earnPracticeXp =
  ({ sourceId, correct, total = correct }) =>
  (dispatch, getState, { crypto, syncTask }) => {
    if (correct === 0) return 0;
    const id = crypto.createUuid();
    const xp = dispatch(queueAttempt({ id, type: 'practice', lessonId: sourceId, correct, total }));
    syncTask.sendAttempts();
    return xp;
  };
