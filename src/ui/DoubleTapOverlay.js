import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DOUBLE_TAP_MS } from './DoubleTapGuard';

/** Absorbs touches just after it mounts or `resetKey` changes: they are the second tap of the one that changed the screen. */
const DoubleTapOverlay = ({ resetKey }) => {
  const [readyKey, setReadyKey] = useState();

  useEffect(() => {
    const timer = setTimeout(setReadyKey, DOUBLE_TAP_MS, resetKey);
    return () => clearTimeout(timer);
  }, [resetKey]);

  // Android removes a view that draws nothing unless it is not collapsable.
  return (
    resetKey !== readyKey && (
      <View testID="double-tap-overlay" collapsable={false} style={StyleSheet.absoluteFill} />
    )
  );
};

export default DoubleTapOverlay;
