import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** While `isEnabled`, Android's Back button calls `onBack` in place of navigating. */
export const useBackButton = (onBack, isEnabled = true) => {
  useEffect(() => {
    if (!isEnabled) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack, isEnabled]);
};
