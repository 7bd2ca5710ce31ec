import { fireEvent, screen } from '@testing-library/react-native';

import { press, renderApp, waitUntilIdle } from '../../test/renderApp';

test("refusing notifications on this phone keeps the learner's reminder time", async () => {
  const { services, readStoredState } = await renderApp({
    slices: { settings: { uiLanguage: 'en', reminderTime: '07:30' } },
  });
  services.notifier.promptResult = 'denied';
  await press('Profile');
  await press('Settings');

  fireEvent(screen.getByLabelText('Word of the Day reminder'), 'valueChange', true);
  await waitUntilIdle();

  expect(screen.getByText('Reminders off — allow notifications')).toBeOnTheScreen();
  expect((await readStoredState()).settings.reminderTime).toBe('07:30');
});
