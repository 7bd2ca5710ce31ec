import { StyleSheet, View } from 'react-native';

import Picture from './Picture';
import { useTheme } from './theme';

/** A picture on a pastel square. The square is light in both themes, so dark pictures stay visible. */
const PictureTile = ({ picture, tint = 'blue', size = 44, isRound }) => (
  <View
    style={[
      styles.tile,
      {
        width: size,
        height: size,
        borderRadius: isRound ? size : size * 0.28,
        backgroundColor: useTheme().colors[`${tint}Pastel`],
      },
    ]}
  >
    <Picture picture={picture} size={Math.round(size * 0.7)} />
  </View>
);

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });

export default PictureTile;
