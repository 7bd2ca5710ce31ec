import { selectNowMs } from '../environment/environmentSlice';
import { endBenefits, selectIsSubscriber, subscriptionSlice } from './subscriptionSlice';
import translations from './translations.json';

export const subscriptionFeature = {
  translations,
  slices: [subscriptionSlice],
  listeners: [
    {
      predicate: (action, state) =>
        state.subscription.isHeartResetPending && !selectIsSubscriber(state),
      effect: (action, { dispatch, getState }) =>
        void dispatch(endBenefits(selectNowMs(getState()))),
    },
  ],
};
