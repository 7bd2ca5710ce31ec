/**
 * `outcomes.purchase` is the status that the next purchase gets (`active`, `grace` or `expired`),
 * or how it ends instead (`alreadyOwned`, `pending`, `cancelled`, `failed` or `unavailable`). Only the development
 * and fixture servers accept its evidence.
 */
export const createFakeBillingStore = (outcomes) => {
  let purchases = [];

  const assertAvailable = () => {
    if (outcomes.purchase === 'unavailable') throw new Error('the fake store is unavailable');
  };

  const startPurchase = async (accountId) => {
    assertAvailable();
    if (outcomes.purchase === 'failed') throw new Error('the fake purchase failed');
    if (['alreadyOwned', 'pending', 'cancelled'].includes(outcomes.purchase))
      return { outcome: outcomes.purchase };
    purchases = [
      {
        id: accountId,
        store: 'google',
        productId: 'moyna_plus_monthly',
        evidence: `fake:${outcomes.purchase}:${accountId}`,
        accountId,
        isFinished: false,
      },
    ];
    return { outcome: 'purchased', purchase: purchases[0] };
  };

  return {
    manageUrl: 'https://play.google.com/store/account/subscriptions',
    startPurchase,
    getProduct: async () => {
      assertAvailable();
      return { price: '৳149', period: 'P1M' };
    },
    listPurchases: async () => {
      assertAvailable();
      return purchases;
    },
    finishPurchase: async () => {
      purchases = purchases.map((purchase) => ({ ...purchase, isFinished: true }));
    },
    subscribe: () => () => {},
  };
};
