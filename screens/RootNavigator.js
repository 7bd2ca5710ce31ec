import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';

import { closeAd, selectVisibleAd } from '../src/ads/adSlices';
import { useLogScreen } from '../src/environment/useLogScreen';
import { selectProfileId, updateOwner } from '../src/owner/ownerSlice';
import { usePlayerRouteBuilder } from '../src/player/usePlayerRouteBuilder';
import { useReadAloud } from '../src/speech/useReadAloud';
import Column from '../src/ui/Column';
import DoubleTapOverlay from '../src/ui/DoubleTapOverlay';
import { useTheme } from '../src/ui/theme';
import { useToast } from '../src/ui/ToastProvider';
import AdOverlay from './ads/AdOverlay';
import { ACCOUNT_SCREENS, MAIN_SCREENS, ONBOARDING_SCREENS, SHEET_SCREENS } from './routes';

const Stack = createStackNavigator();

const STACK_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
const SHEET_OPTIONS = { presentation: 'transparentModal', animation: 'none' };

const renderScreens = (screens) =>
  Object.entries(screens).map(([name, getComponent]) => (
    <Stack.Screen key={name} name={name} getComponent={getComponent} />
  ));

const renderLayout = ({ state, children }) => (
  <>
    {children}
    <DoubleTapOverlay resetKey={state.routes[state.index].key} />
  </>
);

/** Reopens the quiz that was on screen when the app was killed. */
const buildInitialState = ({ quizzes: { byId, openId } }, buildPlayerRoute) =>
  openId ? { routes: [{ name: 'Tabs' }, buildPlayerRoute(byId[openId])] } : undefined;

const ProfileNavigator = () => {
  const { t } = useTranslation();
  const store = useStore();
  const buildPlayerRoute = usePlayerRouteBuilder();
  const readAloud = useReadAloud();
  const logScreen = useLogScreen();
  const { colors, isDark, isMotionReduced } = useTheme();
  const showToast = useToast();
  const navigationRef = useNavigationContainerRef();
  const ad = useSelector(selectVisibleAd);
  const isOnboarded = useSelector((state) => state.device.isOnboarded);
  const hasSaveFailed = useSelector((state) => state.environment.hasSaveFailed);
  const hasDeletionNotice = useSelector((state) => state.owner.hasDeletionNotice);
  const [initialState] = useState(() => buildInitialState(store.getState(), buildPlayerRoute));
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  useEffect(() => {
    if (hasSaveFailed) showToast(t('errors.storageFull'));
  }, [hasSaveFailed, showToast, t]);

  // Without another profile to return to, onboarding shows this notice.
  useEffect(() => {
    if (!hasDeletionNotice || !isOnboarded) return;
    showToast(t('account.deleted'));
    store.dispatch(updateOwner({ hasDeletionNotice: false }));
  }, [hasDeletionNotice, isOnboarded, showToast, store, t]);

  const handleStateChange = () => {
    const routeName = navigationRef.getCurrentRoute()?.name;
    logScreen(routeName);
    // The player starts its own audio as it opens.
    if (routeName !== 'Player') readAloud.stop();
  };

  return (
    <NavigationContainer
      ref={navigationRef}
      initialState={initialState}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      onReady={hideAsync}
      onStateChange={handleStateChange}
    >
      <Column isFilling aria-hidden={Boolean(ad)}>
        <Stack.Navigator
          layout={renderLayout}
          screenOptions={isMotionReduced ? { ...STACK_OPTIONS, animation: 'fade' } : STACK_OPTIONS}
        >
          {renderScreens(isOnboarded ? MAIN_SCREENS : ONBOARDING_SCREENS)}
          <Stack.Group navigationKey={String(isOnboarded)}>
            {renderScreens(ACCOUNT_SCREENS)}
          </Stack.Group>
          <Stack.Group screenOptions={SHEET_OPTIONS}>{renderScreens(SHEET_SCREENS)}</Stack.Group>
        </Stack.Navigator>
      </Column>
      {ad && (
        <AdOverlay
          {...ad}
          onClose={(outcome) => store.dispatch(closeAd(outcome))}
          onNavigate={(route) => navigationRef.navigate(...route)}
        />
      )}
    </NavigationContainer>
  );
};

/** Each profile starts on Home, with nothing left of what the previous learner had open or typed. */
const RootNavigator = () => <ProfileNavigator key={useSelector(selectProfileId)} />;

export default RootNavigator;
