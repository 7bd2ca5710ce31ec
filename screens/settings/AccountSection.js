import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { deleteAccount, signOut } from '../../src/account/accountThunks';
import { useLocale } from '../../src/i18n/useLocale';
import { selectUser } from '../../src/owner/ownerSlice';
import ConfirmationModal from '../../src/ui/ConfirmationModal';
import ListRow from '../../src/ui/ListRow';
import SectionTitle from '../../src/ui/SectionTitle';

const ACTION_THUNKS = { signOut, deleteAccount, deleteGuestData: deleteAccount };

const AccountSection = () => {
  const { t, describeError } = useLocale();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  const [actionName, setActionName] = useState(null);
  const { mutate, reset, error, isPending } = useMutation({
    mutationFn: () => dispatch(ACTION_THUNKS[actionName]()),
    onSuccess: () => setActionName(null),
  });
  const deletionName = user ? 'deleteAccount' : 'deleteGuestData';

  const handleCancel = () => {
    reset();
    setActionName(null);
  };

  return (
    <>
      <SectionTitle title={t('settings.account')} />
      {user ? (
        <ListRow
          icon="log-out"
          title={t('account.signOut.action')}
          subtitle={user.email}
          trailing={null}
          onPress={() => setActionName('signOut')}
        />
      ) : (
        <ListRow
          icon="log-in"
          title={t('account.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      <ListRow
        icon="trash"
        color="mistakes"
        title={t(`account.${deletionName}.action`)}
        trailing={null}
        onPress={() => setActionName(deletionName)}
      />
      {actionName && (
        <ConfirmationModal
          title={t(`account.${actionName}.title`)}
          message={t(`account.${actionName}.message`)}
          error={error && describeError(error)}
          confirmLabel={t(`account.${actionName}.confirm`)}
          cancelLabel={t('common.cancel')}
          isBusy={isPending}
          onConfirm={() => mutate()}
          onCancel={handleCancel}
        />
      )}
    </>
  );
};

export default AccountSection;
