import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../test/propertyOptions';
import { DAY_MS, MINUTE_MS } from '../../utils/dhakaTime';
import { addRewardedHeart, FULL_HEARTS, refillHearts, removeHeart } from './heartRules';

const NOON_MS = Date.parse('2027-01-13T06:00:00Z');
const EMPTY_HEARTS = { ...FULL_HEARTS, count: 0, refillAt: '2027-01-13T06:30:00.000Z' };

test.each([
  [29, 0],
  [30, 1],
  [95, 3],
  [1000, 5],
])('after %i minutes, %i hearts have refilled', (minuteCount, count) => {
  expect(refillHearts(EMPTY_HEARTS, NOON_MS + minuteCount * MINUTE_MS).count).toBe(count);
});

test('a heart lost during a refill does not restart the timer', () => {
  const hearts = removeHeart(removeHeart(FULL_HEARTS, NOON_MS), NOON_MS + 20 * MINUTE_MS);

  expect(hearts).toMatchObject({ count: 3, refillAt: '2027-01-13T06:30:00.000Z' });
});

test('a sixth rewarded ad in one Dhaka day grants nothing', () => {
  expect(
    addRewardedHeart({ ...EMPTY_HEARTS, rewardDate: '2027-01-13', rewardCount: 5 }, NOON_MS).count,
  ).toBe(0);
});

test('the reward count starts again on the next Dhaka day', () => {
  expect(
    addRewardedHeart({ ...EMPTY_HEARTS, rewardDate: '2027-01-12', rewardCount: 5 }, NOON_MS),
  ).toMatchObject({ count: 1, rewardCount: 1 });
});

test('however the clock moves, a missing heart is at most 30 minutes away', () => {
  const time = fc.oneof(
    fc.constant(0),
    fc.integer({ min: NOON_MS - DAY_MS, max: NOON_MS + DAY_MS }),
    fc.constant(NOON_MS + 365 * DAY_MS),
  );

  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.constantFrom(refillHearts, removeHeart, addRewardedHeart), time)),
      time,
      (steps, nowMs) => {
        const hearts = removeHeart(
          steps.reduce((current, [applyStep, timeMs]) => applyStep(current, timeMs), FULL_HEARTS),
          nowMs,
        );
        const waitMs = Date.parse(hearts.refillAt) - nowMs;
        expect(waitMs).toBeGreaterThan(0);
        expect(waitMs).toBeLessThanOrEqual(30 * MINUTE_MS);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
