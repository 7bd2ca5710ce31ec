import { addDays, formatTimestamp, getDayStartMs, getDhakaDate } from '../../utils/dhakaTime';

export const MAX_DRILL_SIZE = 20;
const INTERVAL_DAYS_BY_CORRECT_STREAK = [1, 3, 7];

const calculateDueAt = (correctStreak, nowMs) =>
  formatTimestamp(
    getDayStartMs(addDays(getDhakaDate(nowMs), INTERVAL_DAYS_BY_CORRECT_STREAK[correctStreak])),
  );

/** `mistake` is undefined the first time that the exercise is answered wrongly. */
export const applyWrongAnswer = (mistake, { exerciseId, chunkId, nowMs }) => ({
  exerciseId,
  chunkId,
  wrongCount: (mistake?.wrongCount ?? 0) + 1,
  correctStreak: 0,
  dueAt: calculateDueAt(0, nowMs),
  resolved: false,
});

export const applyCorrectAnswer = (mistake, nowMs) => {
  const correctStreak = mistake.correctStreak + 1;
  if (correctStreak >= INTERVAL_DAYS_BY_CORRECT_STREAK.length)
    return { ...mistake, correctStreak, resolved: true };
  return { ...mistake, correctStreak, dueAt: calculateDueAt(correctStreak, nowMs) };
};

export const getDueDate = (mistake) => getDhakaDate(Date.parse(mistake.dueAt));

/** Returns the unresolved mistakes, earliest due first. */
export const listOpenMistakes = (mistakes) =>
  mistakes
    .filter(({ resolved }) => !resolved)
    // Parsing inside the comparison would slow a launch with thousands of mistakes.
    .map((mistake) => ({ mistake, dueMs: Date.parse(mistake.dueAt) }))
    .sort((first, second) => first.dueMs - second.dueMs)
    .map(({ mistake }) => mistake);

export const filterDueMistakes = (openMistakes, today) => {
  const dayStartMs = getDayStartMs(today);
  return openMistakes.filter(({ dueAt }) => Date.parse(dueAt) <= dayStartMs);
};
