/** Records its calls. `promptResult` is the learner's reply to the permission prompt. */
export const createFakeNotifier = () => {
  let status = 'undetermined';
  let handleTap;
  const notifier = {
    promptResult: 'granted',
    permission: jest.fn(async (channelName) => {
      if (channelName) status = notifier.promptResult;
      return status;
    }),
    schedule: jest.fn(async () => {}),
    cancel: jest.fn(async () => {}),
    scheduleStreakReminder: jest.fn(async () => {}),
    cancelStreakReminder: jest.fn(async () => {}),
    subscribeToTaps: (listener) => {
      handleTap = listener;
      return () => {};
    },
    tapReminder: () => handleTap(),
  };
  return notifier;
};
