import { useTranslation } from 'react-i18next';

import BenefitList from '../../src/ui/BenefitList';
import Button from '../../src/ui/Button';
import Header from '../../src/ui/Header';
import MessageView from '../../src/ui/MessageView';
import Screen from '../../src/ui/Screen';

const AccountChoiceScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const benefits = [
    { icon: 'cloud-done', color: 'dictionary', text: t('onboarding.benefitBackup') },
    { icon: 'trophy', color: 'twisters', text: t('onboarding.benefitLeague') },
    { icon: 'mail', color: 'listening', text: t('onboarding.benefitNoPassword') },
  ];
  const footer = (
    <>
      <Button label={t('account.signIn')} onPress={() => navigation.navigate('SignIn')} />
      <Button
        tone="plain"
        label={t('onboarding.continueAsGuest')}
        onPress={() => navigation.navigate('FirstDownload')}
      />
    </>
  );

  return (
    <Screen header={<Header />} footer={footer}>
      <MessageView
        pose="cheer"
        title={t('onboarding.accountTitle')}
        message={t('onboarding.accountMessage')}
      >
        <BenefitList benefits={benefits} />
      </MessageView>
    </Screen>
  );
};

export default AccountChoiceScreen;
