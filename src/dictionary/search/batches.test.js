import { sortInBatches } from './batches';

test('sortInBatches keeps the order of equal items across batches', async () => {
  const items = Array.from({ length: 9001 }, (_, index) => ({ index, key: (index * 7919) % 13 }));
  const compareKeys = (first, second) => first.key - second.key;

  const sorted = await sortInBatches(items, () => {}, compareKeys);

  expect(sorted).toEqual(items.slice().sort(compareKeys));
});
