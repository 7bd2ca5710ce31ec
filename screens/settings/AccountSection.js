import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { useLeaveAccount } from '../../src/account/useLeaveAccount';
import { useLocale } from '../../src/i18n/useLocale';
import { selectUser } from '../../src/owner/ownerSlice';
import ConfirmationModal from '../../src/ui/ConfirmationModal';
import ListRow from '../../src/ui/ListRow';
import Notice from '../../src/ui/Notice';
import SectionTitle from '../../src/ui/SectionTitle';

const AccountSection = () => {
  const { t, describeError } = useLocale();
  const navigation = useNavigation();
  const user = useSelector(selectUser);
  const [actionName, setActionName] = useState(null);
  const { mutate, reset, error, isPending, hasUnsentLessons, hasRefusedWork, sendLessons } =
    useLeaveAccount();
  const deletionName = user ? 'deleteAccount' : 'deleteGuestData';
  const messageName = actionName === 'signOut' && hasUnsentLessons ? 'unsentMessage' : 'message';

  const handleSignOutPress = () => {
    if (hasUnsentLessons) sendLessons();
    setActionName('signOut');
  };

  const handleClose = () => {
    reset();
    setActionName(null);
  };

  return (
    <>
      <SectionTitle title={t('settings.account')} />
      {user && hasRefusedWork && <Notice isError icon="warning" message={t('account.tooLarge')} />}
      {user ? (
        <ListRow
          icon="log-out"
          title={t('account.signOut.action')}
          subtitle={user.email}
          trailing={null}
          onPress={handleSignOutPress}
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
          message={t(`account.${actionName}.${messageName}`)}
          error={error && describeError(error)}
          confirmLabel={t(`account.${actionName}.confirm`)}
          cancelLabel={t('common.cancel')}
          isBusy={isPending}
          onConfirm={() => mutate(actionName, { onSuccess: handleClose })}
          onCancel={handleClose}
        />
      )}
    </>
  );
};

export default AccountSection;
