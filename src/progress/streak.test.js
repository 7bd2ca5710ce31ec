import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../test/propertyOptions';
import { addDays } from '../../utils/dhakaTime';
import { calculateStreak } from './streak';

const getDate = (dayNumber) => addDays('2027-01-01', dayNumber - 1);
const listDays = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);
const calculateForDays = (dayNumbers, todayNumber) =>
  calculateStreak(dayNumbers.map(getDate), getDate(todayNumber));

test('today is not missed until it ends', () => {
  expect(calculateForDays([1, 2, 3], 4).streakDays).toBe(3);
});

test('a missed day without a freeze resets the streak and keeps the record', () => {
  expect(calculateForDays([1, 2, 3], 5)).toMatchObject({ streakDays: 0, longestStreak: 3 });
});

test.each([
  [6, 0],
  [7, 1],
  [14, 2],
  [21, 2],
])('%i consecutive days give %i freezes', (dayCount, freezeCount) => {
  expect(calculateForDays(listDays(1, dayCount), dayCount).streakFreezes).toBe(freezeCount);
});

test('a missed day consumes a freeze and adds nothing', () => {
  expect(calculateForDays([...listDays(1, 7), 9], 9)).toMatchObject({
    streakDays: 8,
    streakFreezes: 0,
    frozenDates: ['2027-01-08'],
  });
});

test('two missed days with one freeze reset the streak', () => {
  expect(calculateForDays(listDays(1, 7), 10)).toMatchObject({ streakDays: 0, streakFreezes: 0 });
});

test('a clock moved back a day loses no streak day', () => {
  expect(calculateForDays([1, 2, 3], 2).streakDays).toBe(3);
});

test('a lesson played with the clock a year ahead does not end the streak', () => {
  expect(calculateForDays([1, 2, 3, 368], 3).streakDays).toBe(3);
});

test('the streak equals a day-by-day simulation for any history', () => {
  const simulateDay = ({ streakDays, streakFreezes }, isGoalMet) => {
    if (isGoalMet)
      return {
        streakDays: streakDays + 1,
        streakFreezes: Math.min(2, streakFreezes + ((streakDays + 1) % 7 === 0 ? 1 : 0)),
      };
    return streakFreezes > 0
      ? { streakDays, streakFreezes: streakFreezes - 1 }
      : { streakDays: 0, streakFreezes: 0 };
  };
  const history = fc.array(
    fc.nat(7).map((value) => value > 0),
    { minLength: 30, maxLength: 90 },
  );

  fc.assert(
    fc.property(history, (days) => {
      const goalDays = listDays(1, days.length).filter((dayNumber) => days[dayNumber - 1]);
      expect(calculateForDays(goalDays, days.length + 1)).toMatchObject(
        days.reduce(simulateDay, { streakDays: 0, streakFreezes: 0 }),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
