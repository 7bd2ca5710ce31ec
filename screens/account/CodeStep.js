import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { CODE_LENGTH, normalizeCode } from '../../src/account/inputRules';
import { useSendSignInCode } from '../../src/account/useSignIn';
import { useLocale } from '../../src/i18n/useLocale';
import AppText from '../../src/ui/AppText';
import Button from '../../src/ui/Button';
import Header from '../../src/ui/Header';
import MascotBubble from '../../src/ui/MascotBubble';
import Screen from '../../src/ui/Screen';
import TextButton from '../../src/ui/TextButton';
import TextField from '../../src/ui/TextField';
import { useToast } from '../../src/ui/ToastProvider';
import { FONTS } from '../../src/ui/typography';
import { useBackButton } from '../../src/ui/useBackButton';

const CodeStep = ({ email, verification, onSubmit, onBack }) => {
  const { t, describeError } = useLocale();
  const showToast = useToast();
  const [code, setCode] = useState('');
  const resending = useSendSignInCode();
  useBackButton(onBack);

  // The keyboard can cover Confirm, so the last digit submits the code.
  const handleChangeText = (text) => {
    const nextCode = normalizeCode(text).slice(0, CODE_LENGTH);
    if (nextCode === code) return;
    setCode(nextCode);
    if (verification.isError) verification.reset();
    if (nextCode.length === CODE_LENGTH) onSubmit(nextCode);
  };

  const handleResend = () =>
    resending.mutate(email, {
      onSuccess: () => showToast(t('account.codeResent')),
      onError: (error) => showToast(describeError(error)),
    });

  return (
    <Screen
      gap={16}
      header={<Header title={t('account.codeTitle')} onBack={onBack} />}
      footer={
        <Button
          label={t('account.verify')}
          isBusy={verification.isPending || verification.isSuccess}
          isDisabled={code.length < CODE_LENGTH}
          onPress={() => onSubmit(code)}
        />
      }
    >
      <MascotBubble pose="mail">
        <AppText>{t('account.codePrompt')}</AppText>
      </MascotBubble>
      <AppText variant="label" isCentered>
        {email}
      </AppText>
      <TextField
        label={t('account.code')}
        value={code}
        hint={t('account.codeHint')}
        error={verification.error && describeError(verification.error)}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        inputStyle={styles.code}
        onChangeText={handleChangeText}
      />
      <TextButton
        icon="refresh"
        label={t('account.resendCode')}
        disabled={resending.isPending}
        onPress={handleResend}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  code: { fontFamily: FONTS.display, fontSize: 28, textAlign: 'center' },
});

export default CodeStep;
