import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { ThemeContext } from './theme';

/** `themeSetting` is `light`, `dark` or `system`. */
const ThemeProvider = ({ themeSetting, children }) => {
  const systemScheme = useColorScheme();
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  const isDark = (themeSetting === 'system' ? systemScheme : themeSetting) === 'dark';

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription?.remove();
  }, []);

  const theme = useMemo(
    () => ({ colors: isDark ? DARK_COLORS : LIGHT_COLORS, isDark, isMotionReduced }),
    [isDark, isMotionReduced],
  );

  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
};

export default ThemeProvider;
