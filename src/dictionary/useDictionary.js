import { useQuery } from '@tanstack/react-query';

import { CONTENT_QUERY_OPTIONS } from '../content/contentQueries';
import { useDependency } from '../dependencies/useDependency';
import { DICTIONARY_QUERY_KEY } from './createDictionary';

/** `data` is null until the dictionary is downloaded. */
export const useDictionary = ({ isEnabled = true } = {}) =>
  useQuery({
    ...CONTENT_QUERY_OPTIONS,
    queryKey: DICTIONARY_QUERY_KEY,
    queryFn: useDependency('dictionary').loadIndex,
    gcTime: Infinity,
    enabled: isEnabled,
  });
