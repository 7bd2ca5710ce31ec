import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { parse, SvgAst } from 'react-native-svg';

/**
 * A decorative SVG that fills `style`. `svgProps` are those of react-native-svg's `Svg`; its
 * `color` sets the parts that are filled with `currentColor`.
 */
const Artwork = ({ svg, style, ...svgProps }) => {
  const ast = useMemo(() => parse(svg), [svg]);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <SvgAst ast={ast} override={{ width: '100%', height: '100%', ...svgProps }} />
    </View>
  );
};

const styles = StyleSheet.create({ frame: { pointerEvents: 'none' } });

export default memo(Artwork);
