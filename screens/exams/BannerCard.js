import { StyleSheet, useWindowDimensions, View } from 'react-native';

import CastFigure from '../../src/ui/artwork/CastFigure';
import Card from '../../src/ui/Card';
import { useTheme } from '../../src/ui/theme';

// The figure, and the margins and padding beside the text.
const FIGURE_SPACE = 168;

/** A navy headline with a person at its right edge, who gives way if `children` need `minTextWidth`. */
const BannerCard = ({ castName, expression = 'happy', minTextWidth = 0, children }) => {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const hasFigure = width - FIGURE_SPACE >= minTextWidth * fontScale;
  return (
    <Card color="banner" style={styles.card}>
      <View style={styles.text}>{children}</View>
      {hasFigure && (
        <View style={styles.figure}>
          <View style={[styles.disc, { backgroundColor: colors.steel }]} />
          <CastFigure name={castName} expression={expression} height={112} />
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 0, borderWidth: 0, overflow: 'hidden' },
  text: {
    flex: 1,
    minHeight: 120,
    justifyContent: 'center',
    paddingLeft: 16,
    paddingRight: 8,
    paddingVertical: 8,
  },
  figure: { width: 112, alignItems: 'center', alignSelf: 'flex-end' },
  disc: { position: 'absolute', left: -4, bottom: -34, width: 144, height: 144, borderRadius: 72 },
});

export default BannerCard;
