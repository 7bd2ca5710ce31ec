import { useMutation, useQuery } from '@tanstack/react-query';

import { useDependency } from '../dependencies/useDependency';

/** The store's `product`, the `purchase` mutation and the address at which a subscriber manages it. */
export const useStoreOffer = () => {
  const billing = useDependency('billing');
  const billingStore = useDependency('billingStore');
  const { data: product, isError: isStoreUnavailable } = useQuery({
    queryKey: ['storeProduct'],
    queryFn: billingStore.getProduct,
    networkMode: 'always',
  });
  const purchase = useMutation({ mutationFn: billing.purchase });
  return { product, isStoreUnavailable, purchase, manageUrl: billingStore.manageUrl };
};
