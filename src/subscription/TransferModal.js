import { useTranslation } from 'react-i18next';

import ConfirmationModal from '../ui/ConfirmationModal';
import { useRestorePurchase } from './useRestorePurchase';

/** Asks before a subscription moves. `mutation` is the purchase or restore that may end in `ownedByAnother`. */
const TransferModal = ({ mutation }) => {
  const { t } = useTranslation();
  const transfer = useRestorePurchase();
  return (
    mutation.data === 'ownedByAnother' && (
      <ConfirmationModal
        title={t('subscription.transfer.title')}
        message={t('subscription.transfer.message')}
        confirmLabel={t('subscription.transfer.confirm')}
        cancelLabel={t('common.cancel')}
        isBusy={transfer.isPending}
        onConfirm={() => transfer.mutate({ shouldTransfer: true }, { onSettled: mutation.reset })}
        onCancel={mutation.reset}
      />
    )
  );
};

export default TransferModal;
