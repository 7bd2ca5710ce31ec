import { memo } from 'react';
import { StyleSheet } from 'react-native';

import artwork from '../../../assets/artwork.json';
import { useTheme } from '../theme';
import Artwork from './Artwork';

const NIGHT_SECTION_NUMBER = 8;

export const SCENE_ASPECT_RATIO = 2;

/** Returns the colour of a scene's sky, and the theme token of text that is drawn on it. */
export const useSceneColors = (sectionNumber) => {
  const { colors, isDark } = useTheme();
  const isNightScene = sectionNumber === NIGHT_SECTION_NUMBER;
  const isSkyDark = isDark || isNightScene;
  const { skyColor } = artwork.scenes[`section-${sectionNumber}`];
  return {
    skyColor: isDark && !isNightScene ? colors.eveningSky : skyColor,
    isSkyDark,
    textColor: isSkyDark ? 'onBanner' : 'onHighlight',
  };
};

/** The landscape of section 1 to 8. It covers its parent, or `style`, and is cropped from the top. */
const Scene = ({ sectionNumber, alignment = 'xMidYMax', style = StyleSheet.absoluteFill }) => (
  <Artwork
    svg={artwork.scenes[`section-${sectionNumber}`].svg}
    color={useSceneColors(sectionNumber).skyColor}
    preserveAspectRatio={`${alignment} slice`}
    style={[styles.scene, style]}
  />
);

const styles = StyleSheet.create({ scene: { overflow: 'hidden' } });

export default memo(Scene);
