import * as Notifications from 'expo-notifications';

const REMINDER_ID = 'daily-word';
const STREAK_REMINDER_ID = 'streak';
const FIRST_PROFILE_ID = 'guest';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// Each profile has its own notifications. The first profile's keep the ids that release 1.0 scheduled.
const buildIdentifier = (reminderId, profileId) =>
  profileId === FIRST_PROFILE_ID ? reminderId : `${reminderId}/${profileId}`;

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

  /** Replaces the daily reminder of `profileId`. `time` is "HH:mm" in the phone's time zone. */
  schedule: async (time, { profileId, channelName, title, body }) => {
    const [hour, minute] = time.split(':').map(Number);
    await createChannel(channelName);
    await Notifications.scheduleNotificationAsync({
      identifier: buildIdentifier(REMINDER_ID, profileId),
      content: { title, body, sound: 'default' },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        channelId: REMINDER_ID,
        hour,
        minute,
      },
    });
  },

  cancel: (profileId) =>
    Notifications.cancelScheduledNotificationAsync(buildIdentifier(REMINDER_ID, profileId)),

  /** Replaces the streak reminder of `profileId`, which shows once, at `timeMs`. */
  scheduleStreakReminder: async (timeMs, { profileId, channelName, title, body }) => {
    await createChannel(channelName, STREAK_REMINDER_ID);
    await Notifications.scheduleNotificationAsync({
      identifier: buildIdentifier(STREAK_REMINDER_ID, profileId),
      content: { title, body, sound: 'default' },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        channelId: STREAK_REMINDER_ID,
        date: timeMs,
      },
    });
  },

  cancelStreakReminder: (profileId) =>
    Notifications.cancelScheduledNotificationAsync(buildIdentifier(STREAK_REMINDER_ID, profileId)),

  /** Calls `listener` for each tap on the daily reminder, including the one that launched the app. */
  subscribeToTaps: (listener) => {
    const handleResponse = ({ notification }) => {
      Notifications.clearLastNotificationResponse();
      if (notification.request.identifier.startsWith(REMINDER_ID)) listener();
    };
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
