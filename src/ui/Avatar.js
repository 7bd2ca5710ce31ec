import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import { useTheme } from './theme';

const FILL_COLORS = ['dictionary', 'writing', 'mistakes', 'teacher', 'banner'];

const Avatar = ({ name, size = 36, fill, color = 'onFeature' }) => {
  const [initial] = name;
  const backgroundColor =
    useTheme().colors[fill ?? FILL_COLORS[(initial?.codePointAt(0) ?? 0) % FILL_COLORS.length]];
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      {initial ? (
        <AppText
          variant="label"
          color={color}
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.7 }}
        >
          {initial.toUpperCase()}
        </AppText>
      ) : (
        <Icon name="person" size={size / 2} color={color} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: 999 },
});

export default Avatar;
