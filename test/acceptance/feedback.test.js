import { fireEvent, screen } from '@testing-library/react-native';

import { buildAttempt } from '../../dev/fakes/storedState';
import { buildContent, EXERCISES } from '../fakes/content';
import {
  advanceTime,
  answerCorrectly,
  findControl,
  press,
  renderApp,
  submitChoice,
  typeText,
} from '../renderApp';
import { doubleTap, pressAll, renderExercise } from '../renderQuiz';

const PAIRINGS_WITH_A_MISS = ['fish', 'ভাত', 'fish', 'মাছ', 'rice', 'ভাত', 'egg', 'ডিম'];

const listBoardRows = () =>
  screen
    .getAllByText(/^(fish|rice|egg|মাছ|ভাত|ডিম)$/)
    .map(({ props }) => props.children)
    .join(' ')
    .match(/\S+ \S+/g)
    .sort();

const startLesson = async (options) => {
  const app = await renderApp(options);
  await press('Continue');
  return app;
};

test('an answered board shows the true pairs side by side', async () => {
  await renderExercise(EXERCISES.match);

  await pressAll(PAIRINGS_WITH_A_MISS);

  expect(listBoardRows()).toEqual(['egg ডিম', 'fish মাছ', 'rice ভাত']);
});

test('the feedback of a board names the pair that was missed', async () => {
  await renderExercise(EXERCISES.match);

  await pressAll(PAIRINGS_WITH_A_MISS);

  expect(screen.getByText('fish = মাছ')).toBeOnTheScreen();
});

test('a restart keeps a half-done board and its wrong pairing', async () => {
  const { restartApp } = await renderExercise(EXERCISES.match);
  await pressAll(PAIRINGS_WITH_A_MISS.slice(0, 4));

  await restartApp();
  await pressAll(PAIRINGS_WITH_A_MISS.slice(4));

  expect(screen.getByText('1 pairing was wrong')).toBeOnTheScreen();
});

test('a typed slip is right, with a note in place of the grammar explanation', async () => {
  await renderExercise({ ...EXERCISES.translate, options: [], answer: ["I don't know."] });

  await typeText('Type your answer in English', 'I dont know');
  await press('Check');

  expect(screen.getByText('Just remember the apostrophe:')).toBeOnTheScreen();
  expect(screen.queryByText('translate-এর ব্যাখ্যা')).toBeNull();
});

test('a strict answer without a space after its comma is right, with a note', async () => {
  await renderExercise({
    ...EXERCISES.translate,
    options: [],
    answer: ['Yes, I am.'],
    isStrict: true,
  });

  await typeText('Type your answer in English', 'Yes,I am.');
  await press('Check');

  expect(screen.getByText(/^The space goes after a punctuation mark/)).toBeOnTheScreen();
});

test('choosing no word closes the gap in the sentence', async () => {
  await renderExercise({
    ...EXERCISES.fill,
    promptEn: 'Describe ___ your job.',
    options: ['(nothing)', 'about'],
    answer: ['(nothing)'],
  });

  await press('(no word)');

  expect(screen.getByText('Describe your job.')).toBeOnTheScreen();
});

test('a double tap on Check does not skip the correction', async () => {
  await startLesson();
  await press('Good night');

  await doubleTap('Check', 'Got it');

  expect(screen.getByText('Answer:')).toBeOnTheScreen();
});

test('a double tap on the last Continue does not skip Results', async () => {
  await startLesson();
  await answerCorrectly(7);
  await submitChoice('Good morning');

  await doubleTap('Continue', 'Continue');

  expect(screen.getByLabelText('+23 XP')).toBeOnTheScreen();
});

test('a double tap on Results does not skip the daily goal', async () => {
  await startLesson();
  await answerCorrectly(8);

  await doubleTap('Continue', 'Continue');

  expect(screen.getByRole('heading', { name: '1-day streak' })).toBeOnTheScreen();
});

test('"Can\'t listen now" has a way back', async () => {
  await renderExercise(EXERCISES.listen);

  await pressAll(["Can't listen now", 'I can listen now']);

  expect(screen.getByText('What did you hear?')).toBeOnTheScreen();
});

test('the second right answer gets other praise than the first', async () => {
  await startLesson();
  await answerCorrectly(1);

  await submitChoice('Good morning');

  expect(screen.getByText('Exactly!')).toBeOnTheScreen();
});

test('the fifth right answer in a row has its own banner and sound', async () => {
  const { services } = await startLesson();
  await answerCorrectly(4);

  await submitChoice('Good morning');

  expect(screen.getByText('5 in a row!')).toBeOnTheScreen();
  expect(services.audio.playEffect).toHaveBeenLastCalledWith('run');
});

test('new badges join the streak celebration, and no third celebration follows', async () => {
  await startLesson();
  await answerCorrectly(8);

  await press('Continue');
  expect(screen.getByRole('heading', { name: /badge/i })).toBeOnTheScreen();
  await press('Continue');

  expect(screen.queryByText('Great!')).toBeNull();
});

test('the second tap of a double tap on the badge dialog cannot reach Home', async () => {
  await startLesson({
    slices: { progress: { openAttempts: [buildAttempt({ lessonId: 'u01-l2' })] } },
  });
  await answerCorrectly(8);
  await press('Continue');
  for (const durationMs of [500, 500]) await advanceTime(durationMs);

  fireEvent.press(findControl('Great!'));
  await advanceTime(400);

  expect(screen.queryByText('Great!')).toBeNull();
  expect(screen.getByTestId('double-tap-overlay')).toBeOnTheScreen();
  await advanceTime(100);
  expect(screen.queryByTestId('double-tap-overlay')).toBeNull();
});

test('the third day of a streak is a milestone', async () => {
  const openAttempts = [1, 2].map((daysAgo) => buildAttempt({ daysAgo, lessonId: 'u01-l2' }));
  await startLesson({ slices: { progress: { openAttempts } } });
  await answerCorrectly(8);

  await press('Continue');

  expect(screen.getByText(/^That's a milestone/)).toBeOnTheScreen();
});

test("passing a section's last test celebrates the section", async () => {
  const content = buildContent();
  content.units.push({ ...content.units[1], id: 8, lessons: [] });
  const openAttempts = [1, 2, 3, 4, 5, 6, 7].map((unitId) =>
    buildAttempt({ type: 'unit_test', lessonId: `unit-${unitId}-test` }),
  );
  await startLesson({ content, slices: { progress: { openAttempts } } });

  await answerCorrectly(15);

  expect(screen.getByText('You passed the last test of “First Steps”.')).toBeOnTheScreen();
});
