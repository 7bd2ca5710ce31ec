import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export const haptics = {
  // A phone without a vibration motor rejects the call.
  notifyResult: (isSuccess) =>
    notificationAsync(
      isSuccess ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
    ).catch(() => {}),
};
