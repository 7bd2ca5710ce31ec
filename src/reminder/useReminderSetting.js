import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useDependency } from '../dependencies/useDependency';
import { selectSettings, updateSettings } from '../settings/settingsSlice';

const DEFAULT_REMINDER_TIME = '19:00';
const PERMISSION_QUERY_KEY = ['notificationPermission'];

export const useReminderSetting = () => {
  const { t } = useTranslation();
  const notifier = useDependency('notifier');
  const TimePicker = useDependency('TimePicker');
  const queryClient = useQueryClient();
  const dispatch = useDispatch();
  const { reminderTime, isStreakReminderOn } = useSelector(selectSettings);
  // The query runs again on foreground, which is when the learner returns from the phone's settings.
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifier.permission(),
    networkMode: 'always',
  });
  const setReminderTime = (time) => dispatch(updateSettings({ reminderTime: time }));

  // A refusal belongs to this phone, and changes no setting: those are shared with other phones.
  const requestPermission = async () => {
    const status = await notifier.permission(t('reminder.title'));
    queryClient.setQueryData(PERMISSION_QUERY_KEY, status);
    return status === 'granted';
  };

  const setIsOn = async (isOn) => {
    if (!isOn) setReminderTime(null);
    else if (await requestPermission()) setReminderTime(reminderTime ?? DEFAULT_REMINDER_TIME);
  };

  const setIsStreakReminderOn = async (isOn) => {
    if (!isOn || (await requestPermission()))
      dispatch(updateSettings({ isStreakReminderOn: isOn }));
  };

  const isOn = Boolean(reminderTime) && permission === 'granted';
  return {
    isOn,
    setIsOn,
    permission,
    reminderTime,
    setReminderTime,
    TimePicker,
    isStreakReminderOn: isStreakReminderOn && permission === 'granted',
    setIsStreakReminderOn,
  };
};
