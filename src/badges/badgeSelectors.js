import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { sumValues } from '../../utils/arrays';
import { selectJobMockCount } from '../bank/bankSlices';
import { selectBookmarkedIds } from '../bookmarks/bookmarksSlice';
import { buildExamSourceId, EXAMS } from '../exams/mockExam';
import { selectAttemptedPaperCount } from '../papers/resultSlices';
import { selectPracticeCount } from '../practice/practiceScoresSlice';
import { selectStreak, selectTotals } from '../progress/progressSelectors';
import { selectReviewCount } from '../review/reviewSelectors';
import { selectSpokenLineCount } from '../speaking/speakingSlices';
import { selectFinishedWritingCount } from '../writing/finishedWritingsSlice';
import { calculateBadgeMetrics } from './badgeRules';

const selectResolvedMistakeCount = createSelector(
  [(state) => state.mistakes],
  (mistakes) => Object.values(mistakes).filter(({ resolved }) => resolved).length,
);

const selectExamCount = (state) =>
  selectAttemptedPaperCount(state) +
  selectJobMockCount(state) +
  sumValues(Object.keys(EXAMS).map((name) => selectPracticeCount(state, buildExamSourceId(name))));

export const selectBadgeMetrics = createSelector(
  [
    selectTotals,
    selectStreak,
    selectResolvedMistakeCount,
    (state) => selectBookmarkedIds(state, 'word').length,
    selectSpokenLineCount,
    selectFinishedWritingCount,
    selectReviewCount,
    selectExamCount,
  ],
  (
    totals,
    { longestStreak },
    resolvedMistakeCount,
    bookmarkCount,
    spokenLineCount,
    finishedWritingCount,
    reviewCount,
    examCount,
  ) =>
    calculateBadgeMetrics({
      totals,
      longestStreak,
      resolvedMistakeCount,
      bookmarkCount,
      spokenLineCount,
      finishedWritingCount,
      reviewCount,
      examCount,
    }),
  // The default cache would keep a result for every value of these growing counts.
  { memoize: lruMemoize },
);
