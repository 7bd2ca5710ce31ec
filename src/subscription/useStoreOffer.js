import { useQuery } from '@tanstack/react-query';

import { useDependency } from '../dependencies/useDependency';
import { useExclusiveMutation } from '../ui/useExclusiveMutation';

/** The store's `product`, the `purchase` mutation and the address at which a subscriber manages it. */
export const useStoreOffer = () => {
  const billing = useDependency('billing');
  const billingStore = useDependency('billingStore');
  const subscriptionTask = useDependency('subscriptionTask');
  const { data: product, isError: isStoreUnavailable } = useQuery({
    queryKey: ['storeProduct'],
    queryFn: billingStore.getProduct,
    networkMode: 'always',
  });
  const purchase = useExclusiveMutation({
    mutationFn: billing.purchase,
    onSuccess: (outcome) => {
      if (outcome === 'unconfirmed') subscriptionTask.run();
    },
  });
  return { product, isStoreUnavailable, purchase, manageUrl: billingStore.manageUrl };
};
