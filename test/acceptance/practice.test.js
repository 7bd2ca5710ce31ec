import { screen } from '@testing-library/react-native';
import { findControl, leaveResults, press, renderApp, submitChoice, typeText } from '../renderApp';
import { pressAll } from '../renderQuiz';
import { renderFeature } from '../renderFeature';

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
