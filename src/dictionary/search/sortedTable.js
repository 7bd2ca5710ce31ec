import { CHEAP_BATCH_SIZE, forEachInBatches, sortInBatches } from './batches';
import { getPosition } from './rankedValue';

// A table maps sorted string keys to lists of values. It is three flat arrays, so JSON.parse
// restores it with no further work: the values of keys[i] lie from offsets[i] to offsets[i + 1].
// A table may have a `patch`: a small table that adds values, and whose `stalePositions` hide some.

const MAX_CODE_UNIT = '\uFFFF';
const SHORTLIST_LENGTH = 30;
const MAX_SHORT_PREFIX_LENGTH = 4;
const MIN_SHORTLISTED_VALUE_COUNT = 100;

/** Appends `value` to the list under `key` in a Map, unless it is already that list's last. */
export const addValue = (valuesByKey, key, value) => {
  const values = valuesByKey.get(key);
  if (!values) valuesByKey.set(key, [value]);
  else if (values[values.length - 1] !== value) values.push(value);
};

export const buildTable = async (valuesByKey, yieldToEventLoop) => {
  const keys = await sortInBatches(Array.from(valuesByKey.keys()), yieldToEventLoop);
  const offsets = [0];
  const values = [];
  await forEachInBatches(
    keys,
    yieldToEventLoop,
    (key) => offsets.push(values.push(...valuesByKey.get(key))),
    CHEAP_BATCH_SIZE,
  );
  return { keys, offsets, values };
};

/** Returns the index of the first of the sorted `keys` that is not below `key`, by binary search. */
const findKeyIndex = ({ keys }, key) => {
  let low = 0;
  let high = keys.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (keys[middle] < key) low = middle + 1;
    else high = middle;
  }
  return low;
};

export const getValuesAt = ({ offsets, values }, keyIndex) =>
  values.slice(offsets[keyIndex], offsets[keyIndex + 1]);

/** Returns those of the table's own `values` that its patch has not replaced. */
export const removeStaleValues = ({ patch }, values) =>
  patch?.stalePositions
    ? values.filter((value) => !patch.stalePositions.has(getPosition(value)))
    : values;

const applyPatch = (table, values, findInPatch, key) =>
  table.patch ? removeStaleValues(table, values).concat(findInPatch(table.patch, key)) : values;

export const findValues = (table, key) => {
  const keyIndex = findKeyIndex(table, key);
  const values = table.keys[keyIndex] === key ? getValuesAt(table, keyIndex) : [];
  return applyPatch(table, values, findValues, key);
};

/** Returns the indexes, from `start` to before `end`, of the table's own keys that begin with `prefix`. */
export const findKeyRange = (table, prefix) => {
  const start = findKeyIndex(table, prefix);
  const end = table.keys[start]?.startsWith(prefix)
    ? findKeyIndex(table, prefix + MAX_CODE_UNIT)
    : start;
  return { start, end };
};

export const findValuesByPrefix = (table, prefix) => {
  const { start, end } = findKeyRange(table, prefix);
  const values = table.values.slice(table.offsets[start], table.offsets[end]);
  return applyPatch(table, values, findValuesByPrefix, prefix);
};

/** Returns the `count` smallest distinct `numbers` in ascending order, without a full sort. */
export const selectSmallest = (numbers, count) => {
  const smallest = [];
  let threshold = Infinity;
  for (let index = 0; index < numbers.length; index += 1) {
    const number = numbers[index];
    if (number >= threshold || smallest.includes(number)) continue;
    // The new number takes the last slot and moves left, dropping the largest of a full list.
    let slot = Math.min(smallest.length, count - 1);
    for (; slot > 0 && smallest[slot - 1] > number; slot -= 1) smallest[slot] = smallest[slot - 1];
    smallest[slot] = number;
    if (smallest.length === count) threshold = smallest[count - 1];
  }
  return smallest;
};

/** Returns the `count` smallest values of the keys that begin with `prefix`. */
export const findSmallestByPrefix = (table, shortlists, prefix, count) => {
  const shortlist = count <= SHORTLIST_LENGTH ? findValues(shortlists, prefix) : [];
  if (shortlist.length === 0) return selectSmallest(findValuesByPrefix(table, prefix), count);
  return table.patch
    ? selectSmallest(applyPatch(table, shortlist, findValuesByPrefix, prefix), count)
    : shortlist.slice(0, count);
};

/** Builds the table of answers to the short prefixes, which begin too many keys to rank each time. */
export const buildShortlists = async (table, yieldToEventLoop) => {
  const prefixes = new Set();
  await forEachInBatches(
    table.keys,
    yieldToEventLoop,
    (key) => {
      for (let length = 1; length <= MAX_SHORT_PREFIX_LENGTH; length += 1)
        prefixes.add(key.slice(0, length));
    },
    CHEAP_BATCH_SIZE,
  );
  const valuesByPrefix = new Map();
  await forEachInBatches(Array.from(prefixes), yieldToEventLoop, (prefix) => {
    const values = findValuesByPrefix(table, prefix);
    if (values.length >= MIN_SHORTLISTED_VALUE_COUNT)
      valuesByPrefix.set(prefix, selectSmallest(values, SHORTLIST_LENGTH));
  });
  return buildTable(valuesByPrefix, yieldToEventLoop);
};
