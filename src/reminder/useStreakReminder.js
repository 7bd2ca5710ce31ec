import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { addDays, getDayStartMs, HOUR_MS } from '../../utils/dhakaTime';
import { useDependency } from '../dependencies/useDependency';
import { selectNowMs, selectToday } from '../environment/environmentSlice';
import { selectProfileId } from '../owner/ownerSlice';
import { selectIsGoalMet, selectStreak } from '../progress/progressSelectors';
import { useReminderTitle } from './useReminderTitle';

const EVENING_MS = 20.5 * HOUR_MS;

/** Returns the next evening on which the streak is at risk, or null. */
const selectReminderMs = (state) => {
  if (!state.settings.isStreakReminderOn || selectStreak(state).streakDays === 0) return null;
  const date = addDays(selectToday(state), selectIsGoalMet(state) ? 1 : 0);
  const timeMs = getDayStartMs(date) + EVENING_MS;
  return timeMs > selectNowMs(state) ? timeMs : null;
};

/** Keeps one notification scheduled for that evening. Meeting the goal moves it to the next. */
export const useStreakReminder = () => {
  const { t } = useTranslation();
  const notifier = useDependency('notifier');
  const reportError = useDependency('reportError');
  const timeMs = useSelector(selectReminderMs);
  const streakDays = useSelector((state) => selectStreak(state).streakDays);
  const profileId = useSelector(selectProfileId);
  const title = useReminderTitle(t('reminder.streak.title', { count: streakDays }));

  useEffect(() => {
    const reminder = {
      profileId,
      channelName: t('reminder.streak.setting'),
      title,
      body: t('reminder.streak.body'),
    };
    (timeMs
      ? notifier.scheduleStreakReminder(timeMs, reminder)
      : notifier.cancelStreakReminder(profileId)
    ).catch(reportError);
  }, [notifier, timeMs, profileId, title, t, reportError]);
};
