import { parseTables } from './indexParts';
import { matchBangla } from './matchBangla';
import { matchLatin, matchSpelling } from './matchLatin';
import { hasBanglaScript, normalizeBangla, normalizeEnglish } from './normalizeText';
import { findLowerBound } from './sortedTable';

const DEFAULT_LIMIT = 30;
const MAX_QUERY_LENGTH = 80;

const listMatches = (tables, query, limit) => {
  if (query.length > MAX_QUERY_LENGTH) return [];
  const isBangla = hasBanglaScript(query);
  const key = isBangla ? normalizeBangla(query) : normalizeEnglish(query);
  if (key === '') return [];
  return isBangla ? matchBangla(tables, key, limit) : matchLatin(tables, key, limit);
};

const removeRepeats = (matches) => {
  const positions = new Set();
  return matches.filter(({ position }) => !positions.has(position) && positions.add(position));
};

// Keys ignore capitals and punctuation, so this puts "May" before "may" for the text "May".
const moveHeadwordFirst = (entries, text) => [
  ...entries.filter(({ headword }) => headword === text),
  ...entries.filter(({ headword }) => headword !== text),
];

/** Opens the strings that `buildIndexParts` returned. Throws if one is corrupt or outdated. */
export const openIndex = (parts) => {
  const tables = parseTables(parts);
  const { records, positionsById } = tables.entries;

  /** Returns the entry at `position`, from 0, the most common word, to `entryCount - 1`. */
  const getEntry = (position) => {
    const [id, headword, pos, cefr, meaningBn, chunkId] = JSON.parse(records[position]);
    return { id, headword, pos, cefr, meaningBn, chunkId };
  };

  const findById = (id) => {
    const getEntryAt = (idIndex) => getEntry(positionsById[idIndex]);
    const idIndex = findLowerBound(records.length, (index) => getEntryAt(index).id < id);
    return idIndex < records.length && getEntryAt(idIndex).id === id ? getEntryAt(idIndex) : null;
  };

  const findByHeadword = (text) => {
    const key = normalizeEnglish(text);
    const findEntries = (spelling) =>
      removeRepeats(matchSpelling(tables, spelling)).map(({ position }) => getEntry(position));
    const entries = findEntries(key);
    const isPossessive = entries.length === 0 && /['’]s\W*$/i.test(text);
    return isPossessive ? findEntries(key.slice(0, -1)) : moveHeadwordFirst(entries, text.trim());
  };

  const search = (query, { limit = DEFAULT_LIMIT } = {}) => {
    const matches = removeRepeats(listMatches(tables, query, limit)).slice(0, limit);
    const entries = moveHeadwordFirst(
      matches.map(({ position, matchType, assumedBangla = null }) =>
        Object.assign(getEntry(position), { matchType, assumedBangla }),
      ),
      query.trim(),
    );
    const matchType = entries[0]?.matchType ?? 'none';
    const isHeadwordAssumed =
      ['inflected', 'misspelt'].includes(matchType) && !hasBanglaScript(query);
    return {
      entries,
      hasExactMatch: matches[0]?.isExact === true,
      matchType,
      assumedBangla: entries[0]?.assumedBangla ?? null,
      assumedHeadword: isHeadwordAssumed ? entries[0].headword : null,
    };
  };

  return { entryCount: records.length, getEntry, findById, findByHeadword, search };
};
