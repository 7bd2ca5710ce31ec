import { createAction, isAnyOf } from '@reduxjs/toolkit';

import { defineSlice } from '../storage/defineSlice';

export const reportManifestChange = createAction('content/reportManifestChange');

/** Takes the id of a chunk that was stored, replaced or removed. */
export const reportChunkChange = createAction('content/reportChunkChange');

export const reportMediaChange = createAction('content/reportMediaChange');

/** `requestedIds` are the chunk ids and media paths that the learner asked for and that have not arrived. */
export const contentSlice = defineSlice({
  name: 'content',
  scope: 'device',
  initialState: { refreshedMs: 0, requestedIds: [] },
  reducers: {
    markContentRefreshed: (state, { payload: nowMs }) => {
      state.refreshedMs = nowMs;
    },
    addRequestedIds: (state, { payload: ids }) => {
      state.requestedIds = [...new Set([...ids, ...state.requestedIds])];
    },
    removeRequestedIds: (state, { payload: ids }) => {
      if (state.requestedIds.some((id) => ids.includes(id)))
        state.requestedIds = state.requestedIds.filter((id) => !ids.includes(id));
    },
  },
});

/** `revision` rises whenever the manifest or the cache changes. `errorCode` is why the last download stopped. */
export const downloadsSlice = defineSlice({
  name: 'downloads',
  scope: 'memory',
  initialState: { revision: 0, errorCode: null },
  reducers: {
    setDownloadErrorCode: (state, { payload: errorCode }) => {
      state.errorCode = errorCode;
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(
      isAnyOf(reportManifestChange, reportChunkChange, reportMediaChange),
      ({ revision }) => ({ revision: revision + 1, errorCode: null }),
    ),
});

export const selectContentRevision = (state) => state.downloads.revision;

export const selectRequestedIds = (state) => state.content.requestedIds;

export const { markContentRefreshed, addRequestedIds, removeRequestedIds } = contentSlice.actions;
export const { setDownloadErrorCode } = downloadsSlice.actions;
