import { addDays, countDaysBetween } from '../../utils/dhakaTime';

export const MAX_FREEZE_COUNT = 2;
const DAYS_PER_FREEZE = 7;

const countMissedDays = ({ lastActiveDate }, date) =>
  lastActiveDate ? Math.max(0, countDaysBetween(lastActiveDate, date) - 1) : 0;

const applyMissedDays = (streak, date) => {
  const missedDayCount = countMissedDays(streak, date);
  if (missedDayCount === 0) return streak;
  const frozenDayCount = Math.min(missedDayCount, streak.streakFreezes);
  const frozenDates = Array.from({ length: frozenDayCount }, (_, index) =>
    addDays(streak.lastActiveDate, index + 1),
  );
  return {
    ...streak,
    streakDays: missedDayCount > frozenDayCount ? 0 : streak.streakDays,
    streakFreezes: streak.streakFreezes - frozenDayCount,
    frozenDates: [...streak.frozenDates, ...frozenDates],
  };
};

const applyGoalDate = (previousStreak, date) => {
  const streak = applyMissedDays(previousStreak, date);
  const streakDays = streak.streakDays + 1;
  const earnedFreezeCount = streakDays % DAYS_PER_FREEZE === 0 ? 1 : 0;
  return {
    ...streak,
    streakDays,
    longestStreak: Math.max(streak.longestStreak, streakDays),
    streakFreezes: Math.min(MAX_FREEZE_COUNT, streak.streakFreezes + earnedFreezeCount),
    lastActiveDate: date,
  };
};

/** `goalDates` are the ascending Dhaka dates on which the daily goal was met. */
export const calculateStreak = (goalDates, today) => {
  let streak = {
    streakDays: 0,
    longestStreak: 0,
    streakFreezes: 0,
    lastActiveDate: null,
    frozenDates: [],
  };
  for (const date of goalDates) {
    // A date after today comes from a clock change. It may extend the streak but never ends it.
    if (date > today && countMissedDays(streak, date) > streak.streakFreezes) break;
    streak = applyGoalDate(streak, date);
  }
  return applyMissedDays(streak, today);
};

/** Returns the last date on which `streak`, calculated on `today`, survives without another goal. */
export const getLastSafeDate = ({ lastActiveDate, streakFreezes }, today) =>
  addDays(today, streakFreezes + (lastActiveDate >= today ? 1 : 0));
