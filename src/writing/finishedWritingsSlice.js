import { defineSyncedSlice } from '../sync/defineSyncedSlice';
import { pickGreater } from '../sync/syncedRecord';

/** Maps a draft's `originId` to the study date on which it was first finished. It outlives the draft. */
export const finishedWritingsSlice = defineSyncedSlice({
  name: 'finishedWritings',
  recordsPerSegment: 100,
  merge: (first, second) => pickGreater(first, second, ({ date }) => [-Date.parse(date)]),
  reducers: {
    recordFinishedWriting: (state, { payload: { originId, date } }) => {
      state[originId] ??= { date, isDirty: true };
    },
  },
});

export const { recordFinishedWriting } = finishedWritingsSlice.actions;

export const selectIsFinished = (state, originId) => Boolean(state.finishedWritings[originId]);

export const selectFinishedWritingCount = (state) => Object.keys(state.finishedWritings).length;

export const selectHasFinishedWritingOn = (state, studyDate) =>
  Object.values(state.finishedWritings).some(({ date }) => date === studyDate);
