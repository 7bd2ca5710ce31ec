import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Linking } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { localiseDigits } from '../../src/i18n/format';
import { useLocale } from '../../src/i18n/useLocale';
import { useRuntime } from '../../src/runtime/RuntimeContext';
import { updateSettings } from '../../src/settings/settingsSlice';
import AppText from '../../src/ui/AppText';
import Chip from '../../src/ui/Chip';
import Row from '../../src/ui/Row';
import TextButton from '../../src/ui/TextButton';
import SwitchRow from './SwitchRow';

const DEFAULT_REMINDER_TIME = '19:00';
const PERMISSION_QUERY_KEY = ['notificationPermission'];

const ReminderSetting = () => {
  const { t, language } = useLocale();
  const { services, queryClient } = useRuntime();
  const { notifier, TimePicker } = services;
  const dispatch = useDispatch();
  const reminderTime = useSelector((state) => state.settings.reminderTime);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // The query runs again on foreground, which is when the learner returns from the phone's settings.
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifier.permission(),
    networkMode: 'always',
  });
  const setReminderTime = (time) => dispatch(updateSettings({ reminderTime: time }));

  const handleToggle = async (isOn) => {
    const status = isOn ? await notifier.permission(t('reminder.title')) : permission;
    queryClient.setQueryData(PERMISSION_QUERY_KEY, status);
    setReminderTime(isOn && status === 'granted' ? (reminderTime ?? DEFAULT_REMINDER_TIME) : null);
  };

  const isOn = Boolean(reminderTime) && permission === 'granted';
  return (
    <>
      <SwitchRow label={t('settings.reminder')} isOn={isOn} onChange={handleToggle} />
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
    </>
  );
};

export default ReminderSetting;
