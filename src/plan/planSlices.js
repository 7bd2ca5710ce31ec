import { defineSlice } from '../storage/defineSlice';
import { addToCounter, mergeCounters } from '../sync/counters';
import { defineSyncedSlice } from '../sync/defineSyncedSlice';

const mergeActivity = (first, second) => {
  if (first.date !== second.date) return first.date > second.date ? first : second;
  return {
    date: first.date,
    questionCounts: mergeCounters(first.questionCounts, second.questionCounts),
  };
};

/** How many questions of each activity the learner has answered on `date`, the latest day of study. */
export const activitySlice = defineSyncedSlice({
  name: 'activity',
  isSingleRecord: true,
  initialState: { date: '', questionCounts: {} },
  merge: mergeActivity,
  reducers: {
    recordActivity: (state, { payload: { date, activityId, questionCount } }) => ({
      date,
      questionCounts: addToCounter(
        state.date === date ? state.questionCounts : {},
        activityId,
        questionCount,
      ),
      isDirty: true,
    }),
  },
});

/** The tasks stay as they were chosen until `key`, which names the day and the goal, changes. */
export const tasksSlice = defineSlice({
  name: 'tasks',
  scope: 'learner',
  initialState: { key: null, tasks: [] },
  // The merged learner has other things due, so the tasks are chosen again.
  mergeGuest: () => ({ key: null, tasks: [] }),
  reducers: { setTasks: (state, { payload }) => payload },
});

export const { recordActivity } = activitySlice.actions;
export const { setTasks } = tasksSlice.actions;
