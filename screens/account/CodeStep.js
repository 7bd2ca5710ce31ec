import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { sendSignInCode, signIn } from '../../src/account/accountThunks';
import { CODE_LENGTH, normalizeCode, normalizeEmail } from '../../src/account/inputRules';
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

const CodeStep = ({ email: typedEmail, onBack, onSignedIn }) => {
  const { t, describeError } = useLocale();
  const dispatch = useDispatch();
  const showToast = useToast();
  const [code, setCode] = useState('');
  const email = normalizeEmail(typedEmail);
  const verification = useMutation({ mutationFn: () => dispatch(signIn({ email, code })) });
  const resending = useMutation({
    mutationFn: () => dispatch(sendSignInCode(email)),
    onSuccess: () => showToast(t('account.codeResent')),
    onError: (error) => showToast(describeError(error)),
  });

  const handleChangeText = (text) => {
    if (verification.isError) verification.reset();
    setCode(normalizeCode(text).slice(0, CODE_LENGTH));
  };

  return (
    <Screen
      gap={16}
      header={<Header title={t('account.codeTitle')} onBack={onBack} />}
      footer={
        <Button
          label={t('account.verify')}
          isBusy={verification.isPending}
          isDisabled={code.length < CODE_LENGTH}
          onPress={() => verification.mutate(undefined, { onSuccess: onSignedIn })}
        />
      }
    >
      <MascotBubble pose="mail">
        <AppText>{t('account.codePrompt', { email })}</AppText>
      </MascotBubble>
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
        onPress={() => resending.mutate()}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  code: { fontFamily: FONTS.display, fontSize: 28, textAlign: 'center' },
});

export default CodeStep;
