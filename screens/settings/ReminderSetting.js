import { useState } from 'react';
import { Linking } from 'react-native';

import { localiseDigits } from '../../src/i18n/format';
import { useLocale } from '../../src/i18n/useLocale';
import { useReminderSetting } from '../../src/reminder/useReminderSetting';
import AppText from '../../src/ui/AppText';
import Chip from '../../src/ui/Chip';
import Row from '../../src/ui/Row';
import TextButton from '../../src/ui/TextButton';
import SwitchRow from './SwitchRow';

const ReminderSetting = () => {
  const { t, language } = useLocale();
  const {
    isOn,
    setIsOn,
    permission,
    reminderTime,
    setReminderTime,
    TimePicker,
    isStreakReminderOn,
    setIsStreakReminderOn,
  } = useReminderSetting();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <SwitchRow label={t('settings.reminder')} isOn={isOn} onChange={setIsOn} />
      {permission === 'denied' && (
        <TextButton
          icon="notifications-off"
          color="error"
          label={t('settings.reminderDenied')}
          onPress={() => Linking.openSettings()}
        />
      )}
      {isOn && (
        <Row isSpread>
          <AppText>{t('settings.reminderTime')}</AppText>
          <Chip
            icon="alarm"
            iconColor="primary"
            label={localiseDigits(reminderTime, language)}
            onPress={() => setIsPickerOpen(!isPickerOpen)}
          />
        </Row>
      )}
      {isOn && isPickerOpen && (
        <TimePicker
          time={reminderTime}
          onChange={setReminderTime}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      <SwitchRow
        label={t('reminder.streak.setting')}
        isOn={isStreakReminderOn}
        onChange={setIsStreakReminderOn}
      />
    </>
  );
};

export default ReminderSetting;
