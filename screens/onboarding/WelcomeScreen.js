import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { heightPercentageToDP } from 'react-native-responsive-screen';
import { useDispatch, useSelector } from 'react-redux';

import { LANGUAGE_NAMES } from '../../src/i18n/createI18n';
import { selectSettings, updateSettings } from '../../src/settings/settingsSlice';
import AppText from '../../src/ui/AppText';
import Button from '../../src/ui/Button';
import EntranceView from '../../src/ui/EntranceView';
import Mascot from '../../src/ui/Mascot';
import Notice from '../../src/ui/Notice';
import RadioRow from '../../src/ui/RadioRow';
import Screen from '../../src/ui/Screen';

const WelcomeScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { uiLanguage } = useSelector(selectSettings);
  const hasDeletionNotice = useSelector((state) => state.owner.hasDeletionNotice);

  return (
    <Screen
      gap={8}
      footer={<Button label={t('common.start')} onPress={() => navigation.navigate('DailyGoal')} />}
    >
      {hasDeletionNotice && <Notice icon="trash" message={t('account.deleted')} />}
      <EntranceView style={styles.hero}>
        <Mascot pose="wave" size={heightPercentageToDP(hasDeletionNotice ? 14 : 29)} hasDisc />
        <AppText role="heading" variant="display" color="primary" style={styles.name}>
          Moyna
        </AppText>
        <AppText variant="prompt" color="textSecondary" isCentered>
          {t('onboarding.tagline')}
        </AppText>
      </EntranceView>
      <AppText variant="label" isCentered>
        {t('onboarding.chooseLanguage')}
      </AppText>
      {Object.entries(LANGUAGE_NAMES).map(([language, name]) => (
        <RadioRow
          key={language}
          title={name}
          isSelected={language === uiLanguage}
          onPress={() => dispatch(updateSettings({ uiLanguage: language }))}
        />
      ))}
    </Screen>
  );
};

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: 16 },
  name: { fontSize: 38, lineHeight: 50, marginTop: 16 },
});

export default WelcomeScreen;
