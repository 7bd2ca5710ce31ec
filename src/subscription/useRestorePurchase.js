import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDependency } from '../dependencies/useDependency';
import { useToast } from '../ui/ToastProvider';

export const useRestorePurchase = () => {
  const { t } = useTranslation();
  const billing = useDependency('billing');
  const showToast = useToast();
  return useMutation({
    mutationFn: billing.restore,
    onSuccess: (outcome) => showToast(t(`subscription.outcomes.${outcome}`)),
    onError: (error) => showToast(t([`errors.${error.code}`, 'errors.store_unavailable'])),
  });
};
