import { screen } from '@testing-library/react-native';
import { DAY_MS, EPOCH_TIMESTAMP } from '../../utils/dhakaTime';
import { buildContent } from '../fakes/content';
import {
  advanceTime,
  answerCorrectly,
  findControl,
  leaveResults,
  press,
  returnAfter,
  submitChoice,
} from '../renderApp';
import { pressAll } from '../renderQuiz';
import { renderFeature } from '../renderFeature';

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
