import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Mascot from '../../src/ui/Mascot';
import PictureTile from '../../src/ui/PictureTile';

const MIN_SIZE = 44;
const MAX_SIZE = 168;

/** A word's picture, or else the mascot, in the height that the card's text and the keyboard leave. */
const CardArtwork = ({ picture, pose }) => {
  const [height, setHeight] = useState(0);
  const size = Math.floor(height);
  return (
    <View style={styles.space} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {size >= MIN_SIZE && (
        <View style={styles.artwork}>
          {picture ? (
            <PictureTile isRound picture={picture} size={size} />
          ) : (
            <Mascot pose={pose} size={size} hasDisc />
          )}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  space: { flexGrow: 1, alignSelf: 'stretch', maxHeight: MAX_SIZE },
  artwork: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
});

export default CardArtwork;
