import { defineSlice } from '../storage/defineSlice';

/** `isDue` is set from the attempt that meets the daily goal until its celebration has been shown. */
export const goalCelebrationSlice = defineSlice({
  name: 'goalCelebration',
  scope: 'memory',
  initialState: { isDue: false },
  reducers: { setIsGoalCelebrationDue: (state, { payload: isDue }) => ({ isDue }) },
});

export const selectIsGoalCelebrationDue = (state) => state.goalCelebration.isDue;

export const { setIsGoalCelebrationDue } = goalCelebrationSlice.actions;
