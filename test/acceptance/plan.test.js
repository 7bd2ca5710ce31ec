import { act, screen } from '@testing-library/react-native';

import { DAY_MS } from '../../utils/dhakaTime';
import {
  answerCorrectly,
  findControl,
  leaveResults,
  press,
  renderApp,
  returnAfter,
} from '../renderApp';

const chooseSchoolExam = async (services, examDate) => {
  await press(/^Why are you learning/);
  await press(/^School or college exam/);
  await press('Continue');
  await press(/^Exam date/);
  await act(async () => services.DatePicker.mock.lastCall[0].onChange(examDate));
  await press('Done');
};

const finishFirstLesson = async () => {
  await press(/^Finish one lesson/);
  while (!screen.queryByText('Check')) await press(/^(Continue|Start)/);
  await answerCorrectly(8);
  await leaveResults();
};

test('a new learner has three tasks, none done', async () => {
  await renderApp();

  expect(screen.getByText('0 of 3 done')).toBeOnTheScreen();
});

test('a finished lesson ticks its task', async () => {
  await renderApp();

  await finishFirstLesson();

  expect(findControl(/^Finish one lesson/)).toHaveTextContent(/Done/);
});

test('the next day starts with nothing ticked', async () => {
  await renderApp();
  await finishFirstLesson();

  await returnAfter(DAY_MS);

  expect(screen.getByText('0 of 3 done')).toBeOnTheScreen();
});

test('an exam date is counted down on Home', async () => {
  const { services } = await renderApp();

  await chooseSchoolExam(services, '2027-02-27');

  expect(screen.getByText('45 days to your exam')).toBeOnTheScreen();
});

test('a near exam puts several question types into one day', async () => {
  const { services } = await renderApp();

  await chooseSchoolExam(services, '2027-01-15');

  expect(screen.getByText(/· 1 of 5$/)).toBeOnTheScreen();
});

test('a learner who finds the letters hard is sent to them first', async () => {
  await renderApp({ slices: { studyGoal: { purpose: 'work', areLettersHard: true } } });

  expect(findControl(/^Learn some letters/)).toBeOnTheScreen();
});
