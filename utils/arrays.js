export const shuffleArray = (items, random = Math.random) =>
  items
    .map((item) => ({ item, sortKey: random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);

export const sampleArray = (items, count) => shuffleArray(items).slice(0, count);

export const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

export const splitIntoGroups = (items, groupSize) =>
  Array.from({ length: Math.ceil(items.length / groupSize) }, (_, index) =>
    items.slice(index * groupSize, (index + 1) * groupSize),
  );
