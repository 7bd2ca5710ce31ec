import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getDhakaDate } from '../../utils/dhakaTime';
import { useRuntime } from '../runtime/RuntimeContext';

/** Keeps the scheduled reminder equal to the setting, and opens the Word of the Day when it is tapped. */
export const useReminder = (navigation) => {
  const { t } = useTranslation();
  const { store, services, reportError } = useRuntime();
  const { notifier } = services;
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
        const today = getDhakaDate(Date.now());
        const dailyWord = store.getState().dailyWords.find(({ date }) => date === today);
        if (dailyWord) navigation.navigate('WordEntry', { wordId: dailyWord.word.id });
      }),
    [notifier, navigation, store],
  );
};
