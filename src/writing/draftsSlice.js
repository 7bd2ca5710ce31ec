import { createSelector } from '@reduxjs/toolkit';

import { defineSyncedSlice } from '../sync/defineSyncedSlice';
import { markChanged, pickGreater } from '../sync/syncedRecord';

/**
 * Maps a draft's id to {text, assignment, answerId, originId, replicaId, revision}. Only the phone
 * with `replicaId` raises `revision`. Another phone continues in a copy with the same `originId`,
 * and deletes the revision that it copied. A later revision outranks that deletion, so text that
 * was typed on two phones at once survives as two drafts. `check` is the {revision, findings} that
 * the editor last showed on this phone.
 */
export const draftsSlice = defineSyncedSlice({
  name: 'writingDrafts',
  recordsPerSegment: 3,
  localFields: ['isCheckWaiting', 'check'],
  merge: (first, second) =>
    pickGreater(first, second, ({ revision, isDeleted }) => [revision, isDeleted ? 1 : 0]),
  reducers: {
    storeDraft: (state, { payload: { id, draft, nowMs } }) => {
      state[id] = markChanged({ ...state[id], ...draft }, state[id], nowMs);
    },
    /** Does nothing if the draft has changed since `revision`. */
    deleteDraft: (state, { payload: { id, revision, nowMs } }) => {
      if (state[id]?.revision !== revision) return;
      state[id] = markChanged({ revision, isDeleted: true }, state[id], nowMs);
    },
    storeFindings: (state, { payload: { id, revision, findings } }) => {
      if (state[id]?.text) state[id].check = { revision, findings };
    },
    setCheckWaiting: (state, { payload: { id, isCheckWaiting } }) => {
      if (state[id] && Boolean(state[id].isCheckWaiting) !== isCheckWaiting)
        state[id].isCheckWaiting = isCheckWaiting;
    },
  },
});

export const { storeDraft, deleteDraft, storeFindings, setCheckWaiting } = draftsSlice.actions;

/** Returns null if `draft` was never checked on this phone, or another phone has changed it since. */
export const getStoredFindings = (draft) =>
  draft?.check && draft.check.revision === draft.revision ? draft.check.findings : null;

/** Every draft that has text, with its `id`, the latest first. */
export const selectDrafts = createSelector([(state) => state.writingDrafts], (drafts) =>
  Object.entries(drafts)
    .filter(([, { text }]) => text?.trim())
    .map(([id, draft]) => ({ ...draft, id }))
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt)),
);

export const selectLatestDraft = (state, assignmentId) =>
  selectDrafts(state).find(({ assignment }) => assignment.id === assignmentId);

export const selectHasOtherCopy = (state, { id, originId }) =>
  selectDrafts(state).some((draft) => draft.originId === originId && draft.id !== id);
