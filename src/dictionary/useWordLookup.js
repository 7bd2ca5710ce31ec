import { useQuery } from '@tanstack/react-query';

import { lookUpWords } from '../../api/words';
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

const fetchEntries = async (publicClient, text, includesPhrases) => {
  const results = await Promise.all(
    listSpellings(text).map((spelling, index) =>
      lookUpWords(publicClient, spelling, { includesPhrases: includesPhrases && index === 0 }),
    ),
  );
  const words = [...new Map(results.flat().map((word) => [word.id, word])).values()];
  return { words, index: await buildSmallIndex(words) };
};

/**
 * Fetches the entries of one word, for a phone without the dictionary. `data` is {words, index}.
 * The words around it are never sent: `includesPhrases` fetches every phrase that a verb begins.
 */
export const useWordLookup = (text, { isEnabled, includesPhrases = false }) => {
  const publicClient = useDependency('publicClient');
  return useQuery({
    ...CONTENT_QUERY_OPTIONS,
    queryKey: ['wordLookup', text.toLowerCase(), includesPhrases],
    queryFn: () => fetchEntries(publicClient, text, includesPhrases),
    staleTime: HOUR_MS,
    enabled: isEnabled,
  });
};
