import stringify from 'fast-json-stable-stringify';

import { formatTimestamp } from '../../utils/dhakaTime';

/** Stamps a local change. `updatedAt` always advances, even after the clock has moved back. */
export const markChanged = (record, previousRecord, nowMs) => {
  const previousMs = previousRecord ? Date.parse(previousRecord.updatedAt) : 0;
  return { ...record, updatedAt: formatTimestamp(Math.max(nowMs, previousMs + 1)), isDirty: true };
};

export const isSameValue = (first, second) => stringify(first) === stringify(second);

/**
 * Returns the value whose `getRanks`, a list of numbers, is greater. Their JSON breaks a tie, so
 * the result never depends on the order of the arguments.
 */
export const pickGreater = (first, second, getRanks) => {
  const [firstRanks, secondRanks] = [getRanks(first), getRanks(second)];
  const index = firstRanks.findIndex((rank, rankIndex) => rank !== secondRanks[rankIndex]);
  const isFirstGreater =
    index >= 0 ? firstRanks[index] > secondRanks[index] : stringify(first) >= stringify(second);
  return isFirstGreater ? first : second;
};

export const pickLaterRecord = (first, second) =>
  pickGreater(first, second, ({ updatedAt }) => [Date.parse(updatedAt)]);
