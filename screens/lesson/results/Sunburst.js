import { StyleSheet } from 'react-native';

import Artwork from '../../../src/ui/artwork/Artwork';
import { useTheme } from '../../../src/ui/theme';

const RAY_COUNT = 12;

const RAYS = Array.from(
  { length: RAY_COUNT },
  (_, index) =>
    `<path d="M0 0L-40 -300H40Z" transform="translate(100 128) rotate(${(index * 360) / RAY_COUNT})"/>`,
).join('');
const SUNBURST_SVG = `<svg viewBox="0 0 200 200"><g fill="currentColor" opacity="0.35">${RAYS}</g></svg>`;

/** Rays in a `tint`, which cover the parent. */
const Sunburst = ({ tint }) => {
  const { colors } = useTheme();
  return (
    <Artwork
      svg={SUNBURST_SVG}
      color={colors[`${tint}TintBorder`]}
      preserveAspectRatio="xMidYMax slice"
      style={[StyleSheet.absoluteFill, styles.rays, { backgroundColor: colors[`${tint}Tint`] }]}
    />
  );
};

const styles = StyleSheet.create({ rays: { overflow: 'hidden' } });

export default Sunburst;
