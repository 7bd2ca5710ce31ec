import { createSlice } from '@reduxjs/toolkit';

const dailyWordsSlice = createSlice({
  name: 'dailyWords',
  initialState: [],
  reducers: { setDailyWords: (_, { payload }) => payload },
});

export const selectDailyWord = (state) =>
  state.dailyWords.find(({ date }) => date === state.environment.today)?.word;

export const { setDailyWords } = dailyWordsSlice.actions;
export default dailyWordsSlice.reducer;
