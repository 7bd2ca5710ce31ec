import { sumValues } from '../../utils/arrays';

// A counter maps each replica id to what that replica has added, so two phones' additions both count.

export const addToCounter = (counter = {}, replicaId, amount = 1) => ({
  ...counter,
  [replicaId]: (counter[replicaId] ?? 0) + amount,
});

export const sumCounter = (counter = {}) => sumValues(Object.values(counter));

export const mergeCounters = (first = {}, second = {}) => {
  const merged = { ...first };
  for (const [replicaId, amount] of Object.entries(second))
    merged[replicaId] = Math.max(amount, merged[replicaId] ?? 0);
  return merged;
};
