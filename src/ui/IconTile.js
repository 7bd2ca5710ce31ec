import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import { useTheme } from './theme';

const IconTile = ({ icon, color, iconColor = 'onFeature', size = 42, isRound }) => (
  <View
    style={[
      styles.tile,
      {
        width: size,
        height: size,
        borderRadius: isRound ? size : size * 0.32,
        backgroundColor: useTheme().colors[color],
      },
    ]}
  >
    <Icon name={icon} size={size * 0.54} color={iconColor} />
  </View>
);

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });

export default IconTile;
