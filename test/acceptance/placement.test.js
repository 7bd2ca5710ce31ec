import { fireEvent, screen } from '@testing-library/react-native';

import { buildContent } from '../fakes/content';
import {
  answerCorrectly,
  findControl,
  leaveResults,
  press,
  renderApp,
  submitChoice,
  waitUntilIdle,
} from '../renderApp';

const buildWholeCourse = () => {
  const content = buildContent();
  const [unit] = content.units;
  const units = Array.from({ length: 17 }, (_, index) => index + 1).concat(
    24,
    25,
    32,
    40,
    48,
    56,
    57,
  );
  return { ...content, units: units.map((id) => ({ ...unit, id })) };
};

const renderCourse = (slices) => renderApp({ content: buildWholeCourse(), slices });

const answerUntilResult = async (option) => {
  while (screen.queryByText('Check')) {
    await submitChoice(option);
    await press(/^(Continue|Got it)$/);
  }
};

const startPlacement = async () => {
  await press(/^Find my level/);
  await press(/^Start/);
};

test('a learner who answers everything rightly starts at unit 57', async () => {
  await renderCourse();
  await startPlacement();

  await answerUntilResult('Good morning');

  expect(screen.getByText('You start at Unit 57')).toBeOnTheScreen();
});

test('a learner who answers everything wrongly starts at unit 1', async () => {
  await renderCourse();
  await startPlacement();

  await answerUntilResult('Good night');

  expect(screen.getByText('You start at Unit 1')).toBeOnTheScreen();
});

test('placement costs no heart and makes no mistake', async () => {
  const { readStoredState } = await renderCourse({ hearts: { count: 1 }, mistakes: {} });
  await startPlacement();

  await answerUntilResult('Good night');

  const { hearts, mistakes = {} } = await readStoredState();
  expect(hearts.count).toBe(1);
  expect(mistakes).toEqual({});
});

test('placement says so when its tests cannot be downloaded', async () => {
  const { setOnline } = await renderCourse();
  await setOnline(false);

  await startPlacement();

  expect(screen.getByText(/^We can't reach Moyna/)).toBeOnTheScreen();
});

test('Home stops offering a placement that has been taken', async () => {
  await renderCourse();
  await startPlacement();
  await answerUntilResult('Good night');

  await leaveResults();

  expect(screen.queryByText('Find my level')).toBeNull();
});

test('a dismissed offer does not return', async () => {
  const { restartApp } = await renderCourse();

  await press('Not now');
  await restartApp();

  expect(screen.queryByText('Find my level')).toBeNull();
});

test('Jump here opens the next section without a heart', async () => {
  await renderCourse({ hearts: { count: 0 } });
  await press('Learn');

  fireEvent.press(screen.getAllByRole('button', { name: 'Jump here' })[0]);
  await waitUntilIdle();
  await answerCorrectly(15);
  await leaveResults();

  expect(findControl(/^Unit 9, .*, available$/)).toBeOnTheScreen();
});

test("a locked unit's explanation can be read", async () => {
  await renderCourse();
  await press('Learn');

  await press(/^Unit 3, .*, locked$/);

  expect(screen.getByText('Understand it first')).toBeOnTheScreen();
});

test("a locked unit's lessons cannot be started", async () => {
  await renderCourse();
  await press('Learn');

  await press(/^Unit 3, .*, locked$/);

  expect(screen.queryByText(/^Start lesson/)).toBeNull();
});
