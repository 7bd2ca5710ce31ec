import { useSelector } from 'react-redux';

import { useChunks } from '../../src/content/contentQueries';
import { selectDailyWordById } from '../../src/dailyWord/dailyWordsSlice';
import { findLinkedEntry } from '../../src/dictionary/findLinkedEntry';
import { useDictionary } from '../../src/dictionary/useDictionary';
import { useWordLookup } from '../../src/dictionary/useWordLookup';
import { useEntryPicture } from '../../src/pictures/useEntryPicture';
import { parseHeadword } from '../../src/review/cardSources';

/**
 * Finds the entry with `wordId`, or the one that a `link` of {headword, pos} leads to: in the
 * dictionary, among the Words of the Day, or else on the server.
 */
export const useWordEntry = ({ wordId, link }) => {
  const { data: index } = useDictionary();
  const dailyWord = useSelector((state) => selectDailyWordById(state, wordId));
  const lookup = useWordLookup(link?.headword ?? parseHeadword(wordId), {
    isEnabled: index === null,
  });
  const sourceIndex = index ?? lookup.data?.index;
  const entry =
    sourceIndex && (link ? findLinkedEntry(sourceIndex, link) : sourceIndex.findById(wordId));
  const chunkQuery = useChunks(index && entry ? [entry.chunkId] : []);
  const words = index ? chunkQuery.data : lookup.data?.words;
  const word = words?.find(({ id }) => id === entry?.id) ?? dailyWord;
  // With the dictionary, the server is never told which entry is open.
  const picture = useEntryPicture(word?.id, { canFetch: index === null });
  const otherEntries = (word && sourceIndex?.findByHeadword(word.headword)) ?? [];

  return {
    index,
    word,
    picture,
    phraseIndex: sourceIndex,
    otherEntries: otherEntries.filter(
      ({ id, headword }) => id !== word.id && headword === word.headword,
    ),
    isIndexed: Boolean(index && entry),
    chunkQuery,
    lookup,
  };
};
