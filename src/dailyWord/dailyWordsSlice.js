import { defineSlice } from '../storage/defineSlice';

export const dailyWordsSlice = defineSlice({
  name: 'dailyWords',
  scope: 'device',
  initialState: { days: [] },
  reducers: { setDailyWords: (state, { payload: days }) => ({ days }) },
});

export const selectDailyWord = (state, date = state.environment.today) =>
  state.dailyWords.days.find((day) => day.date === date)?.word;

/** A Word of the Day is stored whole, so it is there before the dictionary is downloaded. */
export const selectDailyWordById = (state, wordId) =>
  state.dailyWords.days.find(({ word }) => word.id === wordId)?.word;

export const { setDailyWords } = dailyWordsSlice.actions;
