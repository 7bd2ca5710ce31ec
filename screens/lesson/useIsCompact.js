import { useWindowDimensions } from 'react-native';

const MIN_FULL_HEIGHT = 660;

/** Whether a short screen leaves an exercise no room to spare. */
export const useIsCompact = () => {
  const { height } = useWindowDimensions();
  return height < MIN_FULL_HEIGHT;
};
