import { defineSlice } from '../storage/defineSlice';

const EXCLUDED_VISIT_COUNT = 3;
const MAX_RECENT_SEARCH_COUNT = 8;

export const dictionarySlice = defineSlice({
  name: 'dictionary',
  scope: 'learner',
  initialState: { recentVisits: [], recentSearches: [] },
  mergeGuest: (account, guest) => guest,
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
  },
});

export const { recordVisit, recordSearch, clearRecentSearches } = dictionarySlice.actions;
