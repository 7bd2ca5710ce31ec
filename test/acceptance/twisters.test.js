import { fireEvent, screen } from '@testing-library/react-native';
import { buildAttempt } from '../../dev/fakes/storedState';
import { advanceTime, findControl, press, setAppState } from '../renderApp';
import { pressAll } from '../renderQuiz';
import { renderFeature } from '../renderFeature';

const startTwister = async (options) => {
  await renderFeature('Twisters', options);
  await press(/^Line one/);
  fireEvent.press(findControl('Start'));
};

const listVisibleLines = () =>
  screen.queryAllByText(/^Line (one|two|three|four)$/).map(({ props }) => props.children);

test('a four-line tongue twister at 5 s per line shows each line alone and ends after 20 s', async () => {
  await startTwister();

  for (const line of ['Line one', 'Line two', 'Line three', 'Line four']) {
    await advanceTime(4_999);
    expect(listVisibleLines()).toEqual([line]);
    await advanceTime(1);
  }

  expect(screen.getByText('Well said!')).toBeOnTheScreen();
});

test('leaving the app pauses a tongue twister', async () => {
  await startTwister();

  await setAppState('background');
  await advanceTime(30_000);
  await setAppState('active');
  await advanceTime(30_000);

  expect(listVisibleLines()).toEqual(['Line one']);
});

test('a tongue twister that is left after two lines earns 2 XP', async () => {
  await startTwister();
  await advanceTime(10_000);

  await pressAll(['Back', 'Back']);

  expect(screen.getByText('2 / 20 XP')).toBeOnTheScreen();
});

describe('a daily goal that is met by practice without a Results screen', () => {
  beforeEach(async () => {
    const attempt = buildAttempt({ type: 'practice', lessonId: 'review', correct: 19, total: 19 });
    await startTwister({ slices: { progress: { openAttempts: [attempt] } } });
    await advanceTime(10_000);
    await pressAll(['Back', 'Back']);
  });

  test('is celebrated on return to Home', () => {
    expect(screen.getByText("You've met today's goal. See you tomorrow!")).toBeOnTheScreen();
  });

  test('is celebrated once', async () => {
    await press('Continue');

    expect(screen.queryByText("You've met today's goal. See you tomorrow!")).toBeNull();
  });
});
