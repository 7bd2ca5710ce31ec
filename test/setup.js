import 'react-native-gesture-handler/jestSetup';
import { Platform, ReactNativeVersion } from 'react-native';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('lottie-react-native', () => 'LottieView');
jest.mock('expo-font', () => ({ useFonts: () => [true], isLoaded: () => true }));
jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { ...require('../app.config'), extra: { apiUrl: 'http://api.test' } } },
}));

// FlashList measures its rows natively, so here the list is tall enough to render them all.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 360, height: 4000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 360, height: 4000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 360, height: 80 }),
}));

// The preset reports version 1000, for which React Navigation loads the deprecated InteractionManager.
const { major, minor, patch } = ReactNativeVersion;
Object.assign(Platform.constants.reactNativeVersion, { major, minor, patch });

// Hermes has neither, so no code may depend on them.
delete Intl.PluralRules;
delete Intl.Segmenter;

// A drawing has hundreds of nodes, which no query needs and every query would walk.
// src/ui/artwork/Artwork.test.js renders each drawing in the real library.
jest.mock('react-native-svg', () => ({
  ...jest.requireActual('react-native-svg'),
  __esModule: true,
  SvgAst: () => null,
}));
