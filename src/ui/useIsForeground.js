import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const subscribe = (listener) => {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
};

const getIsForeground = () => !['background', 'inactive'].includes(AppState.currentState);

export const useIsForeground = () => useSyncExternalStore(subscribe, getIsForeground);
