import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { saveDisplayName } from '../../src/account/accountThunks';
import { isValidNameLength, normalizeName } from '../../src/account/inputRules';
import { useLocale } from '../../src/i18n/useLocale';
import { selectUser } from '../../src/owner/ownerSlice';
import AppText from '../../src/ui/AppText';
import Button from '../../src/ui/Button';
import Header from '../../src/ui/Header';
import MascotBubble from '../../src/ui/MascotBubble';
import Screen from '../../src/ui/Screen';
import TextField from '../../src/ui/TextField';
import { useLeaveSignIn } from './useLeaveSignIn';

const DisplayNameScreen = () => {
  const { t, describeError } = useLocale();
  const dispatch = useDispatch();
  const leaveSignIn = useLeaveSignIn();
  const [typedName, setTypedName] = useState(useSelector(selectUser)?.displayName ?? '');
  const name = normalizeName(typedName);
  const { mutate, error, isPending } = useMutation({
    mutationFn: () => dispatch(saveDisplayName(name)),
  });

  return (
    <Screen
      gap={16}
      header={<Header title={t('account.nameTitle')} onBack={leaveSignIn} />}
      footer={
        <Button
          label={t('common.save')}
          isBusy={isPending}
          isDisabled={!isValidNameLength(name)}
          onPress={() => mutate(undefined, { onSuccess: leaveSignIn })}
        />
      }
    >
      <MascotBubble>
        <AppText>{t('account.namePrompt')}</AppText>
      </MascotBubble>
      <TextField
        label={t('account.name')}
        value={typedName}
        hint={t('account.nameHint')}
        error={error && describeError(error)}
        autoFocus
        autoCapitalize="words"
        autoComplete="nickname"
        onChangeText={setTypedName}
      />
    </Screen>
  );
};

export default DisplayNameScreen;
