import { addToCounter, mergeCounters, sumCounter } from '../sync/counters';
import { defineSyncedSlice } from '../sync/defineSyncedSlice';
import { getReplicaId } from '../sync/syncSlice';

export const mergePracticeScores = (first, second) => ({
  count: mergeCounters(first.count, second.count),
  percentSum: mergeCounters(first.percentSum, second.percentSum),
});

/** The counters `count` and `percentSum` of each practice, by the quiz's sourceId. */
export const practiceScoresSlice = defineSyncedSlice({
  name: 'practiceScores',
  recordsPerSegment: 40,
  merge: mergePracticeScores,
  reducers: {
    addScore: (state, { payload: { sourceId, percent, replicaId } }) => {
      state[sourceId] = {
        count: addToCounter(state[sourceId]?.count, replicaId),
        percentSum: addToCounter(state[sourceId]?.percentSum, replicaId, percent),
        isDirty: true,
      };
    },
  },
});

/** Takes {sourceId, percent}. */
export const recordPracticeScore = (score) => (dispatch) =>
  dispatch(practiceScoresSlice.actions.addScore({ ...score, replicaId: dispatch(getReplicaId()) }));

export const selectPracticeCount = (state, sourceId) =>
  sumCounter(state.practiceScores[sourceId]?.count);

/** Returns null for what was never practised. */
export const selectAveragePercent = (state, sourceId) => {
  const scores = state.practiceScores[sourceId];
  return scores ? Math.round(sumCounter(scores.percentSum) / sumCounter(scores.count)) : null;
};
