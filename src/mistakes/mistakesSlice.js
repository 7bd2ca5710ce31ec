import { createSelector } from '@reduxjs/toolkit';

import { selectToday } from '../environment/environmentSlice';
import { defineSyncedSlice } from '../sync/defineSyncedSlice';
import { addToCounter } from '../sync/counters';
import { markChanged } from '../sync/syncedRecord';
import { getReplicaId } from '../sync/syncSlice';
import { getLastWrongAt, mergeMistakes } from './mergeMistakes';
import {
  applyCorrectAnswer,
  applyWrongAnswer,
  filterDueMistakes,
  listOpenMistakes,
} from './mistakeRules';

/** Mistakes by exercise id. */
export const mistakesSlice = defineSyncedSlice({
  name: 'mistakes',
  recordsPerSegment: 40,
  merge: mergeMistakes,
  reducers: {
    addWrongAnswer: (state, { payload }) => {
      const mistake = state[payload.exerciseId];
      const changedMistake = markChanged(
        applyWrongAnswer(mistake, payload),
        mistake,
        payload.nowMs,
      );
      state[payload.exerciseId] = {
        ...changedMistake,
        lastWrongAt: changedMistake.updatedAt,
        wrongCountByReplica: addToCounter(mistake?.wrongCountByReplica, payload.replicaId),
      };
    },
    recordCorrectAnswer: (state, { payload: { exerciseId, nowMs } }) => {
      const mistake = state[exerciseId];
      if (!mistake) return;
      state[exerciseId] = {
        ...markChanged(applyCorrectAnswer(mistake, nowMs), mistake, nowMs),
        lastWrongAt: getLastWrongAt(mistake),
      };
    },
    removeMistakes: (state, { payload: exerciseIds }) =>
      exerciseIds.forEach((id) => delete state[id]),
  },
});

export const selectOpenMistakes = createSelector([(state) => state.mistakes], (mistakes) =>
  listOpenMistakes(Object.values(mistakes)),
);

export const selectDueMistakes = createSelector(
  [selectOpenMistakes, selectToday],
  filterDueMistakes,
);

/** Takes {exerciseId, chunkId, nowMs}. */
export const recordWrongAnswer = (answer) => (dispatch) =>
  dispatch(
    mistakesSlice.actions.addWrongAnswer({ ...answer, replicaId: dispatch(getReplicaId()) }),
  );

export const { recordCorrectAnswer, removeMistakes } = mistakesSlice.actions;
