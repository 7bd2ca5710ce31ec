import { createContext, useContext } from 'react';

import { LIGHT_COLORS } from './colors';

export const SCREEN_MARGIN = 16;
export const MIN_TOUCH_SIZE = 48;
export const REDUCED_MOTION_FADE_MS = 150;

export const ThemeContext = createContext({
  colors: LIGHT_COLORS,
  isDark: false,
  isMotionReduced: false,
});

export const useTheme = () => useContext(ThemeContext);
