import { advanceClock } from '../environment/environmentSlice';
import { wipeOwner } from './accountThunks';
import { renewSession } from './renewSession';
import {
  listExpiredAccountIds,
  removeExpiredAccounts,
  signedOutAccountsSlice,
} from './signedOutAccounts';
import translations from './translations.json';

export const accountFeature = {
  slices: [signedOutAccountsSlice],
  translations,
  listeners: [
    {
      predicate: (action, state, previousState) =>
        state.owner.isAccountDeleted && !previousState.owner.isAccountDeleted,
      effect: (action, { dispatch }) => dispatch(wipeOwner()),
    },
    {
      predicate: (action, state) =>
        advanceClock.match(action) && listExpiredAccountIds(state).length > 0,
      effect: (action, { dispatch }) => dispatch(removeExpiredAccounts()),
    },
  ],
  syncOptional: renewSession,
};
