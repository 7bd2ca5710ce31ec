import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export const sharing = {
  shareText: (message) => Share.share({ message }),
  shareView: async (viewRef) =>
    shareAsync(await captureRef(viewRef, { format: 'png' }), {
      mimeType: 'image/png',
      UTI: 'public.png',
    }),
};
