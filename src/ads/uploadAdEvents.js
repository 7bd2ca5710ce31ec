import { postAdEvents } from '../../api/ads';
import { removeAdEvents } from './adSlices';

const MAX_AD_EVENT_COUNT = 50;

export const uploadAdEvents = async ({ store, publicClient }) => {
  const events = store.getState().adEvents.pendingEvents.slice(0, MAX_AD_EVENT_COUNT);
  if (events.length === 0) return;
  await postAdEvents(publicClient, events);
  store.dispatch(removeAdEvents(events.length));
};
