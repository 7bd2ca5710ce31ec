import { createSlice } from '@reduxjs/toolkit';

const MAX_EXAM_RESULT_COUNT = 10;
const MAX_MISSED_WORD_COUNT = 200;

/** Practice that earns no XP. `statistics` maps a session's sourceId to {count, percentSum}. */
const practiceSlice = createSlice({
  name: 'practice',
  initialState: { statistics: {}, examResults: [], missedWordIds: [] },
  reducers: {
    recordPracticeScore: (state, { payload: { sourceId, percent } }) => {
      const { count = 0, percentSum = 0 } = state.statistics[sourceId] ?? {};
      state.statistics[sourceId] = { count: count + 1, percentSum: percentSum + percent };
    },
    recordExamResult: (state, { payload: result }) => {
      state.examResults = [result, ...state.examResults].slice(0, MAX_EXAM_RESULT_COUNT);
    },
    recordWordAnswer: (state, { payload: { wordId, isCorrect } }) => {
      const otherIds = state.missedWordIds.filter((id) => id !== wordId);
      state.missedWordIds = isCorrect
        ? otherIds
        : [...otherIds, wordId].slice(-MAX_MISSED_WORD_COUNT);
    },
  },
});

export const { recordPracticeScore, recordExamResult, recordWordAnswer } = practiceSlice.actions;
export default practiceSlice.reducer;
