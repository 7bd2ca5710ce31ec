import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { buildMascotSvg } from './mascotSvg';
import { useTheme } from './theme';

/** `pose` is `idle`, `wave`, `cheer` or `sad`. On a dark background the mascot always has its disc. */
const Mascot = ({ pose = 'idle', size, hasDisc }) => {
  const { colors, isDark } = useTheme();
  const isOnDisc = hasDisc ?? isDark;
  const artworkSize = isOnDisc ? size * 0.8 : size;
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { width: size, height: size },
        isOnDisc && { backgroundColor: colors.mascotDisc },
      ]}
    >
      <SvgXml xml={buildMascotSvg(pose)} width={artworkSize} height={artworkSize} />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', borderRadius: 999 },
});

export default memo(Mascot);
