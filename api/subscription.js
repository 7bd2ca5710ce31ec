import { zSubscription } from './generated/schemas';

export const fetchSubscription = (client) =>
  client.request({ url: '/subscription', schema: zSubscription });

export const postPurchase = (client, { store, productId, evidence }, { keepsOwner }) =>
  client.request({
    method: 'post',
    url: '/subscription/purchases',
    data: { store, productId, evidence, keepsOwner },
    schema: zSubscription,
  });
