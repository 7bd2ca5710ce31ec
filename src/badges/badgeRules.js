import { countPassedUnits, isUnitTestId } from '../course/courseRules';
import { calculateTotalXp, listGoalDates } from '../progress/totals';

const getTier = (index, badgeCount) => {
  if (index === badgeCount - 1) return 'gold';
  return index < (badgeCount - 1) / 2 ? 'bronze' : 'silver';
};

/** A badge is earned when its `metric` reaches its `target`. Ids are stored, so they never change. */
export const BADGES = Object.entries({
  lessons: [1, 10, 50, 200, 500],
  streak: [3, 7, 30, 100, 365],
  perfect: [1, 10, 50],
  xp: [100, 1000, 5000, 10000],
  units: [1, 8, 32, 64],
  mistakes: [1, 25],
  bookmarks: [10, 100],
  review: [10, 200, 2000],
  goals: [50],
  dayXp: [100],
  speaking: [5, 100, 1000],
  writing: [1, 10, 50],
  exam: [1, 10, 30],
}).flatMap(([metric, targets]) =>
  targets.map((target, index) => ({
    id: `${metric}-${target}`,
    metric,
    target,
    tier: getTier(index, targets.length),
  })),
);

export const calculateBadgeMetrics = ({
  totals,
  longestStreak,
  resolvedMistakeCount,
  bookmarkCount,
  spokenLineCount,
  finishedWritingCount,
  reviewCount,
  examCount,
}) => {
  const lessonResults = Object.entries(totals.results).filter(
    ([lessonId]) => !isUnitTestId(lessonId),
  );
  return {
    lessons: lessonResults.length,
    streak: longestStreak,
    perfect: lessonResults.filter(([, { correct, total }]) => correct === total).length,
    xp: calculateTotalXp(totals),
    units: countPassedUnits(totals.results),
    mistakes: resolvedMistakeCount,
    bookmarks: bookmarkCount,
    speaking: spokenLineCount,
    writing: finishedWritingCount,
    review: reviewCount,
    exam: examCount,
    goals: listGoalDates(totals).length,
    dayXp: Math.max(0, ...Object.values(totals.days).map(({ xp }) => xp)),
  };
};

export const listAchievedBadges = (metrics) =>
  BADGES.filter(({ metric, target }) => metrics[metric] >= target);
