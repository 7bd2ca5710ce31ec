import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useDependency } from '../dependencies/useDependency';
import { updateSettings } from '../settings/settingsSlice';

const DEFAULT_REMINDER_TIME = '19:00';
const PERMISSION_QUERY_KEY = ['notificationPermission'];

export const useReminderSetting = () => {
  const { t } = useTranslation();
  const notifier = useDependency('notifier');
  const TimePicker = useDependency('TimePicker');
  const queryClient = useQueryClient();
  const dispatch = useDispatch();
  const reminderTime = useSelector((state) => state.settings.reminderTime);
  // The query runs again on foreground, which is when the learner returns from the phone's settings.
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifier.permission(),
    networkMode: 'always',
  });
  const setReminderTime = (time) => dispatch(updateSettings({ reminderTime: time }));

  const setIsOn = async (isOn) => {
    const status = isOn ? await notifier.permission(t('reminder.title')) : permission;
    queryClient.setQueryData(PERMISSION_QUERY_KEY, status);
    // A refusal belongs to this phone. The setting is shared with the learner's other phones.
    if (!isOn) setReminderTime(null);
    else if (status === 'granted') setReminderTime(reminderTime ?? DEFAULT_REMINDER_TIME);
  };

  const isOn = Boolean(reminderTime) && permission === 'granted';
  return { isOn, setIsOn, permission, reminderTime, setReminderTime, TimePicker };
};
