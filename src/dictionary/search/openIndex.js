import { isAdultEntry } from './adultWords';
import { forEachInBatches } from './batches';
import { buildTables } from './buildIndexParts';
import { listExpansions } from './contractions';
import { findPosition, hasCurrentEntry } from './entryTable';
import { parsePart } from './indexParts';
import { matchInContext } from './matchInContext';
import { matchPhrasesWith } from './matchPhrasesWith';
import { matchQuery, trimPunctuation } from './matchQuery';
import { matchWrittenWord } from './matchSpelling';
import { normalizeApostrophes } from './normalizeText';
import { patchTables } from './patchTables';
import { sortValues } from './rankedValue';

const DEFAULT_LIMIT = 30;
const PART_BATCH_SIZE = 5;
const BAND_SIZE = 200;

const removeRepeats = (matches) => {
  const positions = new Set();
  return matches.filter(({ position }) => !positions.has(position) && positions.add(position));
};

// Keys ignore capitals and punctuation, so this puts "May" before "may" for the text "May".
const moveHeadwordFirst = (entries, text) =>
  entries
    .filter(({ headword }) => headword === text)
    .concat(entries.filter(({ headword }) => headword !== text));

const describeContraction = (text) => {
  const expansions = listExpansions(text);
  // "can't" has the parts "can" and "not", which are written as one word.
  const spellings = expansions.map((expansion) => expansion.replace('can not', 'cannot'));
  return expansions.length > 0 ? { text, expansions: spellings } : null;
};

const createIndex = (tables, baseTables = tables) => {
  const { id: ids, headword, pos, cefr, meaningBn, chunkId, positionsById } = tables.entries;

  /** Returns the entry at `position`, from 0, the most common word, to `entryCount - 1`. */
  const getEntry = (position) => ({
    id: ids[position],
    headword: headword[position],
    pos: pos[position],
    cefr: cefr[position],
    meaningBn: meaningBn[position],
    chunkId: chunkId[position],
  });

  const getMatchedEntry = ({ position, matchType, assumedBangla = null }) => {
    const entry = getEntry(position);
    entry.matchType = matchType;
    entry.assumedBangla = assumedBangla;
    return entry;
  };

  const findById = (id) => {
    const position = findPosition(tables.entries, id);
    return position === undefined ? null : getEntry(position);
  };

  const findPhrases = (word) =>
    matchPhrasesWith(tables, word)
      .map(getEntry)
      .filter((entry) => !isAdultEntry(entry));

  const listIds = (chunkIds) =>
    positionsById
      .filter((position) => chunkIds.has(chunkId[position]))
      .map((position) => ids[position]);

  const findByHeadword = (text) => {
    const word = trimPunctuation(normalizeApostrophes(text));
    const matches = matchWrittenWord(tables, word).filter(
      ({ matchType }) => matchType !== 'contractionPart',
    );
    return moveHeadwordFirst(
      removeRepeats(matches).map(({ position }) => getEntry(position)),
      text.trim(),
    );
  };

  const findInContext = ({ text, before = '', after = '' }) => {
    const word = normalizeApostrophes(text);
    const matches = matchInContext(tables, {
      text: word,
      before: normalizeApostrophes(before),
      after: normalizeApostrophes(after),
    });
    return {
      entries: removeRepeats(matches).map(getMatchedEntry),
      contraction: describeContraction(word),
    };
  };

  const search = (typedQuery, { limit = DEFAULT_LIMIT } = {}) => {
    const query = normalizeApostrophes(typedQuery).trim();
    const matches = removeRepeats(matchQuery(tables, query, limit)).slice(0, limit);
    const entries = moveHeadwordFirst(matches.map(getMatchedEntry), query);
    const matchType = entries[0]?.matchType ?? 'none';
    const assumedBangla = entries[0]?.assumedBangla ?? null;
    const isHeadwordAssumed = ['inflected', 'misspelt'].includes(matchType) && !assumedBangla;
    return {
      entries,
      hasExactMatch: matches.some(({ isExact }) => isExact),
      matchType,
      assumedBangla,
      assumedHeadword: isHeadwordAssumed ? entries[0].headword : null,
      contraction: describeContraction(
        matches[0]?.isContraction ? entries[0].headword : trimPunctuation(query),
      ),
    };
  };

  return {
    entryCount: ids.length,
    getEntry,
    findById,
    findByHeadword,
    findInContext,
    findPhrases,
    search,
    listIds,
    hasCurrentEntry: (word) => hasCurrentEntry(tables.entries, word),
    applyPatch: async (wordsById, { yieldToEventLoop = () => {} } = {}) =>
      createIndex(await patchTables(baseTables, wordsById, yieldToEventLoop), baseTables),
  };
};

/** Builds an index of a few `words` in memory. Their positions do not show how common they are, but their bands do. */
export const buildSmallIndex = async (words) => {
  const tables = await buildTables(words, { yieldToEventLoop: () => {} });
  const estimatedRanks = sortValues(words.map(({ frequencyBand }) => frequencyBand * BAND_SIZE));
  return createIndex({ ...tables, estimatedRanks });
};

/** Opens the strings that `buildIndexParts` returned. Throws if one is corrupt or outdated. */
export const openIndex = (parts) => {
  const tables = {};
  parts.forEach((part) => parsePart(tables, part));
  return createIndex(tables);
};

/** Does what `openIndex` does, and awaits `yieldToEventLoop` between batches of parts. */
export const openIndexInBatches = async (parts, { yieldToEventLoop }) => {
  const tables = {};
  await forEachInBatches(
    parts,
    yieldToEventLoop,
    (part) => parsePart(tables, part),
    PART_BATCH_SIZE,
  );
  return createIndex(tables);
};
