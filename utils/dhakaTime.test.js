import vectors from '../server/testdata/progress-vectors.json';
import { getDhakaDate, isWithinLastDay, listWeekDates } from './dhakaTime';

test.each(vectors.calendar)('$instant falls on the Dhaka date $date', ({ instant, date }) => {
  expect(getDhakaDate(Date.parse(instant))).toBe(date);
});

test('the week of Sunday 2027-01-03 starts on Monday 2026-12-28', () => {
  expect(listWeekDates('2027-01-03')[0]).toBe('2026-12-28');
});

test('a time in the future is not within the last day', () => {
  expect(isWithinLastDay(2_000, 1_000)).toBe(false);
});
