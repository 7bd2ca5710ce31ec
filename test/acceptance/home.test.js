import { fireEvent, screen } from '@testing-library/react-native';

import { buildAttempt } from '../../dev/fakes/storedState';
import { press, renderApp, waitUntilIdle } from '../renderApp';

const pressDictionaryTile = async () => {
  fireEvent.press(screen.getByRole('button', { name: 'Dictionary' }));
  await waitUntilIdle();
};

const expectRandomWords = () => {
  expect(screen.getByRole('tab', { name: 'Dictionary' })).toBeSelected();
  expect(screen.queryAllByTestId('word-row')).toHaveLength(20);
};

test('the Dictionary tile opens the dictionary a second time', async () => {
  await renderApp({ isMetered: false });
  await pressDictionaryTile();
  await press('Home');

  await pressDictionaryTile();

  expectRandomWords();
});

test('the Dictionary tile lists words after a visit by the tab', async () => {
  await renderApp({ isMetered: false });
  await press('Dictionary');
  await press('Home');

  await pressDictionaryTile();

  expectRandomWords();
});

describe('the streak calendar', () => {
  const openCalendar = async () => {
    jest.setSystemTime(Date.parse('2027-01-11T06:00:00Z'));
    await renderApp({ slices: { progress: { openAttempts: [buildAttempt({ daysAgo: 20 })] } } });
    await press('0-day streak');
  };

  test('names its month', async () => {
    await openCalendar();

    expect(screen.getByRole('heading', { name: 'January 2027' })).toBeOnTheScreen();
  });

  test('shows a goal that was met last month', async () => {
    await openCalendar();

    await press('Previous month');

    expect(screen.getByLabelText('22 December 2026: goal met')).toBeOnTheScreen();
  });
});
