import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import RootNavigator from './screens/RootNavigator';
import { createI18n } from './src/i18n/createI18n';
import { TRANSLATIONS } from './src/runtime/features';
import RuntimeLoader from './src/runtime/RuntimeLoader';
import ErrorBoundary from './src/ui/ErrorBoundary';
import { FONT_ASSETS } from './src/ui/typography';

SplashScreen.preventAutoHideAsync();

const App = ({ services }) => {
  const [i18n] = useState(() => createI18n(TRANSLATIONS));
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <ErrorBoundary onError={services.crashReporter.recordError}>
            <RuntimeLoader services={services} i18n={i18n}>
              {(areFontsLoaded || fontError) && <RootNavigator />}
            </RuntimeLoader>
          </ErrorBoundary>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({ root: { flex: 1 } });

export default App;
