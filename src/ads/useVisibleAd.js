import { useSyncExternalStore } from 'react';

import { useRuntime } from '../runtime/RuntimeContext';

/** Returns the {campaign, format, onClose} on screen, or null. */
export const useVisibleAd = () => {
  const { visibleAd } = useRuntime();
  return useSyncExternalStore(visibleAd.subscribe, visibleAd.getValue);
};
