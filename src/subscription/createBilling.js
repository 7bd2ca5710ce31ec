import { fetchAccount } from '../../api/account';
import { fetchSubscription, postPurchase } from '../../api/subscription';
import { advanceClock } from '../environment/environmentSlice';
import { hasServerIdentity } from '../owner/ownerClient';
import { selectSubscriptionStatus, setPendingBuyerId, setSubscription } from './subscriptionSlice';
import { hasBenefits } from './subscriptionStatus';

/** The store supplies evidence of a purchase; only the server decides the status. */
export const createBilling = ({ store, billingStore, tokenStore, createOwnerClient }) => {
  const getCachedStatus = () => selectSubscriptionStatus(store.getState());

  const storeSubscription = (subscription) => {
    store.dispatch(advanceClock(Date.now()));
    store.dispatch(setSubscription(subscription));
  };

  const isPendingPurchase = ({ accountId }) =>
    Boolean(accountId) && accountId === store.getState().subscription.pendingBuyerId;

  /** Resolves to false if `keepsOwner` left the purchase with another learner. */
  const submitPurchase = async (client, purchase, { keepsOwner }) => {
    const subscription = await postPurchase(client, purchase, { keepsOwner }).catch((error) => {
      if (error.code !== 'purchase_owned') throw error;
    });
    if (subscription) storeSubscription(subscription);
    if (isPendingPurchase(purchase)) store.dispatch(setPendingBuyerId(null));
    // The store is told last, so it redelivers a purchase that the server has not yet recorded.
    await billingStore.finishPurchase(purchase);
    return Boolean(subscription);
  };

  // On a shared phone the store also delivers other learners' purchases. One made outside the app has no accountId.
  const submitUnfinishedPurchases = async (client) => {
    // A phone without a working store has no purchases to submit.
    const purchases = await billingStore.listPurchases({ shouldSync: false }).catch(() => []);
    for (const purchase of purchases.filter(({ isFinished }) => !isFinished)) {
      if (isPendingPurchase(purchase))
        await submitPurchase(client, purchase, { keepsOwner: false });
      else if (!purchase.accountId || purchase.accountId === (await fetchAccount(client)).id)
        await submitPurchase(client, purchase, { keepsOwner: true });
    }
  };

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

  const claimStorePurchases = async (client, { shouldSync, shouldTransfer }) => {
    let isOwnedByAnother = false;
    for (const purchase of await billingStore.listPurchases({ shouldSync })) {
      const keepsOwner = !shouldTransfer && !isPendingPurchase(purchase);
      if (!(await submitPurchase(client, purchase, { keepsOwner }))) isOwnedByAnother = true;
    }
    if (hasBenefits(getCachedStatus())) return 'restored';
    return isOwnedByAnother ? 'ownedByAnother' : 'nothingToRestore';
  };

  /**
   * Resolves to `restored`, `nothingToRestore`, or `ownedByAnother` if the store's subscription
   * belongs to another learner. `shouldTransfer` takes it from that learner.
   */
  const restore = async ({ shouldTransfer = false } = {}) => {
    const client = createOwnerClient();
    storeSubscription(await fetchSubscription(client));
    if (getCachedStatus() === 'active') return 'restored';
    // A transfer follows a restore, which has already synced.
    return claimStorePurchases(client, { shouldSync: !shouldTransfer, shouldTransfer });
  };

  const confirmPurchase = async (client, purchase) => {
    try {
      await submitPurchase(client, purchase, { keepsOwner: false });
      return 'purchased';
    } catch (error) {
      if (['invalid_purchase', 'purchase_pending'].includes(error.code)) throw error;
      return 'unconfirmed';
    }
  };

  /**
   * Resolves to `purchased`, `pending`, `cancelled`, or `unconfirmed` if the store has charged and
   * `getStatus` must still tell the server. If the store account is subscribed already, it resolves
   * as `restore` does.
   */
  const purchase = async () => {
    const client = createOwnerClient();
    // The App Store would answer a subscriber with the existing transaction, as if it were new.
    const claimOutcome = await claimStorePurchases(client, { shouldSync: false });
    if (claimOutcome !== 'nothingToRestore') return claimOutcome;
    const { id: buyerId } = await fetchAccount(client);
    store.dispatch(setPendingBuyerId(buyerId));
    const result = await billingStore.startPurchase(buyerId);
    if (result.outcome === 'purchased') return confirmPurchase(client, result.purchase);
    if (result.outcome !== 'pending') store.dispatch(setPendingBuyerId(null));
    return result.outcome === 'alreadyOwned' ? restore() : result.outcome;
  };

  return { getStatus, purchase, restore };
};
