import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import App from './App';
import { createSponsorAds } from './src/ads/createSponsorAds';
import { createBillingStore } from './src/services/billingStore';
import { createCrashReporter } from './src/services/crashReporter';
import { createDeviceServices } from './src/services/deviceServices';

const { apiUrl, subscriptionProductId } = Constants.expoConfig.extra;

const services = {
  ...createDeviceServices(),
  apiUrl,
  createAds: createSponsorAds,
  billingStore: createBillingStore(subscriptionProductId),
  crashReporter: createCrashReporter(),
};

const Root = () => <App services={services} />;

registerRootComponent(Root);
