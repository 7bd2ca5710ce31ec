import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';
import { Platform } from 'react-native';

import App from '../App';
import { createFakeAds } from './fakes/fakeAds';
import { createFakeBillingStore } from './fakes/fakeBillingStore';
import { createFakeRecogniser, RECOGNISER_OUTCOMES } from './fakes/fakeRecogniser';

const API_PORT = 8080;
const AD_OUTCOMES = ['sponsor', 'completed', 'dismissed', 'failed'];
const PURCHASE_OUTCOMES = [
  'active',
  'grace',
  'expired',
  'pending',
  'cancelled',
  'failed',
  'unavailable',
];

const isBrowser = Platform.OS === 'web';
const outcomes = {
  ad: 'sponsor',
  purchase: 'active',
  recogniser: isBrowser ? 'unavailable' : 'device',
};

// The outcomes are chosen in the development menu on a phone, and in the console in a browser.
if (isBrowser) {
  globalThis.moynaOutcomes = outcomes;
} else {
  const buildMenuItems = (name, values) =>
    values.map((value) => ({
      name: `${name}: ${value}`,
      callback: () => Object.assign(outcomes, { [name]: value }),
    }));
  registerDevMenuItems([
    ...buildMenuItems('ad', AD_OUTCOMES),
    ...buildMenuItems('purchase', PURCHASE_OUTCOMES),
    ...buildMenuItems('recogniser', ['device', ...RECOGNISER_OUTCOMES]),
  ]);
}

const metroHost = isBrowser
  ? globalThis.location.hostname
  : Constants.expoConfig.hostUri.split(':')[0];

// Each is required only on its own platform, where its imports exist.
const platformServices = isBrowser
  ? require('./browser/browserServices').createBrowserServices()
  : require('../src/services/deviceServices').createDeviceServices();

const fakeRecogniser = createFakeRecogniser(platformServices.recorder, outcomes);
const getRecogniser = () =>
  outcomes.recogniser === 'device' ? platformServices.recogniser : fakeRecogniser;

const services = {
  ...platformServices,
  recogniser: {
    getAvailability: () => getRecogniser().getAvailability(),
    downloadLanguage: () => getRecogniser().downloadLanguage(),
    startCapture: (options) => getRecogniser().startCapture(options),
  },
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? `http://${metroHost}:${API_PORT}`,
  createAds: (dependencies) => createFakeAds(dependencies, outcomes),
  billingStore: createFakeBillingStore(outcomes),
  crashReporter: { recordError: console.error, logScreen: () => {} },
};

const Root = () => <App services={services} />;

registerRootComponent(Root);
