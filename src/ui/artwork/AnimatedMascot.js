import { Animated, StyleSheet } from 'react-native';

import { useLoop } from '../useLoop';
import Artwork from './Artwork';

const PERIOD_MS = 4000;
const FLAP_PHASES = [0, 0.05, 0.11, 0.17, 0.23, 0.3, 1];
const FLAP_DEGREES = [0, 10, -6, 10, -4, 0, 0];
const BLINK = { inputRange: [0, 0.9, 0.905, 0.935, 0.94, 1], outputRange: [0, 0, 1, 1, 0, 0] };

const buildLayerStyle = ({ part, pivot }, phase) => {
  if (!part) return null;
  if (part === 'eyelids') return { opacity: phase.interpolate(BLINK) };
  const direction = part === 'wing-left' ? 1 : -1;
  const rotate = phase.interpolate({
    inputRange: FLAP_PHASES,
    outputRange: FLAP_DEGREES.map((degrees) => `${degrees * direction}deg`),
  });
  return { transformOrigin: `${pivot[0]}% ${pivot[1]}%`, transform: [{ rotate }] };
};

/** Fills its parent. Each moving part is a view, so a frame redraws no SVG and runs no JavaScript. */
const AnimatedMascot = ({ viewBox, layers }) => {
  const phase = useLoop(PERIOD_MS);
  return layers.map((layer, index) => (
    <Animated.View key={index} style={[StyleSheet.absoluteFill, buildLayerStyle(layer, phase)]}>
      <Artwork svg={`<svg viewBox="${viewBox}">${layer.markup}</svg>`} style={styles.layer} />
    </Animated.View>
  ));
};

const styles = StyleSheet.create({ layer: { flex: 1 } });

export default AnimatedMascot;
