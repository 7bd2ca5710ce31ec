import { StyleSheet, View } from 'react-native';

import { useTheme } from './theme';

/** `color` is the background's theme token: `card` for study material, `banner` for a headline. */
const Card = ({ color = 'surface', style, ...props }) => {
  const { colors } = useTheme();
  const hasBorder = color === 'surface' || color === 'card';
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors[color], borderColor: hasBorder ? colors.border : colors[color] },
        style,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: 18, borderWidth: 2, padding: 14, gap: 8 },
});

export default Card;
