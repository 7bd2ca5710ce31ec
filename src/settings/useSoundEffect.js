import { useCallback } from 'react';
import { useStore } from 'react-redux';

import { useDependency } from '../dependencies/useDependency';

/** Returns `playEffect(name)`, which gives a haptic and, if sound is on, a sound. */
export const useSoundEffect = () => {
  const store = useStore();
  const audio = useDependency('audio');
  const haptics = useDependency('haptics');
  return useCallback(
    (name) => {
      haptics.notifyResult(name !== 'wrong');
      if (store.getState().settings.isSoundOn) audio.playEffect(name);
    },
    [store, audio, haptics],
  );
};
