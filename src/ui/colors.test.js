import { DARK_COLORS, LIGHT_COLORS, TINTS } from './colors';

const TEXT_PAIRS = [
  ...['background', 'surface', 'card', 'primaryContainer'].flatMap((fill) =>
    ['text', 'textSecondary', 'primary'].map((color) => [color, fill]),
  ),
  ...['background', 'surface', 'card'].map((fill) => ['accent', fill]),
  ...['primary', 'success', 'error'].map((fill) => ['onPrimary', fill]),
  ...TINTS.flatMap((tint) => ['text', 'textOnTint'].map((color) => [color, `${tint}Tint`])),
  ...['text', 'textSecondary'].map((color) => [color, 'mapGround']),
  ['textSecondary', 'segmentTrack'],
  ['primary', 'segmentThumb'],
  ['onBanner', 'eveningSky'],
  ['success', 'successContainer'],
  ['error', 'errorContainer'],
  ['onBannerSecondary', 'banner'],
  ['onHighlight', 'highlight'],
];

const calculateLuminance = (hexColor) => {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const calculateContrast = (hexColors) => {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('text in the %s theme has a contrast of at least 4.5', (_, colors) => {
  expect(
    TEXT_PAIRS.filter((tokens) => calculateContrast(tokens.map((token) => colors[token])) < 4.5),
  ).toEqual([]);
});
