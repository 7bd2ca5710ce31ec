import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, findControl, press, renderApp, signInFromLeague } from '../renderApp';
import { doubleTap, pressAll } from '../renderQuiz';

const WRONG_ANSWER = ['Continue', 'Good night', 'Check'];
const WATCH_AD = /^Watch ad/;

const hasOverlay = () =>
  screen.queryAllByTestId('double-tap-overlay', { includeHiddenElements: true }).length > 0;

test('a double tap on Delete account does not confirm the deletion', async () => {
  await renderApp();
  await signInFromLeague();
  await press('Profile');
  await press('Settings');

  await doubleTap('Delete account', 'Delete for good');

  expect(screen.getByText('Delete your account?')).toBeOnTheScreen();
});

describe.each([
  { action: 'opens a dialog', heartCount: 5, steps: WRONG_ANSWER, name: 'Close' },
  {
    action: 'closes a dialog',
    heartCount: 5,
    steps: [...WRONG_ANSWER, 'Close'],
    name: 'Keep learning',
  },
  { action: 'opens a sheet', heartCount: 1, steps: ['Continue', 'Good night'], name: 'Check' },
  { action: 'closes a sheet', heartCount: 1, steps: WRONG_ANSWER, name: 'Close' },
  { action: 'opens an ad', heartCount: 1, steps: WRONG_ANSWER, name: WATCH_AD },
  { action: 'closes an ad', heartCount: 1, steps: [...WRONG_ANSWER, WATCH_AD], name: 'Close' },
])('after the tap that $action', ({ heartCount, steps, name }) => {
  test('the app absorbs touches for 400 ms, and then takes them again', async () => {
    await renderApp({ slices: { hearts: { count: heartCount } } });
    await pressAll(steps);
    await advanceTime(500);
    expect(hasOverlay()).toBe(false);

    fireEvent.press(findControl(name));

    for (const durationMs of [0, 400]) {
      await advanceTime(durationMs);
      expect(hasOverlay()).toBe(true);
    }
    await advanceTime(100);
    expect(hasOverlay()).toBe(false);
  });
});

test('Leave cannot be pressed again while the lesson slides away', async () => {
  await renderApp();
  await pressAll([...WRONG_ANSWER, 'Close']);

  fireEvent.press(findControl('Leave'));

  expect(screen.queryByText('Leave', { includeHiddenElements: true })).toBeNull();
});

test('a double tap on Watch ad earns one heart', async () => {
  await renderApp({ slices: { hearts: { count: 1 } } });
  await pressAll(WRONG_ANSWER);

  fireEvent.press(findControl(WATCH_AD));
  await press(WATCH_AD);
  await advanceTime(15_000);
  await press('Take your heart');

  expect(screen.getByLabelText('1 heart')).toBeOnTheScreen();
});
