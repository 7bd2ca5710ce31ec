import { createSelector } from '@reduxjs/toolkit';

import { defineSlice } from '../storage/defineSlice';
import {
  listDirtyRecords,
  markChanged,
  mergeRecordMaps,
  receiveRecords,
  resolveRecordMap,
} from '../sync/syncedRecord';

const buildBookmarkKey = ({ targetType, targetId }) => `${targetType}/${targetId}`;

/** Bookmarks by target. A removed bookmark stays as a tombstone, so that its removal syncs. */
export const bookmarksSlice = defineSlice({
  name: 'bookmarks',
  scope: 'learner',
  initialState: {},
  recordsPerSegment: 40,
  mergeGuest: mergeRecordMaps,
  sync: { selectFields: (state) => ({ bookmarks: listDirtyRecords(state.bookmarks) }) },
  reducers: {
    toggleBookmark: {
      prepare: (target) => ({ payload: { target, nowMs: Date.now() } }),
      reducer: (state, { payload: { target, nowMs } }) => {
        const key = buildBookmarkKey(target);
        state[key] = markChanged(
          { ...target, isDeleted: state[key]?.isDeleted === false },
          state[key],
          nowMs,
        );
      },
    },
  },
  extraReducers: (builder) =>
    builder.addCase(receiveRecords, (state, { payload: { sent, response } }) =>
      resolveRecordMap(state, sent.bookmarks, response.bookmarks, buildBookmarkKey),
    ),
});

export const selectIsBookmarked = (state, target) =>
  state.bookmarks[buildBookmarkKey(target)]?.isDeleted === false;

/** Returns the bookmarked ids of one target type, newest first. */
export const selectBookmarkedIds = createSelector(
  [(state) => state.bookmarks, (_, targetType) => targetType],
  (bookmarks, targetType) =>
    Object.values(bookmarks)
      .filter((bookmark) => bookmark.targetType === targetType && !bookmark.isDeleted)
      .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt))
      .map(({ targetId }) => targetId),
);

export const { toggleBookmark } = bookmarksSlice.actions;
