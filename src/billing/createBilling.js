import { fetchAccount } from '../../api/account';
import { fetchSubscription, postPurchase } from '../../api/subscription';
import { hasServerIdentity } from '../account/ownerClient';
import { hasBenefits } from '../progress/subscription';
import { advanceClock } from '../store/environmentSlice';
import {
  resetHeartsAfterExpiry,
  selectSubscriptionStatus,
  setSubscription,
} from '../store/subscriptionSlice';

/** The store supplies evidence of a purchase; only the server decides the status. */
export const createBilling = (runtime) => {
  const { store } = runtime;
  const { billingStore } = runtime.services;

  const storeSubscription = (subscription) => {
    store.dispatch(advanceClock(Date.now()));
    store.dispatch(setSubscription(subscription));
    store.dispatch(resetHeartsAfterExpiry());
  };

  // The store is told last, so it redelivers a purchase that the server has not yet recorded.
  const submitPurchase = async (client, purchase) => {
    storeSubscription(await postPurchase(client, purchase));
    await billingStore.finishPurchase(purchase);
  };

  const getCachedStatus = () => selectSubscriptionStatus(store.getState());

  /** Submits the purchases that were interrupted or pending, and resolves to the current status. */
  const getStatus = async () => {
    const { device, environment } = store.getState();
    if (!environment.isOnline || device.isSessionExpired) return getCachedStatus();
    const client = runtime.createOwnerClient();
    if (await hasServerIdentity(runtime)) storeSubscription(await fetchSubscription(client));
    // A phone without a working store has no purchases to submit.
    const purchases = await billingStore.listPurchases({ shouldSync: false }).catch(() => []);
    for (const purchase of purchases.filter(({ isFinished }) => !isFinished))
      await submitPurchase(client, purchase);
    return getCachedStatus();
  };

  /** Resolves to `purchased`, `pending` or `cancelled`. */
  const purchase = async () => {
    const client = runtime.createOwnerClient();
    const account = await fetchAccount(client);
    const result = await billingStore.startPurchase(account.id);
    if (result.outcome === 'purchased') await submitPurchase(client, result.purchase);
    return result.outcome;
  };

  /** Resolves to `restored` or `nothingToRestore`. */
  const restore = async () => {
    const client = runtime.createOwnerClient();
    for (const storedPurchase of await billingStore.listPurchases({ shouldSync: true }))
      await submitPurchase(client, storedPurchase);
    return hasBenefits(getCachedStatus()) ? 'restored' : 'nothingToRestore';
  };

  return { getStatus, purchase, restore };
};
