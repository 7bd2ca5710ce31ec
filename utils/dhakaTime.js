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

/** Returns false for a `timeMs` in the future, so that a clock change cannot suspend a periodic task. */
export const isWithinLastDay = (timeMs, nowMs) => timeMs <= nowMs && nowMs - timeMs < DAY_MS;
