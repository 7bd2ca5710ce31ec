import { createSelector } from '@reduxjs/toolkit';

import { getDhakaDate } from '../../utils/dhakaTime';
import { calculateStreak } from './streak';
import { calculateTotalXp, listGoalDates, mergeTotals, summarizeAttempts } from './totals';

// A phone whose battery ran flat can restart with a date long before the app existed.
const EARLIEST_PLAUSIBLE_DATE = '2026-01-01';

export const selectServerNowMs = ({ environment, progress }) =>
  environment.nowMs + progress.clockOffsetMs;

/** Today by the server's clock, as far as the phone knows it. XP and the streak use this date. */
export const selectStudyDate = ({ environment, progress }) =>
  progress.clockOffsetMs === 0
    ? environment.today
    : getDhakaDate(environment.nowMs + progress.clockOffsetMs);

/** The server's totals plus every queued attempt. */
export const selectTotals = createSelector(
  [
    (state) => state.progress.serverTotals,
    (state) => state.progress.segmentTotals,
    (state) => state.progress.openAttempts,
  ],
  (serverTotals, segmentTotals, openAttempts) =>
    mergeTotals(serverTotals, segmentTotals, summarizeAttempts(openAttempts)),
);

export const selectResults = (state) => selectTotals(state).results;

export const selectTotalXp = createSelector([selectTotals], calculateTotalXp);

export const selectGoalDates = createSelector([selectTotals], listGoalDates);

export const selectStreak = createSelector([selectGoalDates, selectStudyDate], (goalDates, today) =>
  calculateStreak(goalDates, today < EARLIEST_PLAUSIBLE_DATE ? (goalDates.at(-1) ?? today) : today),
);

export const selectTodayXp = (state) => selectTotals(state).days[selectStudyDate(state)]?.xp ?? 0;

export const selectIsGoalMet = (state) => selectGoalDates(state).includes(selectStudyDate(state));
