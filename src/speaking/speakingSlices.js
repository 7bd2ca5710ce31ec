import { selectStudyDate } from '../progress/progressSelectors';
import { defineSlice } from '../storage/defineSlice';
import { addToCounter, mergeCounters, sumCounter } from '../sync/counters';
import { defineSyncedSlice } from '../sync/defineSyncedSlice';
import { getReplicaId } from '../sync/syncSlice';

export const LETTERS_PROGRESS_KEY = 'letters';
export const QUESTIONS_PROGRESS_KEY = 'questions';

const NO_IDS = [];

const mergeIds = (...lists) => [...new Set(lists.flat())].sort();

export const buildPackProgressKey = (packId) => `pack/${packId}`;

export const buildRolePlayProgressKey = (chunkId) => `rounds/${chunkId}`;

/** By progress key, the `doneIds`: a pack's phrases, a dialogue's rounds, letter lessons or questions. */
export const speakingProgressSlice = defineSyncedSlice({
  name: 'speakingProgress',
  recordsPerSegment: 20,
  merge: (first, second) => ({ doneIds: mergeIds(first.doneIds, second.doneIds) }),
  reducers: {
    markDone: (state, { payload: { progressKey, id } }) => {
      const doneIds = state[progressKey]?.doneIds ?? [];
      if (!doneIds.includes(id))
        state[progressKey] = { doneIds: mergeIds(doneIds, [id]), isDirty: true };
    },
  },
});

/** `lineCount` counts every line practised aloud. `lastDay` is {date, lineCount} on this phone. */
export const spokenLinesSlice = defineSyncedSlice({
  name: 'spokenLines',
  isSingleRecord: true,
  initialState: { lineCount: {}, lastDay: null },
  localFields: ['lastDay'],
  merge: (first, second) => ({ lineCount: mergeCounters(first.lineCount, second.lineCount) }),
  reducers: {
    addSpokenLine: (state, { payload: { date, replicaId } }) => {
      const dayLineCount = state.lastDay?.date === date ? state.lastDay.lineCount : 0;
      state.lineCount = addToCounter(state.lineCount, replicaId);
      state.lastDay = { date, lineCount: dayLineCount + 1 };
      state.isDirty = true;
    },
  },
});

/** `isMuted` is "Can't speak now". It lasts until the learner undoes it or the app restarts. */
export const speakingModeSlice = defineSlice({
  name: 'speakingMode',
  scope: 'memory',
  initialState: { isMuted: false },
  reducers: {
    setIsMuted: (state, { payload: isMuted }) => {
      state.isMuted = isMuted;
    },
  },
});

export const recordSpokenLine = () => (dispatch, getState) =>
  dispatch(
    spokenLinesSlice.actions.addSpokenLine({
      date: selectStudyDate(getState()),
      replicaId: dispatch(getReplicaId()),
    }),
  );

export const selectDoneIds = (state, progressKey) =>
  state.speakingProgress[progressKey]?.doneIds ?? NO_IDS;

export const selectDoneLetterLessonIds = (state) => selectDoneIds(state, LETTERS_PROGRESS_KEY);

export const selectSpokenLineCount = (state) => sumCounter(state.spokenLines.lineCount);

export const selectTodayLineCount = (state) => {
  const { lastDay } = state.spokenLines;
  return lastDay?.date === selectStudyDate(state) ? lastDay.lineCount : 0;
};

export const selectIsMuted = (state) => state.speakingMode.isMuted;

export const { markDone } = speakingProgressSlice.actions;
export const { setIsMuted } = speakingModeSlice.actions;
