import { useCallback } from 'react';

import { useRuntime } from '../runtime/RuntimeContext';

/** Returns `playEffect(name)`, which gives a haptic and, if sound is on, a sound. */
export const useSoundEffect = () => {
  const { store, services } = useRuntime();
  return useCallback(
    (name) => {
      services.haptics.notifyResult(name !== 'wrong');
      if (store.getState().settings.isSoundOn) services.audio.playEffect(name);
    },
    [store, services],
  );
};
