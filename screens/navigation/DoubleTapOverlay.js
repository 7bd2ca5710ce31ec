import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DOUBLE_TAP_MS } from '../../src/ui/DoubleTapGuard';

/** Absorbs touches just after it mounts or `routeKey` changes: they are the second tap of the one that switched profile or navigated. */
const DoubleTapOverlay = ({ routeKey }) => {
  const [readyRouteKey, setReadyRouteKey] = useState();

  useEffect(() => {
    const timer = setTimeout(setReadyRouteKey, DOUBLE_TAP_MS, routeKey);
    return () => clearTimeout(timer);
  }, [routeKey]);

  // Android removes a view that draws nothing unless it is not collapsable.
  return (
    routeKey !== readyRouteKey && (
      <View testID="double-tap-overlay" collapsable={false} style={StyleSheet.absoluteFill} />
    )
  );
};

export default DoubleTapOverlay;
