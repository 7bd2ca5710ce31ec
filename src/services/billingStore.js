import { requireOptionalNativeModule } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

/**
 * The store's own billing, through modules/store-billing. A purchase is {id, store, productId,
 * evidence, accountId, isFinished}. Every call rejects where the module or the store is unavailable.
 */
export const createBillingStore = (productId) => {
  const nativeModule = requireOptionalNativeModule('StoreBilling');
  const store = Platform.OS === 'ios' ? 'apple' : 'google';

  const getModule = () => {
    if (!nativeModule) throw new Error('the native module StoreBilling is not linked');
    return nativeModule;
  };

  const addStoreName = (purchase) => purchase && { ...purchase, store };

  return {
    manageUrl:
      store === 'apple'
        ? 'https://apps.apple.com/account/subscriptions'
        : `https://play.google.com/store/account/subscriptions?sku=${productId}&package=${Constants.expoConfig.android.package}`,
    /** Resolves to {price, period}: the localised price and an ISO 8601 period such as P1M. */
    getProduct: async () => getModule().getProduct(productId),
    /** Resolves to {outcome, purchase}; `outcome` is `purchased`, `alreadyOwned`, `pending` or `cancelled`. */
    startPurchase: async (accountId) => {
      const { outcome, purchase } = await getModule().purchase(productId, accountId);
      return { outcome, purchase: addStoreName(purchase) };
    },
    listPurchases: async ({ shouldSync }) =>
      (await getModule().listPurchases(shouldSync)).map(addStoreName),
    finishPurchase: async ({ id }) => getModule().finishPurchase(id),
    /** Calls `listener` when a purchase completes outside `startPurchase`. */
    subscribe: (listener) => {
      const subscription = nativeModule?.addListener('onPurchasesChange', listener);
      return () => subscription?.remove();
    },
  };
};
