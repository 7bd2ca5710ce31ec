import { useQuery } from '@tanstack/react-query';

import { lookUpPhrases, lookUpWords } from '../../api/words';
import { HOUR_MS } from '../../utils/dhakaTime';
import { CONTENT_QUERY_OPTIONS } from '../content/contentQueries';
import { useDependency } from '../dependencies/useDependency';
import { buildSmallIndex } from './search';
import { listExpansions } from './search/contractions';
import { normalizeApostrophes, normalizeEnglish } from './search/normalizeText';

const MAX_SPELLING_COUNT = 6;

/** Returns the spellings whose entries can explain `text`: itself, its owner or host, and its parts. */
const listSpellings = (text) => {
  const word = normalizeApostrophes(text).toLowerCase();
  const stem = word.replace(/'s$/, '');
  const expansionWords = listExpansions(word).flatMap((expansion) =>
    expansion.toLowerCase().split(' '),
  );
  // Without accents, dots and hyphens. Without its apostrophe, "he'll" would be another word.
  const plainStem = !stem.includes("'") && normalizeEnglish(stem).replaceAll(' ', '');
  const spellings = [word, stem, ...expansionWords, plainStem, ...stem.split('-')];
  return [...new Set(spellings)].filter(Boolean).slice(0, MAX_SPELLING_COUNT);
};

const removeRepeats = (entries) => [...new Map(entries.map((entry) => [entry.id, entry])).values()];

const fetchEntries = async (publicClient, text) => {
  const spellings = listSpellings(text);
  const [phrases, ...wordLists] = await Promise.all([
    lookUpPhrases(publicClient, spellings[0]),
    ...spellings.map((spelling) => lookUpWords(publicClient, spelling)),
  ]);
  const words = removeRepeats(wordLists.flat());
  // A whole entry comes later, so it replaces its own summary.
  return { words, index: await buildSmallIndex(removeRepeats([...phrases, ...words])) };
};

/**
 * Fetches the entries of one word, for a phone without the dictionary. `data` is {words, index}.
 * The index also has the phrases that contain the word, so the words around it are never sent.
 */
export const useWordLookup = (text, { isEnabled }) => {
  const publicClient = useDependency('publicClient');
  return useQuery({
    ...CONTENT_QUERY_OPTIONS,
    queryKey: ['wordLookup', text.toLowerCase()],
    queryFn: () => fetchEntries(publicClient, text),
    staleTime: HOUR_MS,
    enabled: isEnabled,
  });
};
