import * as Notifications from 'expo-notifications';

import { notifier } from './notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  setNotificationHandler: () => {},
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  scheduleNotificationAsync: jest.fn(),
}));

test('the reminder is a daily trigger with the default sound', async () => {
  await notifier.schedule('07:30', { profileId: 'guest', title: 'Title', body: 'Body' });

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    content: { sound: 'default' },
    trigger: { type: 'daily', hour: 7, minute: 30 },
  });
});

test('the channel is created before the permission prompt', async () => {
  Notifications.setNotificationChannelAsync.mockClear();

  await notifier.permission('Word of the Day');

  expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test.each([
  ['guest', 'daily-word'],
  ['guest-2', 'daily-word/guest-2'],
])('the reminder of profileId=%s has identifier=%s', async (profileId, expectedIdentifier) => {
  await notifier.schedule('07:30', { profileId, title: 'Title', body: 'Body' });

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].identifier).toBe(
    expectedIdentifier,
  );
});
