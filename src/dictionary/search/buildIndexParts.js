import { VERB_LEMMAS } from './banglaVerbs';
import { compareValues, sortInBatches } from './batches';
import { buildKeyTables } from './buildKeyTables';
import { buildEntryTable } from './entryTable';
import { serialiseTable } from './indexParts';
import { buildShortlists } from './sortedTable';

const ROMANISED_VERB_COUNT = 80;

const compareCommonness = (first, second) =>
  first.frequencyBand - second.frequencyBand ||
  compareValues(first.cefr, second.cefr) ||
  compareValues(first.headword, second.headword);

export const buildTables = async (words, { verbLemmas, yieldToEventLoop }) => {
  const sortedWords = await sortInBatches(words, yieldToEventLoop, compareCommonness);
  const positions = Array.from(sortedWords.keys());
  const keyTables = await buildKeyTables(sortedWords, { positions, verbLemmas, yieldToEventLoop });
  return {
    entries: await buildEntryTable(sortedWords, yieldToEventLoop),
    ...keyTables,
    spellingShortlists: await buildShortlists(keyTables.spellings, yieldToEventLoop),
    meaningShortlists: await buildShortlists(keyTables.meanings, yieldToEventLoop),
  };
};

/**
 * Builds the search index of `words` as strings, each under 240 KB of UTF-8, for `openIndex`.
 * It awaits `yieldToEventLoop` between batches, so that the interface keeps responding.
 */
export const buildIndexParts = async (words, { yieldToEventLoop = () => {} } = {}) => {
  const verbLemmas = VERB_LEMMAS.slice(0, ROMANISED_VERB_COUNT);
  const tables = await buildTables(words, { verbLemmas, yieldToEventLoop });
  const parts = [];
  for (const [tableName, table] of Object.entries(tables)) {
    parts.push(...(await serialiseTable(tableName, table, yieldToEventLoop)));
  }
  return parts;
};
