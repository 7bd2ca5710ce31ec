import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useLeaveAccount } from '../../src/account/useLeaveAccount';
import { selectUser } from '../../src/owner/ownerSlice';
import { selectLearnerName } from '../../src/profiles/profilesSlice';
import { selectTotalXp } from '../../src/progress/progressSelectors';
import { selectIsSubscriber } from '../../src/subscription/subscriptionSlice';
import ConfirmationModal from '../../src/ui/ConfirmationModal';
import TextButton from '../../src/ui/TextButton';

const RemoveProfileButton = () => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const name = useSelector(selectLearnerName) || t('profiles.unnamed');
  const user = useSelector(selectUser);
  const xp = useSelector(selectTotalXp);
  const isSubscriber = useSelector(selectIsSubscriber);
  const { mutate, isPending, hasUnsentWork } = useLeaveAccount();
  const accountLoss = t(hasUnsentWork ? 'profiles.remove.unsent' : 'profiles.remove.account');
  const loss = user ? accountLoss : t('profiles.remove.guest', { xp });

  return (
    <>
      <TextButton
        icon="trash-outline"
        color="error"
        label={t('profiles.remove.action')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ConfirmationModal
          title={t('profiles.remove.title', { name })}
          message={isSubscriber ? `${loss} ${t('profiles.remove.subscriber')}` : loss}
          confirmLabel={t('profiles.remove.confirm')}
          cancelLabel={t('common.cancel')}
          isBusy={isPending}
          onConfirm={() => mutate('removeProfile')}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default RemoveProfileButton;
