import { defineSlice } from '../storage/defineSlice';

export const MAX_DAY_COUNT = 31;

export const dailyWordsSlice = defineSlice({
  name: 'dailyWords',
  scope: 'device',
  initialState: { days: [] },
  reducers: {
    // The server lists 30 days, so the latest 31 hold them and yesterday, whatever the phone's clock
    // says. A bookmarked word stays, because Bookmarks shows it without the dictionary.
    addDailyWords: (state, { payload: { days, bookmarkedIds } }) => {
      const daysByDate = new Map([...state.days, ...days].map((day) => [day.date, day]));
      state.days = [...daysByDate.keys()]
        .sort()
        .map((date) => daysByDate.get(date))
        .filter(
          ({ word }, index, { length }) =>
            index >= length - MAX_DAY_COUNT || bookmarkedIds.includes(word.id),
        );
    },
  },
});

export const selectDailyWordDays = (state) => state.dailyWords.days;

export const selectDailyWord = (state, date = state.environment.today) =>
  state.dailyWords.days.find((day) => day.date === date)?.word;

/** A Word of the Day is stored whole, so it is there before the dictionary is downloaded. */
export const selectDailyWordById = (state, wordId) =>
  state.dailyWords.days.find(({ word }) => word.id === wordId)?.word;

export const { addDailyWords } = dailyWordsSlice.actions;
