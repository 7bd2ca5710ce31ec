const TINT_COLORS = {
  blue: '#3F6FB0',
  teal: '#1F8A8A',
  green: '#3DBE74',
  yellow: '#F7B731',
  orange: '#C9741A',
  red: '#E5484D',
  rose: '#9F3F64',
  violet: '#5B55B5',
};

export const TINTS = Object.keys(TINT_COLORS);

/** Returns a tint that differs from those of the neighbouring rows. */
export const getRowTint = (rowIndex) => TINTS[(rowIndex * 3) % TINTS.length];

const parseChannels = (hexColor) => hexColor.match(/\w\w/g).map((hex) => parseInt(hex, 16));

const mixColors = (color, baseColor, fraction) => {
  const baseChannels = parseChannels(baseColor);
  const channels = parseChannels(color).map((channel, index) =>
    Math.round(channel * fraction + baseChannels[index] * (1 - fraction)),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
};

/** Returns one token for each tint, such as `blueTint` for the suffix `Tint`. */
const buildTintTokens = (suffix, baseColor, fraction) =>
  Object.fromEntries(
    TINTS.map((tint) => [`${tint}${suffix}`, mixColors(TINT_COLORS[tint], baseColor, fraction)]),
  );

const sharedColors = {
  ...buildTintTokens('Pastel', '#FFFFFF', 0.22),
  banner: '#2D4769',
  onBanner: '#FFFFFF',
  onBannerSecondary: '#D1E3F1',
  bannerRaised: '#45628B',
  highlight: '#FBDC6A',
  highlightBorder: '#D9AE2B',
  switchTrack: '#7C89A3',
  onHighlight: '#152039',
  mascotDisc: '#D1E3F1',
  steel: '#83A3CD',
  bronze: '#F5B3A1',
  onFeature: '#FFFFFF',
  dictionary: '#3F6FB0',
  writing: '#9F3F64',
  listening: '#1F8A8A',
  twisters: '#C9741A',
  mistakes: '#BD462A',
  teacher: '#5B55B5',
  streak: '#F58B2E',
  heart: '#E5484D',
  lessonProgress: '#3DBE74',
  goalProgress: '#F7B731',
  xp: '#D99A00',
  eveningSky: '#3D5C9C',
  bronzeTier: '#C9824A',
  silverTier: '#B4C0D2',
  goldTier: '#E9B53A',
};

export const LIGHT_COLORS = {
  ...sharedColors,
  ...buildTintTokens('Tint', '#FFFFFF', 0.2),
  ...buildTintTokens('TintBorder', '#FFFFFF', 0.45),
  backdrop: 'rgba(15, 24, 43, 0.6)',
  background: '#EEF3FA',
  surface: '#FFFFFF',
  card: '#FFFDEF',
  border: '#D7DCE6',
  text: '#152039',
  textSecondary: '#566079',
  primary: '#2D4769',
  onPrimary: '#FFFFFF',
  primaryBorder: '#152039',
  primaryContainer: '#D1E3F1',
  selectedBorder: '#6C8EBB',
  accent: '#BD462A',
  success: '#1B7A48',
  successContainer: '#DDF9E6',
  successBorder: '#115531',
  error: '#B3261E',
  errorContainer: '#FFE3E1',
  errorBorder: '#7D1712',
  disabledBorder: '#B9C1D1',
  textOnTint: '#465069',
  divider: '#EEF3FA',
  segmentTrack: '#DDE2EC',
  segmentThumb: '#FFFFFF',
  mapGround: '#DCF2C4',
  mapPath: '#FBEFC6',
  mapNode: '#FFFFFF',
};

export const DARK_COLORS = {
  ...sharedColors,
  ...buildTintTokens('Tint', '#1B2A44', 0.34),
  ...buildTintTokens('TintBorder', '#1B2A44', 0.6),
  backdrop: 'rgba(0, 0, 0, 0.75)',
  background: '#0F182B',
  surface: '#1B2A44',
  card: '#1B2A44',
  border: '#2F4366',
  text: '#F4F6FB',
  textSecondary: '#A9B8D0',
  primary: '#9DBBE3',
  onPrimary: '#0F182B',
  primaryBorder: '#6C8EBB',
  primaryContainer: '#263B5C',
  selectedBorder: '#9DBBE3',
  accent: '#F59C86',
  success: '#7FE3A4',
  successContainer: '#143A2B',
  successBorder: '#45A86B',
  error: '#FFB4AB',
  errorContainer: '#4A1F22',
  errorBorder: '#C9776D',
  disabledBorder: '#223352',
  textOnTint: '#E3EAF6',
  divider: '#0F182B',
  segmentTrack: '#1B2A44',
  segmentThumb: '#2F4366',
  mapGround: '#12352F',
  mapPath: '#2C5546',
  mapNode: '#45628B',
};
