import { screen } from '@testing-library/react-native';

import { readJson } from '../../dev/fixtures/contentFiles';
import { buildContent } from '../fakes/content';
import { findControl, press, renderApp, submitChoice } from '../renderApp';
import { pressAll } from '../renderQuiz';

const BCS_PATTERN = {
  ...readJson('exam-patterns.json').find(({ id }) => id === 'bcs'),
  questionCount: 3,
  literatureCount: 0,
  durationSeconds: 108,
};

const buildExercise = (number) => ({
  id: `bank-idioms-${number}`,
  type: 'mcq',
  promptEn: `Idiom ${number}`,
  promptBn: 'অর্থ কী?',
  options: ['Right meaning', 'Wrong meaning'],
  answer: ['Right meaning'],
  audioUrl: null,
  explanationBn: 'এটাই অর্থ।',
});

const IDIOMS = {
  id: 'idioms',
  order: 1,
  area: 'language',
  titleEn: 'Idioms',
  titleBn: 'বাগধারা',
  notes: [
    { id: 'colours', titleEn: 'Colour idioms', titleBn: 'রং', bodyBn: 'লাল ফিতা মানে দেরি।' },
  ],
  exercises: [1, 2, 3].map(buildExercise),
};

const openJobTab = async (options) => {
  const content = { ...buildContent(), examPatterns: [BCS_PATTERN], bankTopics: [IDIOMS] };
  const app = await renderApp({ content, ...options });
  await pressAll(['Exam practice', 'Job exams']);
  return app;
};

const startMock = async () => {
  const app = await openJobTab({ isMetered: false });
  await pressAll([/^BCS preliminary/, 'Start the test']);
  return app;
};

const sitMock = async () => {
  const app = await startMock();
  await pressAll(['Right meaning', 'Next', 'Wrong meaning', 'Next', 'Skip']);
  return app;
};

test('on mobile data, a mock first offers the bank with its size', async () => {
  await openJobTab();

  await press(/^BCS preliminary/);

  expect(findControl(/^Download/)).toHaveTextContent(/1 KB/);
});

test("a mock has its exam's time", async () => {
  await startMock();

  expect(screen.getByRole('timer')).toHaveTextContent(/1:4\d/);
});

test('a time that is no whole number of minutes is stated exactly', async () => {
  await openJobTab();

  expect(screen.getByText('3 questions · 1 min 48 s')).toBeOnTheScreen();
});

test('a wrong answer in a BCS mock loses half a mark, and a skipped one nothing', async () => {
  await sitMock();

  expect(screen.getByText('0.5 / 3')).toBeOnTheScreen();
});

test("a mock's marks are listed after a restart", async () => {
  const { restartApp } = await sitMock();

  await restartApp();
  if (screen.queryByText('Great!')) await press('Great!');
  await pressAll(['Exam practice', 'Job exams']);

  expect(screen.getByText('0.5 / 3')).toBeOnTheScreen();
});

test("a mock ticks off the plan's mock test", async () => {
  const { readStoredState } = await sitMock();

  expect((await readStoredState()).activity.questionCounts).toEqual({ exam: 3 });
});

test('a topic counts the questions that were seen, also when practice is left early', async () => {
  await openJobTab();
  await pressAll([/^Idioms/, /^Practise/]);

  await submitChoice('Right meaning');
  await pressAll(['Continue', 'Close', 'Leave']);

  expect(screen.getByText('1 of 3 seen, 1 right')).toBeOnTheScreen();
});

test('a revision note opens', async () => {
  await openJobTab();

  await pressAll([/^Idioms/, /^Colour idioms/]);

  expect(screen.getByText('লাল ফিতা মানে দেরি।')).toBeOnTheScreen();
});
