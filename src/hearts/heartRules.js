import { EPOCH_TIMESTAMP, formatTimestamp, getDhakaDate, MINUTE_MS } from '../../utils/dhakaTime';

export const MAX_HEART_COUNT = 5;
const MAX_DAILY_REWARD_COUNT = 5;
const REFILL_INTERVAL_MS = 30 * MINUTE_MS;

export const FULL_HEARTS = {
  count: MAX_HEART_COUNT,
  refillAt: null,
  rewardDate: null,
  rewardCount: 0,
  updatedAt: EPOCH_TIMESTAMP,
};

export const addHearts = (hearts, addedCount) => {
  const count = Math.min(MAX_HEART_COUNT, hearts.count + addedCount);
  return { ...hearts, count, refillAt: count === MAX_HEART_COUNT ? null : hearts.refillAt };
};

/** Returns `hearts` itself when nothing changes. */
export const refillHearts = (hearts, nowMs) => {
  if (hearts.count === MAX_HEART_COUNT) return hearts;
  const refillMs = Date.parse(hearts.refillAt);
  // The timer is more than one interval away only after the clock has moved back.
  if (!hearts.refillAt || refillMs > nowMs + REFILL_INTERVAL_MS) {
    return { ...hearts, refillAt: formatTimestamp(nowMs + REFILL_INTERVAL_MS) };
  }
  if (nowMs < refillMs) return hearts;
  const refillCount = Math.floor((nowMs - refillMs) / REFILL_INTERVAL_MS) + 1;
  const refillAt = formatTimestamp(refillMs + refillCount * REFILL_INTERVAL_MS);
  return addHearts({ ...hearts, refillAt }, refillCount);
};

export const removeHeart = (previousHearts, nowMs) => {
  const hearts = refillHearts(previousHearts, nowMs);
  return {
    ...hearts,
    count: Math.max(0, hearts.count - 1),
    refillAt: hearts.refillAt ?? formatTimestamp(nowMs + REFILL_INTERVAL_MS),
  };
};

export const countRemainingRewards = (hearts, today) =>
  MAX_DAILY_REWARD_COUNT - (hearts.rewardDate === today ? hearts.rewardCount : 0);

export const addRewardedHeart = (hearts, nowMs) => {
  const rewardDate = getDhakaDate(nowMs);
  const remainingCount = countRemainingRewards(hearts, rewardDate);
  if (remainingCount === 0) return hearts;
  const rewardCount = MAX_DAILY_REWARD_COUNT - remainingCount + 1;
  return { ...addHearts(refillHearts(hearts, nowMs), 1), rewardDate, rewardCount };
};
