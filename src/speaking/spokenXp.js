import { advanceClock } from '../environment/environmentSlice';
import { earnPracticeXp } from '../progress/earnXp';
import { defineSlice } from '../storage/defineSlice';
import { recordSpokenLine } from './speakingSlices';

/** The lines of `sourceId` that no attempt carries yet. They are stored so that a crash loses no XP. */
export const pendingSpokenXpSlice = defineSlice({
  name: 'pendingSpokenXp',
  scope: 'learner',
  initialState: { sourceId: null, lineCount: 0 },
  // Each speaking screen queues its lines when it closes, so a guest who signs in has none.
  mergeGuest: (account) => account,
  reducers: {
    addPendingLine: (state, { payload: sourceId }) => ({
      sourceId,
      lineCount: state.lineCount + 1,
    }),
    clearPendingLines: () => ({ sourceId: null, lineCount: 0 }),
  },
});

const { addPendingLine, clearPendingLines } = pendingSpokenXpSlice.actions;

export const addSpokenXp =
  (sourceId) =>
  (dispatch, _, { persistence }) =>
    persistence.runTransaction(() => {
      dispatch(recordSpokenLine());
      dispatch(addPendingLine(sourceId));
    });

/** Queues one attempt for the pending lines, if there are any. */
export const queueSpokenXp =
  () =>
  (dispatch, getState, { persistence }) => {
    const { sourceId, lineCount } = getState().pendingSpokenXp;
    if (lineCount === 0) return;
    persistence.runTransaction(() => {
      dispatch(clearPendingLines());
      dispatch(earnPracticeXp({ sourceId, correct: lineCount }));
    });
  };

/** A listener that runs once, at the launch's first clock tick. */
export const recoverSpokenXp = {
  actionCreator: advanceClock,
  effect: (_, { dispatch, unsubscribe }) => {
    unsubscribe();
    dispatch(queueSpokenXp());
  },
};
