import { fireEvent, screen } from '@testing-library/react-native';

import { buildAttempt } from '../../dev/fakes/storedState';
import { DAY_MS, EPOCH_TIMESTAMP } from '../../utils/dhakaTime';
import { buildContent } from '../fakes/content';
import {
  advanceTime,
  answerCorrectly,
  findControl,
  leaveResults,
  press,
  renderApp,
  returnAfter,
  setAppState,
  submitChoice,
  typeText,
} from '../renderApp';
import { pressAll } from '../renderQuiz';

const buildDueMistake = (exerciseId) => ({
  [exerciseId]: {
    exerciseId,
    chunkId: 'unit-1',
    wrongCount: 1,
    correctStreak: 0,
    dueAt: '2027-01-12T18:00:00Z',
    resolved: false,
    updatedAt: EPOCH_TIMESTAMP,
  },
});

const renderFeature = async (name, options) => {
  const app = await renderApp(options);
  await press(name);
  return app;
};

const startTwister = async (options) => {
  await renderFeature('Twisters', options);
  await press(/^Line one/);
  fireEvent.press(findControl('Start'));
};

const listVisibleLines = () =>
  screen.queryAllByText(/^Line (one|two|three|four)$/).map(({ props }) => props.children);

test('a mistake answered correctly on its three due dates is resolved and the drill is empty', async () => {
  const { readStoredState } = await renderFeature('Mistakes, 1 due', {
    slices: { mistakes: buildDueMistake('u01-l1-1') },
  });

  for (const waitDayCount of [3, 7, 30]) {
    await press('Start');
    await answerCorrectly(1);
    await leaveResults();
    await returnAfter(waitDayCount * DAY_MS);
  }

  expect((await readStoredState()).mistakes['u01-l1-1'].resolved).toBe(true);
  expect(screen.getByText('No mistakes to review')).toBeOnTheScreen();
});

test('a mistake from a dialogue lesson can reopen its dialogue', async () => {
  const content = buildContent();
  content.units[0].lessons[0].dialogue = [
    { speaker: 'Joy', textEn: 'I am a student.', textBn: 'আমি ছাত্র।' },
  ];
  await renderFeature('Mistakes, 1 due', {
    content,
    slices: { mistakes: buildDueMistake('u01-l1-1') },
  });
  await press('Start');

  await press('See the conversation again');

  expect(screen.getByText('I am a student.')).toBeOnTheScreen();
});

test('a wrong answer in the Mistakes drill costs no heart', async () => {
  await renderFeature('Mistakes, 1 due', { slices: { mistakes: buildDueMistake('u01-l1-1') } });
  await press('Start');

  await submitChoice('Good night');
  await press('Got it');
  await leaveResults();
  await press('Back');

  expect(findControl('5 hearts')).toBeOnTheScreen();
});

test('practising a mistake before it is due changes no schedule and gives no XP', async () => {
  const mistakes = {
    'u01-l1-1': { ...buildDueMistake('u01-l1-1')['u01-l1-1'], dueAt: '2027-01-15T18:00:00Z' },
  };
  const { readStoredState } = await renderFeature('Mistakes', { slices: { mistakes } });
  expect(screen.getByText(/returns on 16 January 2027/)).toBeOnTheScreen();

  await press('Practise now');
  await answerCorrectly(1);

  expect(screen.queryByText('XP')).toBeNull();
  expect((await readStoredState()).mistakes).toEqual(mistakes);
});

test('a mistake whose exercise was unpublished disappears', async () => {
  await renderFeature('Mistakes', { slices: { mistakes: buildDueMistake('removed-exercise') } });

  expect(screen.getByText('No mistakes to review')).toBeOnTheScreen();
});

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

test('a listening clip plays slowly on request', async () => {
  const { services } = await renderFeature('Listening');
  await press(/^v and b/);

  await press('Play slowly');

  expect(services.audio.playClip.mock.calls).toEqual([
    ['file:///van.mp3', 1],
    ['file:///van.mp3', 0.75],
  ]);
});

test('a listening level can be downloaded in advance', async () => {
  await renderFeature('Listening');

  await press(/1 clip · 8 KB/);

  expect(screen.getByText("This level's audio works offline.")).toBeOnTheScreen();
});

test('a practice card shows the times completed and the average score', async () => {
  await renderFeature('Listening');
  await press(/^v and b/);

  await submitChoice('A van.');
  await press('Continue');
  await leaveResults();

  expect(screen.getByText(/Done once · average 100%/)).toBeOnTheScreen();
});

test('a model answer is found by a word of its title', async () => {
  await renderFeature('Writing');

  await typeText('Search titles', ' RAINY ');
  await press(/^A Rainy Day/);

  expect(screen.getByText('I read books when it rains.')).toBeOnTheScreen();
});

test('content that was never downloaded shows the offline state', async () => {
  const { setOnline } = await renderApp();
  await setOnline(false);

  await press('Grammar');

  expect(screen.getByText(/This isn't on your phone yet/)).toBeOnTheScreen();
});

const leaveDrillAfterTwoAnswers = async () => {
  const mistakes = Object.assign({}, ...['u01-l1-1', 'u01-l1-2', 'u01-l1-3'].map(buildDueMistake));
  await renderFeature('Mistakes, 3 due', { slices: { mistakes } });
  await press('Start');
  await answerCorrectly(2);
  await press('Close');
};

test('the dialog for leaving a drill says that the answers are kept', async () => {
  await leaveDrillAfterTwoAnswers();

  expect(screen.getByText(/^Your answers so far are kept/)).toBeOnTheScreen();
});

test('leaving a drill after two right answers gives 2 XP', async () => {
  await leaveDrillAfterTwoAnswers();

  await pressAll(['Leave', 'Back']);

  expect(screen.getByText('2 / 20 XP')).toBeOnTheScreen();
});

test('a wrong answer in early practice starts the mistake again', async () => {
  const mistake = {
    ...buildDueMistake('u01-l1-1')['u01-l1-1'],
    correctStreak: 2,
    dueAt: '2027-01-18T18:00:00Z',
  };
  await renderFeature('Mistakes', { slices: { mistakes: { 'u01-l1-1': mistake } } });

  await pressAll(['Practise now', 'Good night', 'Check', 'Got it', 'Continue']);

  expect(screen.getByText(/returns on 14 January 2027/)).toBeOnTheScreen();
});

describe('a drill with one of two mistakes on the phone', () => {
  const renderMistakes = () => {
    const missingMistake = {
      ...buildDueMistake('connectors-1')['connectors-1'],
      chunkId: 'grammar-connectors',
    };
    const mistakes = { 'connectors-1': missingMistake, ...buildDueMistake('u01-l1-2') };
    return renderFeature('Mistakes, 2 due', { slices: { mistakes } });
  };

  test('plays that one, and says how many are missing', async () => {
    const { backend } = await renderMistakes();
    backend.isReachable = false;

    await press('Start');

    expect(screen.getByText('Question 2')).toBeOnTheScreen();
    expect(screen.getByText(/^1 mistake isn't on this phone/)).toBeOnTheScreen();
  });

  test('starts within 4 s when the server never answers', async () => {
    const { backend } = await renderMistakes();
    backend.intercept = () => new Promise(() => {});

    await press('Start');
    await advanceTime(4_000);

    expect(screen.getByText('Question 2')).toBeOnTheScreen();
  });
});

test('listening questions that were read as text save no listening score', async () => {
  await renderFeature('Listening');

  await pressAll([/^v and b/, "Can't listen now", 'A van.', 'Check', 'Continue', 'Continue']);

  expect(findControl(/^v and b/)).not.toHaveTextContent(/average/);
});

test('listening practice earns 1 XP for a right answer', async () => {
  await renderFeature('Listening');

  await pressAll([/^v and b/, 'A van.', 'Check', 'Continue']);

  expect(screen.getByLabelText('+1 XP')).toBeOnTheScreen();
});

test('a tongue twister that is left after two lines earns 2 XP', async () => {
  await startTwister();
  await advanceTime(10_000);

  await pressAll(['Back', 'Back']);

  expect(screen.getByText('2 / 20 XP')).toBeOnTheScreen();
});

test('a drill with none of its mistakes on the phone says so and keeps them', async () => {
  const mistake = {
    ...buildDueMistake('connectors-1')['connectors-1'],
    chunkId: 'grammar-connectors',
  };
  const { backend, readStoredState } = await renderFeature('Mistakes, 1 due', {
    slices: { mistakes: { 'connectors-1': mistake } },
  });
  backend.isReachable = false;

  await press('Start');

  expect(screen.getByText(/^1 mistake isn't on this phone/)).toBeOnTheScreen();
  expect(Object.keys((await readStoredState()).mistakes)).toEqual(['connectors-1']);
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
