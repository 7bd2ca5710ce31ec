import { sumValues } from '../../utils/arrays';
import { getDhakaDate } from '../../utils/dhakaTime';
import { pickGreater } from '../sync/syncedRecord';
import { calculateAttemptXp } from './xp';

/** `days` maps a Dhaka date to {xp, dailyGoalXp}; `results` maps a lessonId to its best {correct, total}. */
export const EMPTY_TOTALS = { days: {}, results: {} };

const mergeDay = (day, otherDay) =>
  day
    ? { xp: day.xp + otherDay.xp, dailyGoalXp: Math.min(day.dailyGoalXp, otherDay.dailyGoalXp) }
    : otherDay;

const pickBetterResult = (result, otherResult) =>
  result
    ? pickGreater(result, otherResult, ({ correct, total }) => [correct / total, total])
    : otherResult;

export const mergeTotals = (...totalsList) => {
  const merged = { days: {}, results: {} };
  for (const { days, results } of totalsList) {
    for (const [date, day] of Object.entries(days))
      merged.days[date] = mergeDay(merged.days[date], day);
    for (const [lessonId, result] of Object.entries(results))
      merged.results[lessonId] = pickBetterResult(merged.results[lessonId], result);
  }
  return merged;
};

const summarizeAttempt = (attempt) => {
  const { type, lessonId, correct, total, dailyGoalXp, completedAt } = attempt;
  const isCourseAttempt = type === 'lesson' || type === 'unit_test';
  return {
    days: {
      [getDhakaDate(Date.parse(completedAt))]: { xp: calculateAttemptXp(attempt), dailyGoalXp },
    },
    results: isCourseAttempt ? { [lessonId]: { correct, total } } : {},
  };
};

export const summarizeAttempts = (attempts) => mergeTotals(...attempts.map(summarizeAttempt));

/** Only XP is subtracted: merging a goal or a best result a second time changes nothing. */
export const subtractXp = (totals, subtrahend) => {
  const days = { ...totals.days };
  for (const [date, { xp }] of Object.entries(subtrahend.days))
    days[date] = { ...days[date], xp: days[date].xp - xp };
  return { ...totals, days };
};

/** A day's XP never falls, so what the phone holds outlasts a server that was restored from a backup. */
export const applyServerChanges = (totals, { dailyTotals, bestResults }) => {
  const [days, results] = [{ ...totals.days }, { ...totals.results }];
  for (const { date, xp, dailyGoalXp } of dailyTotals) {
    const day = days[date] ?? { xp, dailyGoalXp };
    days[date] = { xp: Math.max(day.xp, xp), dailyGoalXp: Math.min(day.dailyGoalXp, dailyGoalXp) };
  }
  for (const { lessonId, correct, total } of bestResults)
    results[lessonId] = pickBetterResult(results[lessonId], { correct, total });
  return { days, results };
};

export const calculateTotalXp = ({ days }) => sumValues(Object.values(days).map(({ xp }) => xp));

export const listGoalDates = ({ days }) =>
  Object.keys(days)
    .filter((date) => days[date].xp >= days[date].dailyGoalXp)
    .sort();
