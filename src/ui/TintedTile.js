import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from './AppText';
import CastFigure from './artwork/CastFigure';
import Column from './Column';
import Picture from './Picture';
import RaisedPressable from './RaisedPressable';

const FIGURE_HEIGHT = 80;
// With enlarged text this grows, and the artwork wraps below the text.
const MIN_TEXT_WIDTH = 72;

/** A half-width tile in a tint, with a `picture` or the cast member `castName`. */
const TintedTile = ({ tint, title, subtitle, picture, castName, style, ...props }) => {
  const { fontScale } = useWindowDimensions();
  return (
    <RaisedPressable
      tone={tint}
      style={[styles.tile, castName && styles.tallTile, style]}
      {...props}
    >
      <Column
        style={[
          styles.text,
          castName && styles.textBesideFigure,
          { flexBasis: MIN_TEXT_WIDTH * fontScale },
        ]}
      >
        <AppText variant="label">{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="textOnTint">
            {subtitle}
          </AppText>
        )}
      </Column>
      {castName ? (
        <CastFigure
          name={castName}
          expression="happy"
          height={FIGURE_HEIGHT}
          style={styles.figure}
        />
      ) : (
        <View style={styles.picture}>
          <Picture picture={picture} size={38} />
        </View>
      )}
    </RaisedPressable>
  );
};

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: 72,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    justifyContent: 'flex-end',
    overflow: 'hidden',
  },
  tallTile: { minHeight: 104 },
  text: { flexGrow: 1, paddingLeft: 12, paddingVertical: 10 },
  // The figure overlaps the text's column, and its arms reach its own edge.
  textBesideFigure: { paddingRight: 6 },
  picture: { justifyContent: 'center', paddingRight: 10, paddingLeft: 2 },
  figure: { alignSelf: 'flex-end', marginLeft: -8 },
});

export default TintedTile;
