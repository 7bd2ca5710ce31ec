import { useWindowDimensions } from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.3;

/** Whether the phone enlarges text so much that artwork beside it must give up its width. */
export const useIsTextLarge = () => useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
