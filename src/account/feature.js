import { wipeOwner } from './accountThunks';
import { renewSession } from './renewSession';
import translations from './translations.json';

export const accountFeature = {
  translations,
  listeners: [
    {
      predicate: (action, state, previousState) =>
        state.owner.isAccountDeleted && !previousState.owner.isAccountDeleted,
      effect: (action, { dispatch }) => dispatch(wipeOwner()),
    },
  ],
  syncOptional: renewSession,
};
