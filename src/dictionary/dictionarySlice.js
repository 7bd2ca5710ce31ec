import { createSlice } from '@reduxjs/toolkit';

const EXCLUDED_VISIT_COUNT = 3;
const MAX_RECENT_SEARCH_COUNT = 8;

const dictionarySlice = createSlice({
  name: 'dictionary',
  initialState: { recentVisits: [], recentSearches: [], wordRequests: [] },
  reducers: {
    recordVisit: (state, { payload: wordIds }) => {
      state.recentVisits = [wordIds, ...state.recentVisits].slice(0, EXCLUDED_VISIT_COUNT);
    },
    recordSearch: (state, { payload: query }) => {
      state.recentSearches = [...new Set([query, ...state.recentSearches])].slice(
        0,
        MAX_RECENT_SEARCH_COUNT,
      );
    },
    clearRecentSearches: (state) => {
      state.recentSearches = [];
    },
    addWordRequest: (state, { payload: request }) => {
      state.wordRequests = [request, ...state.wordRequests.filter(({ id }) => id !== request.id)];
    },
    setWordRequests: (state, { payload: requests }) => {
      state.wordRequests = requests;
    },
  },
});

export const { recordVisit, recordSearch, clearRecentSearches, addWordRequest, setWordRequests } =
  dictionarySlice.actions;
export default dictionarySlice.reducer;
