import { compareValues, forEachInBatches, sortInBatches } from './batches';

// Each column has one cell per entry. `positionsById` lists the current entries in the order of their ids.

const CELL_READERS = Object.entries({
  id: (word) => word.id,
  headword: (word) => word.headword,
  pos: (word) => word.pos,
  cefr: (word) => word.cefr,
  meaningBn: (word) => word.meaningBn,
  chunkId: (word) => word.chunkId,
  otherSpellings: (word) => `${word.americanSpelling ?? ''};${word.inflectedForms.join()}`,
});
const PATCH_BATCH_SIZE = 20;

export const buildEntryTable = async (words, yieldToEventLoop) => {
  const table = {};
  for (const [columnName, readCell] of CELL_READERS) {
    await yieldToEventLoop();
    table[columnName] = words.map(readCell);
  }
  table.positionsById = await sortInBatches(
    Array.from(words.keys()),
    yieldToEventLoop,
    (first, second) => compareValues(table.id[first], table.id[second]),
  );
  return table;
};

const findIdIndex = ({ id: ids, positionsById }, id) => {
  let low = 0;
  let high = positionsById.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (ids[positionsById[middle]] < id) low = middle + 1;
    else high = middle;
  }
  return low;
};

export const findPosition = (entries, id) => {
  const position = entries.positionsById[findIdIndex(entries, id)];
  return entries.id[position] === id ? position : undefined;
};

/** Whether the table has `word` as it is now, in every field that search reads. */
export const hasCurrentEntry = (entries, word) => {
  const position = findPosition(entries, word.id);
  return CELL_READERS.every(
    ([columnName, readCell]) => entries[columnName][position] === readCell(word),
  );
};

/**
 * Returns a copy of `baseEntries` with `wordsById`, in which null removes an entry. An edited word
 * keeps its position, and a new one ranks last.
 */
export const patchEntryTable = async (baseEntries, wordsById, yieldToEventLoop) => {
  const entries = {};
  Object.keys(baseEntries).forEach((name) => (entries[name] = baseEntries[name].slice()));
  const writeEntry = (position, word) =>
    CELL_READERS.forEach(([name, readCell]) => (entries[name][position] = readCell(word)));

  const applyChange = ([id, word]) => {
    const position = findPosition(entries, id);
    const idIndex = findIdIndex(entries, id);
    if (word && position === undefined) entries.positionsById.splice(idIndex, 0, entries.id.length);
    if (word) writeEntry(position ?? entries.id.length, word);
    else if (position !== undefined) entries.positionsById.splice(idIndex, 1);
  };
  await forEachInBatches(
    Object.entries(wordsById),
    yieldToEventLoop,
    applyChange,
    PATCH_BATCH_SIZE,
  );
  return entries;
};
