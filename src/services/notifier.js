import * as Notifications from 'expo-notifications';

const REMINDER_ID = 'daily-word';
const STREAK_REMINDER_ID = 'streak';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// Android 13 shows its permission prompt only after a channel exists. iOS ignores channels.
const createChannel = (name, channelId = REMINDER_ID) =>
  Notifications.setNotificationChannelAsync(channelId, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });

export const notifier = {
  /** Resolves to `granted`, `denied` or `undetermined`. With `channelName`, it prompts the learner first. */
  permission: async (channelName) => {
    if (!channelName) {
      // Android 13 reports `denied` before it has ever prompted.
      const { status, canAskAgain } = await Notifications.getPermissionsAsync();
      return status === 'denied' && canAskAgain ? 'undetermined' : status;
    }
    await createChannel(channelName);
    return (await Notifications.requestPermissionsAsync()).status;
  },

  /** Replaces the daily reminder. `time` is "HH:mm" in the phone's time zone. */
  schedule: async (time, { title, body }) => {
    const [hour, minute] = time.split(':').map(Number);
    await createChannel(title);
    await Notifications.scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: { title, body, sound: 'default' },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        channelId: REMINDER_ID,
        hour,
        minute,
      },
    });
  },

  cancel: () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID),

  /** Replaces the streak reminder, which shows once, at `timeMs`. */
  scheduleStreakReminder: async (timeMs, { channelName, title, body }) => {
    await createChannel(channelName, STREAK_REMINDER_ID);
    await Notifications.scheduleNotificationAsync({
      identifier: STREAK_REMINDER_ID,
      content: { title, body, sound: 'default' },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        channelId: STREAK_REMINDER_ID,
        date: timeMs,
      },
    });
  },

  cancelStreakReminder: () => Notifications.cancelScheduledNotificationAsync(STREAK_REMINDER_ID),

  /** Calls `listener` for each tap on the daily reminder, including the one that launched the app. */
  subscribeToTaps: (listener) => {
    const handleResponse = ({ notification }) => {
      Notifications.clearLastNotificationResponse();
      if (notification.request.identifier === REMINDER_ID) listener();
    };
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
