import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../utils/dhakaTime';
import { advanceTime, findControl, press, renderApp, typeText } from '../renderApp';
import { doubleTap, pressAll } from '../renderQuiz';

const startExam = async () => {
  const app = await renderApp();
  await pressAll(['Exam practice', /^SSC mock test/]);
  return app;
};

/** Asks for a mock test with one topic on the phone, a connection and no server. */
const startExamWithoutServer = async () => {
  const { backend } = await renderApp();
  await pressAll(['Grammar', /^Connectors/, 'Back', 'Back', 'Exam practice']);
  backend.isReachable = false;
  await press(/^SSC mock test/);
};

test('the exams area counts the days to the exam', async () => {
  await renderApp({ slices: { studyGoal: { purpose: 'ssc', examDate: '2027-02-27' } } });

  await press('Exam practice');

  expect(screen.getByLabelText('45 days to your exam')).toBeOnTheScreen();
});

test('a mock test gives its score and weakest topic only at the end', async () => {
  await startExam();

  await press('Good morning');
  await press('Next');
  await typeText('Type your answer in English', ' Goes ');
  await press('Next');
  await press('Good night');
  await press('Next');
  await press('Skip');

  expect(screen.getByText('2 / 4')).toBeOnTheScreen();
  expect(findControl(/Revise your weakest topic/)).toHaveTextContent(/Connectors/);
});

test('a mock test resumes after the app is killed, with its used time deducted', async () => {
  const { restartApp } = await startExam();
  await advanceTime(5 * MINUTE_MS);
  await press('Skip');

  await restartApp();

  expect(screen.getByLabelText('Type your answer in English')).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent(/19:5\d/);
});

test('offline, a mock test is drawn from the downloaded topics', async () => {
  const { setOnline } = await renderApp();
  await pressAll(['Grammar', /^Connectors/, 'Back', 'Back', 'Exam practice']);
  await setOnline(false);

  await pressAll([/^SSC mock test/, 'Take the short test']);

  expect(screen.getByText('Question 1')).toBeOnTheScreen();
});

test('a mock test ends when its time is up', async () => {
  await startExam();

  await advanceTime(25 * MINUTE_MS);
  await advanceTime(1_000);

  expect(screen.getByText('0 / 4')).toBeOnTheScreen();
});

test('at time-up the entered answer is handed in, with a message', async () => {
  await startExam();
  await press('Good morning');

  await advanceTime(25 * MINUTE_MS);
  await advanceTime(1_000);

  expect(screen.getByText('1 / 4')).toBeOnTheScreen();
  expect(screen.getByText(/^Time is up/)).toBeOnTheScreen();
});

test('a restart does not refund the time of the question on screen', async () => {
  const { restartApp } = await startExam();
  await advanceTime(5 * MINUTE_MS);

  await restartApp();

  expect(screen.getByRole('timer')).toHaveTextContent(/19:5\d/);
});

test('a double tap on Skip skips one question', async () => {
  await startExam();

  await doubleTap('Skip', 'Skip');

  expect(screen.getByText('Question 2 of 4')).toBeOnTheScreen();
});

test('without the server, a mock test says how short it will be', async () => {
  await startExamWithoutServer();

  expect(screen.getByText('Only 2 of 30 questions are on this phone')).toBeOnTheScreen();
});

test('a shortened mock test does not count in the average', async () => {
  await startExamWithoutServer();

  await pressAll(['Take the short test', 'Skip', 'Skip', 'Continue']);

  expect(findControl(/^30 questions · 25 minutes/)).not.toHaveTextContent(/average/);
});

test('a mock test earns 1 XP for a right answer', async () => {
  await startExam();

  await pressAll(['Good morning', 'Next', 'Skip', 'Skip', 'Skip']);

  expect(screen.getByText('You earned 1 XP')).toBeOnTheScreen();
});
