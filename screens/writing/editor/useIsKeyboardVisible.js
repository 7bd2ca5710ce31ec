import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

const subscribe = (listener) => {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map((name) =>
    Keyboard.addListener(name, listener),
  );
  return () => subscriptions.forEach((subscription) => subscription.remove());
};

export const useIsKeyboardVisible = () =>
  useSyncExternalStore(subscribe, () => Keyboard.isVisible());
