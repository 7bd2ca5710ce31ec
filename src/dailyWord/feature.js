import { fetchDailyWords } from '../../api/words';
import { dailyWordsSlice, setDailyWords } from './dailyWordsSlice';

export const dailyWordFeature = {
  slices: [dailyWordsSlice],
  refreshContent: async ({ store, publicClient }) =>
    store.dispatch(setDailyWords(await fetchDailyWords(publicClient))),
};
