import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import artwork from '../../assets/artwork.json';
import AnimatedMascot from './artwork/AnimatedMascot';
import Artwork from './artwork/Artwork';
import { useTheme } from './theme';

const MIN_ANIMATED_SIZE = 56;
const DISC_ARTWORK_SCALE = 0.8;

const buildStillSvg = ({ viewBox, layers }) => {
  const visibleLayers = layers.filter(({ part }) => part !== 'eyelids');
  return `<svg viewBox="${viewBox}">${visibleLayers.map(({ markup }) => markup).join('')}</svg>`;
};

/**
 * `pose` is a file in assets/artwork/mascot. The plain poses (`idle`, `wave`, `cheer`, `sad`) are
 * square and sit on a disc in the dark theme. The others have a background, and are `size` high
 * and a quarter wider.
 */
const Mascot = ({ pose = 'idle', size, hasDisc }) => {
  const { colors, isDark, isMotionReduced } = useTheme();
  const drawing = artwork.mascot[pose];
  const isOnDisc = !drawing.hasBackground && (hasDisc ?? isDark);
  const frameWidth = drawing.hasBackground ? size * drawing.aspectRatio : size;
  const width = isOnDisc ? frameWidth * DISC_ARTWORK_SCALE : frameWidth;
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { width: frameWidth, height: size },
        isOnDisc && { backgroundColor: colors.mascotDisc },
      ]}
    >
      <View style={{ width, height: width / drawing.aspectRatio }}>
        {isMotionReduced || size < MIN_ANIMATED_SIZE ? (
          <Artwork svg={buildStillSvg(drawing)} style={StyleSheet.absoluteFill} />
        ) : (
          <AnimatedMascot key={pose} viewBox={drawing.viewBox} layers={drawing.layers} />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', borderRadius: 999 },
});

export default memo(Mascot);
