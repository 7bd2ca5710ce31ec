import { createSelector } from '@reduxjs/toolkit';

import { selectBookmarkedIds } from '../bookmarks/bookmarksSlice';
import { selectStreak, selectTotals } from '../progress/progressSelectors';
import { selectReviewCount } from '../review/reviewSelectors';
import { selectSpokenLineCount } from '../speaking/speakingSlices';
import { selectFinishedWritingCount } from '../writing/finishedWritingsSlice';
import { calculateBadgeMetrics } from './badgeRules';

export const selectBadgeMetrics = createSelector(
  [
    selectTotals,
    selectStreak,
    (state) => state.mistakes,
    (state) => selectBookmarkedIds(state, 'word'),
    selectSpokenLineCount,
    selectFinishedWritingCount,
    selectReviewCount,
  ],
  (
    totals,
    { longestStreak },
    mistakes,
    bookmarkedIds,
    spokenLineCount,
    finishedWritingCount,
    reviewCount,
  ) =>
    calculateBadgeMetrics({
      totals,
      longestStreak,
      resolvedMistakeCount: Object.values(mistakes).filter(({ resolved }) => resolved).length,
      bookmarkCount: bookmarkedIds.length,
      reviewCount,
      spokenLineCount,
      finishedWritingCount,
    }),
);
