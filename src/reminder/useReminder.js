import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';

import { getDhakaDate } from '../../utils/dhakaTime';
import { selectDailyWord } from '../dailyWord/dailyWordsSlice';
import { useDependency } from '../dependencies/useDependency';

/** Keeps the scheduled reminder equal to the setting, and opens the Word of the Day when it is tapped. */
export const useReminder = (navigation) => {
  const { t } = useTranslation();
  const store = useStore();
  const notifier = useDependency('notifier');
  const reportError = useDependency('reportError');
  const reminderTime = useSelector((state) => state.settings.reminderTime);
  const title = t('reminder.title');
  const body = t('reminder.body');

  useEffect(() => {
    (reminderTime ? notifier.schedule(reminderTime, { title, body }) : notifier.cancel()).catch(
      reportError,
    );
  }, [notifier, reminderTime, title, body, reportError]);

  useEffect(
    () =>
      notifier.subscribeToTaps(() => {
        const word = selectDailyWord(store.getState(), getDhakaDate(Date.now()));
        if (word) navigation.navigate('WordEntry', { wordId: word.id });
      }),
    [notifier, navigation, store],
  );
};
