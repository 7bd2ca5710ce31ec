import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { LANGUAGE_NAMES } from '../../src/i18n/createI18n';
import { selectStudyGoal } from '../../src/plan/studyGoalSlice';
import { DAILY_GOALS_XP } from '../../src/progress/xp';
import { selectSettings, updateSettings } from '../../src/settings/settingsSlice';
import TransferModal from '../../src/subscription/TransferModal';
import { useRestorePurchase } from '../../src/subscription/useRestorePurchase';
import AppText from '../../src/ui/AppText';
import Card from '../../src/ui/Card';
import ChipGroup from '../../src/ui/ChipGroup';
import Column from '../../src/ui/Column';
import Header from '../../src/ui/Header';
import ListRow from '../../src/ui/ListRow';
import Screen from '../../src/ui/Screen';
import SectionTitle from '../../src/ui/SectionTitle';
import AccountSection from './AccountSection';
import LegalLinks from './LegalLinks';
import ReminderSetting from './ReminderSetting';
import StorageSection from './StorageSection';
import SwitchRow from './SwitchRow';

const SettingsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const { purpose } = useSelector(selectStudyGoal);
  const restoration = useRestorePurchase();

  const renderChoice = (name, title, values, getLabel) => (
    <Column gap={6} style={styles.choice}>
      <AppText variant="label">{title}</AppText>
      <ChipGroup
        values={values}
        selectedValue={settings[name]}
        getLabel={getLabel}
        onSelect={(value) => dispatch(updateSettings({ [name]: value }))}
      />
    </Column>
  );

  return (
    <Screen gap={10} header={<Header title={t('settings.title')} />}>
      <Card>
        {renderChoice(
          'uiLanguage',
          t('settings.language'),
          Object.keys(LANGUAGE_NAMES),
          (language) => LANGUAGE_NAMES[language],
        )}
        {renderChoice('theme', t('settings.theme'), ['light', 'dark', 'system'], (theme) =>
          t(`settings.themes.${theme}`),
        )}
        {renderChoice('dailyGoalXp', t('settings.dailyGoal'), DAILY_GOALS_XP, (xp) =>
          t('common.xp', { xp }),
        )}
      </Card>
      <Card>
        <SwitchRow
          label={t('settings.sound')}
          isOn={settings.isSoundOn}
          onChange={(isSoundOn) => dispatch(updateSettings({ isSoundOn }))}
        />
        <ReminderSetting />
      </Card>
      <ListRow
        icon="compass"
        title={t('goal.row')}
        subtitle={t(purpose ? `goal.purposes.${purpose}` : 'goal.notChosen')}
        onPress={() => navigation.navigate('Goal')}
      />
      <SectionTitle title={t('subscription.title')} />
      <ListRow
        icon="infinite"
        color="writing"
        title={t('subscription.manage')}
        onPress={() => navigation.navigate('Subscription')}
      />
      <ListRow
        icon="refresh"
        color="listening"
        title={t('subscription.restore')}
        trailing={null}
        disabled={restoration.isPending}
        onPress={() => restoration.mutate()}
      />
      <TransferModal mutation={restoration} />
      <StorageSection />
      <AccountSection />
      <SectionTitle title={t('settings.about')} />
      <ListRow
        icon="document-text"
        color="teacher"
        title={t('settings.licences')}
        onPress={() => navigation.navigate('Licences')}
      />
      <LegalLinks />
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('settings.version', { version: Constants.expoConfig.version })}
      </AppText>
    </Screen>
  );
};

const styles = StyleSheet.create({ choice: { paddingBottom: 6 } });

export default SettingsScreen;
