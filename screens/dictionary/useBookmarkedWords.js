import { useSelector } from 'react-redux';

import { selectDailyWordDays } from '../../src/dailyWord/dailyWordsSlice';
import { useDictionary } from '../../src/dictionary/useDictionary';

/** Returns the dictionary's `index` and the `words` of `ids` that are on this phone. */
export const useBookmarkedWords = (ids) => {
  const { data: index } = useDictionary({ isEnabled: ids.length > 0 });
  const days = useSelector(selectDailyWordDays);
  const findWord = (id) => index?.findById(id) ?? days.find(({ word }) => word.id === id)?.word;
  return { index, words: ids.map(findWord).filter(Boolean) };
};
