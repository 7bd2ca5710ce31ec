// Batch sizes keep each step far below 50 ms on Hermes, so that the interface keeps responding.
const BATCH_SIZE = 200;
export const CHEAP_BATCH_SIZE = 4000;
const SORTED_RUN_LENGTH = 2000;
const MERGE_BATCH_SIZE = 15000;

export const compareValues = (first, second) => Number(first > second) - Number(first < second);

export const forEachInBatches = async (
  items,
  yieldToEventLoop,
  visitItem,
  batchSize = BATCH_SIZE,
) => {
  for (let index = 0; index < items.length; index += 1) {
    if (index % batchSize === 0) await yieldToEventLoop();
    visitItem(items[index], index);
  }
};

/** Returns a sorted copy of `items`, by a stable merge sort that yields between batches. */
export const sortInBatches = async (items, yieldToEventLoop, compare = compareValues) => {
  if (items.length <= SORTED_RUN_LENGTH) {
    await yieldToEventLoop();
    return items.slice().sort(compare);
  }
  const middle = items.length >> 1;
  const left = await sortInBatches(items.slice(0, middle), yieldToEventLoop, compare);
  const right = await sortInBatches(items.slice(middle), yieldToEventLoop, compare);
  const merged = [];
  let leftIndex = 0;
  let rightIndex = 0;
  while (leftIndex < left.length && rightIndex < right.length) {
    if (merged.length % MERGE_BATCH_SIZE === 0) await yieldToEventLoop();
    const isLeftNext = compare(left[leftIndex], right[rightIndex]) <= 0;
    merged.push(isLeftNext ? left[leftIndex++] : right[rightIndex++]);
  }
  return merged.concat(left.slice(leftIndex), right.slice(rightIndex));
};
