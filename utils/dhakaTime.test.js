import vectors from '../server/testdata/progress-vectors.json';
import {
  addMonths,
  getDhakaDate,
  isWithinLastDay,
  listMonthWeeks,
  listWeekDates,
} from './dhakaTime';

test.each(vectors.calendar)('$instant falls on the Dhaka date $date', ({ instant, date }) => {
  expect(getDhakaDate(Date.parse(instant))).toBe(date);
});

test('the week of Sunday 2027-01-03 starts on Monday 2026-12-28', () => {
  expect(listWeekDates('2027-01-03')[0]).toBe('2026-12-28');
});

test('January 2027 starts on a Friday', () => {
  expect(listMonthWeeks('2027-01')[0]).toEqual([
    null,
    null,
    null,
    null,
    '2027-01-01',
    '2027-01-02',
    '2027-01-03',
  ]);
});

test.each([
  ['2027-02', 4],
  ['2027-01', 5],
  ['2027-05', 6],
])('%s spans %i weeks', (month, weekCount) => {
  expect(listMonthWeeks(month)).toHaveLength(weekCount);
});

test('the month before 2027-01 is 2026-12', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

test('a time in the future is not within the last day', () => {
  expect(isWithinLastDay(2_000, 1_000)).toBe(false);
});
