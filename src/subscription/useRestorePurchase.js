import { useTranslation } from 'react-i18next';

import { useDependency } from '../dependencies/useDependency';
import { useToast } from '../ui/ToastProvider';
import { useExclusiveMutation } from '../ui/useExclusiveMutation';

/** A mutation of `billing.restore` that announces its outcome. `ownedByAnother` is for TransferModal. */
export const useRestorePurchase = () => {
  const { t } = useTranslation();
  const billing = useDependency('billing');
  const showToast = useToast();
  return useExclusiveMutation({
    mutationFn: billing.restore,
    onSuccess: (outcome) =>
      outcome !== 'ownedByAnother' && showToast(t(`subscription.outcomes.${outcome}`)),
    onError: (error) => showToast(t([`errors.${error.code}`, 'errors.store_unavailable'])),
  });
};
