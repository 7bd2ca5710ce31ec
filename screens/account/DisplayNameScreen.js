import { useState } from 'react';
import { useSelector } from 'react-redux';

import { isValidNameLength, MAX_NAME_LENGTH } from '../../src/account/inputRules';
import { useSaveDisplayName } from '../../src/account/useSignIn';
import { useLocale } from '../../src/i18n/useLocale';
import { selectUser } from '../../src/owner/ownerSlice';
import AppText from '../../src/ui/AppText';
import Button from '../../src/ui/Button';
import Header from '../../src/ui/Header';
import MascotBubble from '../../src/ui/MascotBubble';
import Screen from '../../src/ui/Screen';
import TextField from '../../src/ui/TextField';
import { countCodePoints, normalizeName } from '../../utils/text';
import { useLeaveSignIn } from './useLeaveSignIn';

const DisplayNameScreen = () => {
  const { t, describeError } = useLocale();
  const leaveSignIn = useLeaveSignIn();
  const [typedName, setTypedName] = useState(useSelector(selectUser)?.displayName ?? '');
  const name = normalizeName(typedName);
  const { mutate, reset, error, isPending, isSuccess } = useSaveDisplayName();

  const describeProblem = () => {
    if (countCodePoints(name) > MAX_NAME_LENGTH)
      return t('common.tooLong', { maximum: MAX_NAME_LENGTH });
    if (error?.reason === 'name_blocked') return t('account.nameBlocked');
    return error && describeError(error);
  };

  const handleChangeText = (text) => {
    if (error) reset();
    setTypedName(text);
  };

  const handleSave = () => isValidNameLength(name) && mutate(name, { onSuccess: leaveSignIn });

  return (
    <Screen
      gap={16}
      header={<Header title={t('account.nameTitle')} onBack={leaveSignIn} />}
      footer={
        <Button
          label={t('common.save')}
          isBusy={isPending || isSuccess}
          isDisabled={!isValidNameLength(name)}
          onPress={handleSave}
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
        error={describeProblem()}
        autoFocus
        autoCapitalize="words"
        autoComplete="nickname"
        enterKeyHint="done"
        onChangeText={handleChangeText}
        onSubmitEditing={handleSave}
      />
    </Screen>
  );
};

export default DisplayNameScreen;
