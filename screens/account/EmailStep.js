import { useSelector } from 'react-redux';

import { normalizeEmail } from '../../src/account/inputRules';
import { useSendSignInCode } from '../../src/account/useSignIn';
import { useLocale } from '../../src/i18n/useLocale';
import { selectIsSessionExpired } from '../../src/owner/ownerSlice';
import AppText from '../../src/ui/AppText';
import Button from '../../src/ui/Button';
import Header from '../../src/ui/Header';
import MascotBubble from '../../src/ui/MascotBubble';
import Notice from '../../src/ui/Notice';
import Screen from '../../src/ui/Screen';
import TextField from '../../src/ui/TextField';
import LegalLinks from '../settings/LegalLinks';

const EmailStep = ({ email, onChangeEmail, onCodeSent }) => {
  const { t, describeError } = useLocale();
  const isSessionExpired = useSelector(selectIsSessionExpired);
  const { mutate, reset, error, isPending } = useSendSignInCode();
  const handleSubmit = () => mutate(normalizeEmail(email), { onSuccess: onCodeSent });

  const handleChangeText = (text) => {
    if (error) reset();
    onChangeEmail(text);
  };

  return (
    <Screen
      gap={16}
      header={<Header title={t('account.signInTitle')} />}
      footer={
        <Button
          label={t('account.sendCode')}
          isBusy={isPending}
          isDisabled={!email.trim()}
          onPress={handleSubmit}
        />
      }
    >
      {isSessionExpired && <Notice message={t('account.sessionExpired')} />}
      <MascotBubble>
        <AppText>{t('account.emailPrompt')}</AppText>
      </MascotBubble>
      <TextField
        label={t('account.email')}
        placeholder="name@example.com"
        value={email}
        error={error && describeError(error)}
        autoFocus
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
      />
      <LegalLinks />
    </Screen>
  );
};

export default EmailStep;
