import { useQuery } from '@tanstack/react-query';

import { CONTENT_QUERY_OPTIONS } from '../content/contentQueries';
import { useDependency } from '../dependencies/useDependency';
import { DICTIONARY_QUERY_KEY, loadDictionaryIndex } from './loadDictionaryIndex';

/** `data` is null until the dictionary is downloaded. */
export const useDictionary = ({ isEnabled = true } = {}) => {
  const content = useDependency('content');
  const database = useDependency('database');
  const crypto = useDependency('crypto');
  const reportError = useDependency('reportError');
  return useQuery({
    ...CONTENT_QUERY_OPTIONS,
    queryKey: DICTIONARY_QUERY_KEY,
    queryFn: () => loadDictionaryIndex({ content, database, crypto, reportError }),
    gcTime: Infinity,
    enabled: isEnabled,
  });
};
