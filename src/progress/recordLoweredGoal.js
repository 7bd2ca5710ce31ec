import { formatTimestamp } from '../../utils/dhakaTime';
import { selectNowMs } from '../environment/environmentSlice';
import { selectStudyDate, selectTotals } from './progressSelectors';
import { enqueueAttempt, setLoweredGoal } from './progressSlice';

const isGoalUnrecorded = (state) => {
  const date = selectStudyDate(state);
  const day = selectTotals(state).days[date];
  const { dailyGoalXp } = state.settings;
  const { loweredGoal } = state.progress;
  // One try for each goal, even if the server rejects the attempt.
  if (!day || (loweredGoal?.date === date && loweredGoal.dailyGoalXp <= dailyGoalXp)) return false;
  return day.xp >= dailyGoalXp && day.xp < day.dailyGoalXp;
};

/**
 * A day's goal is the lowest among its attempts. When today's XP meets only a goal that was lowered
 * afterwards, on any phone, an attempt without questions carries that goal to the day.
 */
export const recordLoweredGoal = {
  predicate: (action, state) => isGoalUnrecorded(state),
  effect: (action, { dispatch, getState, extra: { crypto, persistence, syncTask } }) => {
    const state = getState();
    const { dailyGoalXp } = state.settings;
    persistence.runTransaction(() => {
      dispatch(setLoweredGoal({ date: selectStudyDate(state), dailyGoalXp }));
      dispatch(
        enqueueAttempt({
          id: crypto.createUuid(),
          type: 'practice',
          lessonId: null,
          correct: 0,
          total: 0,
          dailyGoalXp,
          completedAt: formatTimestamp(selectNowMs(state)),
        }),
      );
    });
    syncTask.sendAttempts();
  },
};
