import { useWindowDimensions } from 'react-native';

const MIN_FULL_HEIGHT = 640;

/** Whether a short screen or enlarged text leaves no room to spare. */
export const useIsCompact = () => {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_FULL_HEIGHT;
};
