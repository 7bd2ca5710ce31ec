import { NotoSansBengali_400Regular } from '@expo-google-fonts/noto-sans-bengali/400Regular';
import { NotoSansBengali_700Bold } from '@expo-google-fonts/noto-sans-bengali/700Bold';

export const FONT_ASSETS = {
  Montserrat_700Bold: require('../../assets/fonts/Montserrat-Bold-Latin.ttf'),
  NotoSansBengali_400Regular,
  NotoSansBengali_700Bold,
};

// Each weight is its own family, because Android replaces a loaded font that is given fontWeight.
export const FONTS = {
  regular: 'NotoSansBengali_400Regular',
  bold: 'NotoSansBengali_700Bold',
  display: 'Montserrat_700Bold',
};

export const MAX_FONT_SCALE = 1.6;

export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.display, fontSize: 32, lineHeight: 42 },
  headword: { fontFamily: FONTS.display, fontSize: 18, lineHeight: 26 },
  title: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 36 },
  heading: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 28 },
  prompt: { fontFamily: FONTS.regular, fontSize: 18, lineHeight: 28 },
  label: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 24 },
  captionBold: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 20 },
  // The bundled fonts have no IPA letters or emoji, so these use the system font.
  phonetic: { fontSize: 16, lineHeight: 24 },
  emoji: { fontSize: 56, lineHeight: 72 },
};
