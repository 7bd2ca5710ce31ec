import { Text } from 'react-native';

import { useTheme } from './theme';
import { MAX_FONT_SCALE, TEXT_VARIANTS } from './typography';

/** `color` is a theme token. */
const AppText = ({ variant = 'body', color = 'text', isCentered, style, ...props }) => {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color], flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
};

export default AppText;
