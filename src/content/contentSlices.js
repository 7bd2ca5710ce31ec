import { createAction, isAnyOf } from '@reduxjs/toolkit';

import { defineSlice } from '../storage/defineSlice';

export const reportManifestChange = createAction('content/reportManifestChange');

/** Takes the id of a chunk that was stored, replaced or removed. */
export const reportChunkChange = createAction('content/reportChunkChange');

export const contentSlice = defineSlice({
  name: 'content',
  scope: 'device',
  initialState: { refreshedMs: 0 },
  reducers: {
    markContentRefreshed: (state, { payload: nowMs }) => {
      state.refreshedMs = nowMs;
    },
  },
});

/** Rises whenever the manifest or the set of cached chunks changes. */
export const contentRevisionSlice = defineSlice({
  name: 'contentRevision',
  scope: 'memory',
  initialState: 0,
  reducers: {},
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(reportManifestChange, reportChunkChange), (state) => state + 1),
});

export const selectContentRevision = (state) => state.contentRevision;

export const { markContentRefreshed } = contentSlice.actions;
