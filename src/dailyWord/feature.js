import { fetchDailyWords } from '../../api/words';
import { selectBookmarkedIds } from '../bookmarks/bookmarksSlice';
import {
  addDailyWords,
  dailyWordsSlice,
  MAX_DAY_COUNT,
  selectDailyWordDays,
} from './dailyWordsSlice';

export const dailyWordFeature = {
  slices: [dailyWordsSlice],
  refreshContent: async ({ store, publicClient }) => {
    const knownDays = selectDailyWordDays(store.getState()).slice(-MAX_DAY_COUNT);
    const days = await fetchDailyWords(publicClient, knownDays);
    store.dispatch(
      addDailyWords({ days, bookmarkedIds: selectBookmarkedIds(store.getState(), 'word') }),
    );
  },
};
