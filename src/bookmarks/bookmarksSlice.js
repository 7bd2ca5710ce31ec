import { createSelector } from '@reduxjs/toolkit';

import { defineSyncedSlice } from '../sync/defineSyncedSlice';
import { markChanged } from '../sync/syncedRecord';

const buildBookmarkKey = ({ targetType, targetId }) => `${targetType}/${targetId}`;

/** Bookmarks by target. A removed bookmark stays as a tombstone, so that its removal syncs. */
export const bookmarksSlice = defineSyncedSlice({
  name: 'bookmarks',
  recordsPerSegment: 40,
  // A guest can only have removed its own bookmark, never the account's.
  prepareGuest: (bookmarks) =>
    Object.fromEntries(Object.entries(bookmarks).filter(([, { isDeleted }]) => !isDeleted)),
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
