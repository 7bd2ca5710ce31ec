import { defineSlice } from '../storage/defineSlice';
import { enqueueReport } from '../reports/reportsSlice';

const MAX_HIDDEN_NAME_COUNT = 100;

/** A name that the learner has reported is hidden from that learner, whatever the editors decide. */
export const leagueSlice = defineSlice({
  name: 'league',
  scope: 'learner',
  initialState: { hiddenNames: [] },
  mergeGuest: (account) => account,
  extraReducers: (builder) =>
    builder.addCase(enqueueReport, (state, { payload: { targetType, targetId } }) => {
      if (targetType === 'display_name')
        state.hiddenNames = [...state.hiddenNames, targetId].slice(-MAX_HIDDEN_NAME_COUNT);
    }),
});

export const selectHiddenNames = (state) => state.league.hiddenNames;
