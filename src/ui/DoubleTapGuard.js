import { useEffect, useState } from 'react';
import { View } from 'react-native';

export const DOUBLE_TAP_MS = 450;

/** Ignores touches just after it mounts: they are the second tap of the one that brought it on screen. */
const DoubleTapGuard = (props) => {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    const timer = setTimeout(setIsReady, DOUBLE_TAP_MS, true);
    return () => clearTimeout(timer);
  }, []);

  return <View pointerEvents={isReady ? 'auto' : 'none'} {...props} />;
};

export default DoubleTapGuard;
