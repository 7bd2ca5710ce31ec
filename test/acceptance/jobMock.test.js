import { screen } from '@testing-library/react-native';

import { advanceTime, findControl, press, waitUntilIdle } from '../renderApp';
import { openJobTab } from '../renderBank';
import { handInPaper, openQuestion } from '../renderPaper';
import { doubleTap, pressAll } from '../renderQuiz';

const startMock = async () => {
  const app = await openJobTab({ isMetered: false });
  await pressAll([/^BCS preliminary/, 'Start the test']);
  return app;
};

const sitMock = async () => {
  const app = await startMock();
  await pressAll(['Right meaning', 'Next', 'Wrong meaning']);
  await handInPaper();
  return app;
};

test('on mobile data, a mock first offers the bank with its size', async () => {
  await openJobTab();

  await press(/^BCS preliminary/);

  expect(findControl(/^Download/)).toHaveTextContent(/1 KB/);
});

test("a double tap on the bank's download does not close its dialog", async () => {
  const { backend } = await openJobTab();
  await press(/^BCS preliminary/);
  backend.isReachable = false;

  await doubleTap(/^Download/, 'Close');

  expect(screen.getByText('Cancel download')).toBeOnTheScreen();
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

describe('answering in any order', () => {
  test('a skipped question can be answered later', async () => {
    await startMock();
    await pressAll(['Next', 'Right meaning', 'Next', 'Right meaning']);

    await openQuestion(1);
    await press('Right meaning');
    await handInPaper();

    expect(screen.getByText(/^3 right, 0 wrong, 0 skipped/)).toBeOnTheScreen();
  });

  test('a wrong answer that is corrected loses nothing and creates no Mistake', async () => {
    const { readStoredState } = await startMock();
    await pressAll(['Wrong meaning', 'Next']);

    await openQuestion(1);
    await press('Right meaning');
    await handInPaper();

    expect(screen.getByText(/^1 right, 0 wrong, 2 skipped/)).toBeOnTheScreen();
    expect(await readStoredState()).not.toHaveProperty('mistakes');
  });

  test('a cleared answer counts as skipped', async () => {
    await startMock();

    await pressAll(['Wrong meaning', 'Clear answer']);
    await handInPaper();

    expect(screen.getByText(/^0 right, 0 wrong, 3 skipped/)).toBeOnTheScreen();
  });

  test('the navigator tells answered questions from skipped ones', async () => {
    await startMock();

    await pressAll(['Next', 'Right meaning']);

    expect(findControl('Question 1, not answered')).toBeOnTheScreen();
    expect(findControl('Question 2, answered')).toBeOnTheScreen();
  });

  test('the hand-in question counts the skipped questions', async () => {
    await startMock();

    await pressAll(['Next', 'Next', 'Right meaning', 'Hand in']);

    expect(screen.getByText(/^2 questions are not answered/)).toBeOnTheScreen();
  });

  test('declining the hand-in opens the list of questions', async () => {
    await startMock();

    await pressAll(['Next', 'Next', 'Hand in', 'Not yet']);

    expect(screen.getByText('All questions')).toBeOnTheScreen();
  });

  test('a double tap on Next moves on by one question', async () => {
    await startMock();

    await doubleTap('Next', 'Next');

    expect(screen.getByText('Question 2 of 3')).toBeOnTheScreen();
  });
});

describe('a kill', () => {
  test('reopens the same question with its choice', async () => {
    const { restartApp } = await startMock();
    await pressAll(['Next', 'Wrong meaning']);

    await restartApp();

    expect(screen.getByText('Question 2 of 3')).toBeOnTheScreen();
    expect(findControl('Wrong meaning')).toBeChecked();
  });

  test('refunds at most five seconds', async () => {
    const { readStoredState } = await startMock();

    for (let second = 0; second < 34; second += 1) await advanceTime(1000);

    const [{ draft }] = Object.values((await readStoredState()).quizzes.byId);
    expect(draft.elapsedMs).toBeGreaterThanOrEqual(30_000);
  });

  test('resumes the clock where it stopped', async () => {
    const { restartApp } = await startMock();
    await advanceTime(50_000);

    await restartApp();

    expect(screen.getByRole('timer')).toHaveTextContent(/0:5\d/);
  });
});

describe('the end of a mock', () => {
  test('at zero, the chosen answers are handed in', async () => {
    await startMock();
    await press('Right meaning');

    await advanceTime(108_000);
    await waitUntilIdle();

    expect(screen.getByText(/^Time is up/)).toBeOnTheScreen();
    expect(screen.getByText(/^1 right, 0 wrong, 2 skipped/)).toBeOnTheScreen();
  });

  test('only a wrong answer creates a Mistake', async () => {
    const { readStoredState } = await sitMock();

    expect(Object.keys((await readStoredState()).mistakes)).toHaveLength(1);
  });

  test('a skipped question counts as seen, since the result shows its key', async () => {
    const { readStoredState } = await sitMock();

    expect(Object.keys((await readStoredState()).bankAnswers)).toHaveLength(3);
  });

  test('Close asks first, also when the last question is answered', async () => {
    await startMock();
    await pressAll(['Next', 'Next', 'Right meaning']);

    await press('Close');

    expect(screen.getByText(/^If you leave, you'll get no score/)).toBeOnTheScreen();
  });

  test('leaving early records only the answered questions', async () => {
    await startMock();

    await pressAll(['Next', 'Right meaning', 'Close', 'Leave']);

    expect(screen.getByText(/^1 of 3 seen, 1 right/)).toBeOnTheScreen();
  });
});
