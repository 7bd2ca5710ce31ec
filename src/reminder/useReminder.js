import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';

import { getDhakaDate } from '../../utils/dhakaTime';
import { selectDailyWord } from '../dailyWord/dailyWordsSlice';
import { useDependency } from '../dependencies/useDependency';
import { selectProfileId } from '../owner/ownerSlice';
import { useReminderTitle } from './useReminderTitle';

/** Keeps this profile's reminder equal to its setting, and opens the Word of the Day when it is tapped. */
export const useReminder = (navigation) => {
  const { t } = useTranslation();
  const store = useStore();
  const notifier = useDependency('notifier');
  const reportError = useDependency('reportError');
  const reminderTime = useSelector((state) => state.settings.reminderTime);
  const profileId = useSelector(selectProfileId);
  const channelName = t('reminder.title');
  const title = useReminderTitle(channelName);
  const body = t('reminder.body');

  useEffect(() => {
    (reminderTime
      ? notifier.schedule(reminderTime, { profileId, channelName, title, body })
      : notifier.cancel(profileId)
    ).catch(reportError);
  }, [notifier, reminderTime, profileId, channelName, title, body, reportError]);

  useEffect(
    () =>
      notifier.subscribeToTaps(() => {
        const word = selectDailyWord(store.getState(), getDhakaDate(Date.now()));
        if (word) navigation.navigate('WordEntry', { wordId: word.id });
      }),
    [notifier, navigation, store],
  );
};
