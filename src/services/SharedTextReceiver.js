import { useShareIntent } from 'expo-share-intent';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** Calls `onText` with what another app shares on Android. A shared file has no text, and gives ''. */
const SharedTextReceiver = ({ onText }) => {
  const { hasShareIntent, shareIntent, resetShareIntent } = useShareIntent({
    disabled: Platform.OS !== 'android',
  });

  const handleShare = useEffectEvent(() => {
    onText(shareIntent.text ?? '');
    resetShareIntent();
  });
  useEffect(() => {
    if (hasShareIntent) handleShare();
  }, [hasShareIntent]);

  return null;
};

export default SharedTextReceiver;
