import { selectIsSubscriber } from '../subscription/subscriptionSlice';
import { chatSlice, setQuota } from './chatSlice';
import translations from './translations.json';

export const teacherFeature = {
  translations,
  slices: [chatSlice],
  listeners: [
    {
      // The daily limit depends on the subscription.
      predicate: (action, state, previousState) =>
        selectIsSubscriber(state) !== selectIsSubscriber(previousState),
      effect: (action, { dispatch }) => void dispatch(setQuota(null)),
    },
  ],
};
