import { DateTime } from 'luxon';

export const DHAKA_OPTIONS = { zone: 'Asia/Dhaka', locale: 'en-GB' };

export const formatInstant = (instant) =>
  instant ? DateTime.fromISO(instant, DHAKA_OPTIONS).toFormat('d LLL yyyy, HH:mm') : '';

export const formatDate = (date, pattern = 'ccc d LLL yyyy') =>
  DateTime.fromISO(date, DHAKA_OPTIONS).toFormat(pattern);

export const formatCount = (count, noun) =>
  `${count.toLocaleString('en-GB')} ${noun}${count === 1 ? '' : 's'}`;

/** Converts an instant to the value of a datetime-local input, in Dhaka time. */
export const formatDhakaInput = (instant) =>
  instant ? DateTime.fromISO(instant, DHAKA_OPTIONS).toFormat("yyyy-LL-dd'T'HH:mm") : '';

export const parseDhakaInput = (text) => DateTime.fromISO(text, DHAKA_OPTIONS).toUTC().toISO();
