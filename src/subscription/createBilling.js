import { fetchAccount } from '../../api/account';
import { fetchSubscription, postPurchase } from '../../api/subscription';
import { advanceClock } from '../environment/environmentSlice';
import { hasServerIdentity } from '../owner/ownerClient';
import { selectSubscriptionStatus, setSubscription } from './subscriptionSlice';
import { hasBenefits } from './subscriptionStatus';

/** The store supplies evidence of a purchase; only the server decides the status. */
export const createBilling = ({ store, billingStore, tokenStore, createOwnerClient }) => {
  const storeSubscription = (subscription) => {
    store.dispatch(advanceClock(Date.now()));
    store.dispatch(setSubscription(subscription));
  };

  // The store is told last, so it redelivers a purchase that the server has not yet recorded.
  const submitPurchase = async (client, purchase) => {
    storeSubscription(await postPurchase(client, purchase));
    await billingStore.finishPurchase(purchase);
  };

  // On a shared phone the store also delivers other learners' purchases; only Restore moves one.
  const submitUnfinishedPurchases = async (client) => {
    // A phone without a working store has no purchases to submit.
    const purchases = await billingStore.listPurchases({ shouldSync: false }).catch(() => []);
    for (const purchase of purchases.filter(({ isFinished }) => !isFinished)) {
      if (purchase.accountId === (await fetchAccount(client)).id)
        await submitPurchase(client, purchase);
    }
  };

  const getCachedStatus = () => selectSubscriptionStatus(store.getState());

  /** Submits the purchases that were interrupted or pending, and resolves to the current status. */
  const getStatus = async () => {
    const { owner, environment } = store.getState();
    if (!environment.isOnline || owner.isSessionExpired) return getCachedStatus();
    if (!(await hasServerIdentity({ store, tokenStore }))) return getCachedStatus();
    const client = createOwnerClient();
    storeSubscription(await fetchSubscription(client));
    await submitUnfinishedPurchases(client);
    return getCachedStatus();
  };

  /** Resolves to `purchased`, `pending` or `cancelled`. */
  const purchase = async () => {
    const client = createOwnerClient();
    const account = await fetchAccount(client);
    const result = await billingStore.startPurchase(account.id);
    if (result.outcome === 'purchased') await submitPurchase(client, result.purchase);
    return result.outcome;
  };

  /** Resolves to `restored` or `nothingToRestore`. */
  const restore = async () => {
    const client = createOwnerClient();
    for (const storedPurchase of await billingStore.listPurchases({ shouldSync: true }))
      await submitPurchase(client, storedPurchase);
    return hasBenefits(getCachedStatus()) ? 'restored' : 'nothingToRestore';
  };

  return { getStatus, purchase, restore };
};
