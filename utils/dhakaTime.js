import { DateTime, FixedOffsetZone } from 'luxon';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const EPOCH_TIMESTAMP = new Date(0).toISOString();

// A fixed offset and locale keep luxon away from Intl, which is slow or incomplete on Hermes.
// Bangladesh has no daylight saving time.
const DHAKA_OPTIONS = { zone: FixedOffsetZone.instance(360), locale: 'en-US' };

const parseDate = (date) => DateTime.fromISO(date, DHAKA_OPTIONS);

export const formatTimestamp = (timeMs) => new Date(timeMs).toISOString();

export const getDhakaDate = (timeMs) => DateTime.fromMillis(timeMs, DHAKA_OPTIONS).toISODate();

export const getDhakaHour = (timeMs) => DateTime.fromMillis(timeMs, DHAKA_OPTIONS).hour;

export const getDayStartMs = (date) => parseDate(date).toMillis();

export const addDays = (date, dayCount) => getDhakaDate(getDayStartMs(date) + dayCount * DAY_MS);

export const countDaysBetween = (startDate, endDate) =>
  (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;

/** Returns the seven dates, Monday first, of the ISO week that contains `date`. */
export const listWeekDates = (date) => {
  const { weekday } = parseDate(date);
  return Array.from({ length: 7 }, (_, index) => addDays(date, index + 1 - weekday));
};

/** Returns a date's month as `YYYY-MM`. */
export const getMonth = (date) => date.slice(0, 7);

export const addMonths = (month, monthCount) =>
  getMonth(parseDate(month).plus({ months: monthCount }).toISODate());

/** Returns the ISO weeks of a month, with null for each day of a neighbouring month. */
export const listMonthWeeks = (month) => {
  const { weekday, daysInMonth } = parseDate(month);
  return Array.from({ length: Math.ceil((weekday - 1 + daysInMonth) / 7) }, (_, index) =>
    listWeekDates(addDays(month, index * 7)).map((date) =>
      getMonth(date) === month ? date : null,
    ),
  );
};

/** Returns false for a `timeMs` in the future, so that a clock change cannot suspend a periodic task. */
export const isWithinLastDay = (timeMs, nowMs) => timeMs <= nowMs && nowMs - timeMs < DAY_MS;
