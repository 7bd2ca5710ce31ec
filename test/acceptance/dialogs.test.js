import { screen } from '@testing-library/react-native';

import { press, renderApp, signInFromLeague } from '../renderApp';
import { doubleTap } from '../renderQuiz';

test('a double tap on Delete account does not confirm the deletion', async () => {
  await renderApp();
  await signInFromLeague();
  await press('Profile');
  await press('Settings');

  await doubleTap('Delete account', 'Delete for good');

  expect(screen.getByText('Delete your account?')).toBeOnTheScreen();
});
