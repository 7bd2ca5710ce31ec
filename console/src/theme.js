import { merge } from 'lodash-es';
import { defaultDarkTheme, defaultLightTheme } from 'react-admin';

export const BANNER_COLOR = '#2D4769';
export const MASCOT_DISC_COLOR = '#D1E3F1';

const HIGHLIGHT = { main: '#FBDC6A', contrastText: '#152039' };
const DISPLAY_FONT = { fontFamily: 'Montserrat, "Noto Sans Bengali", sans-serif', fontWeight: 700 };

const LIGHT_PALETTE = {
  primary: { main: '#2D4769', dark: '#152039', light: '#6C8EBB', contrastText: '#FFFFFF' },
  success: { main: '#1B7A48' },
  error: { main: '#B3261E' },
  background: { default: '#EEF3FA', paper: '#FFFFFF' },
  text: { primary: '#152039', secondary: '#566079', disabled: '#566079' },
  divider: '#D7DCE6',
  container: { primary: '#D1E3F1', success: '#DDF9E6', error: '#FFE3E1', study: '#FFFDEF' },
};

const DARK_PALETTE = {
  primary: { main: '#9DBBE3', dark: '#6C8EBB', light: '#D1E3F1', contrastText: '#0F182B' },
  success: { main: '#7FE3A4' },
  error: { main: '#FFB4AB' },
  background: { default: '#0F182B', paper: '#1B2A44' },
  text: { primary: '#F4F6FB', secondary: '#A9B8D0', disabled: '#A9B8D0' },
  divider: '#2F4366',
  container: { primary: '#263B5C', success: '#143A2B', error: '#4A1F22', study: '#1B2A44' },
};

const buildComponents = ({ container, divider, text }) => ({
  MuiButton: {
    defaultProps: { disableElevation: true },
    styleOverrides: { root: { textTransform: 'none', fontWeight: 700, whiteSpace: 'nowrap' } },
  },
  MuiTab: { styleOverrides: { root: { textTransform: 'none', fontWeight: 700 } } },
  MuiPaper: { styleOverrides: { root: { backgroundImage: 'none' } } },
  MuiCard: {
    defaultProps: { elevation: 0 },
    styleOverrides: { root: { border: `2px solid ${divider}`, borderRadius: 18 } },
  },
  MuiAutocomplete: { styleOverrides: { paper: { border: `2px solid ${divider}` } } },
  MuiTextField: { defaultProps: { variant: 'outlined' } },
  MuiFormControl: { defaultProps: { variant: 'outlined' } },
  MuiTableCell: {
    styleOverrides: {
      root: { borderColor: divider, overflowWrap: 'break-word', '&&': { padding: '10px 16px' } },
      head: { fontWeight: 700, color: text.secondary, whiteSpace: 'nowrap' },
    },
  },
  RaMenuItemLink: {
    styleOverrides: {
      root: {
        margin: '0 8px',
        borderRadius: 12,
        fontSize: 15,
        '&.RaMenuItemLink-active': { backgroundColor: container.primary, fontWeight: 700 },
      },
    },
  },
});

const buildTheme = (baseTheme, palette) =>
  merge({}, baseTheme, {
    palette: { ...palette, secondary: HIGHLIGHT },
    shape: { borderRadius: 12 },
    sidebar: { width: 230, closedWidth: 0 },
    typography: {
      // Noto Sans has the same Latin letters as Noto Sans Bengali, and the IPA letters too.
      fontFamily: '"Noto Sans", "Noto Sans Bengali", sans-serif',
      h1: { ...DISPLAY_FONT, fontSize: 24, lineHeight: 1.5 },
      h2: { ...DISPLAY_FONT, fontSize: 18, lineHeight: 1.55 },
      h3: { fontSize: 15, fontWeight: 700, lineHeight: 1.6 },
      h4: { ...DISPLAY_FONT, fontSize: 32 },
      h6: { ...DISPLAY_FONT, fontSize: 18 },
    },
    components: buildComponents(palette),
  });

export const lightTheme = buildTheme(defaultLightTheme, LIGHT_PALETTE);
export const darkTheme = buildTheme(defaultDarkTheme, DARK_PALETTE);
