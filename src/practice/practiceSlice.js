import { defineSlice } from '../storage/defineSlice';

const MAX_EXAM_RESULT_COUNT = 10;
const MAX_MISSED_WORD_COUNT = 200;

const mergeStatistics = (accountStatistics, guestStatistics) => {
  const merged = { ...accountStatistics };
  for (const [sourceId, { count, percentSum }] of Object.entries(guestStatistics)) {
    merged[sourceId] = {
      count: count + (merged[sourceId]?.count ?? 0),
      percentSum: percentSum + (merged[sourceId]?.percentSum ?? 0),
    };
  }
  return merged;
};

/** Practice that earns no XP. `statistics` maps a quiz's sourceId to {count, percentSum}. */
export const practiceSlice = defineSlice({
  name: 'practice',
  scope: 'learner',
  initialState: { statistics: {}, examResults: [], missedWordIds: [] },
  mergeGuest: (account, guest) => ({
    statistics: mergeStatistics(account.statistics, guest.statistics),
    examResults: [...guest.examResults, ...account.examResults],
    missedWordIds: [...new Set([...account.missedWordIds, ...guest.missedWordIds])],
  }),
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
