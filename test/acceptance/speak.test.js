import { screen } from '@testing-library/react-native';

import { FONTS } from '../../src/ui/typography';
import { advanceTime, press, submitChoice, typeText } from '../renderApp';
import { pressAll } from '../renderQuiz';
import { listQueuedAttempts, recordLine, renderSpeak } from '../renderSpeaking';

const PACK = 'Open Site safety';
const ROLE_PLAY = 'A new vest';

const finishRound = async () => {
  for (let turn = 0; turn < 2; turn += 1) {
    await recordLine();
    await press('Continue');
  }
};

test("a pack's audio shows its size and is not downloaded unasked", async () => {
  const { services } = await renderSpeak([PACK]);

  expect(screen.getByText('4 KB · then it works offline')).toBeOnTheScreen();
  expect(services.mediaCache.files.size).toBe(0);
});

test("a pack's audio downloads when asked for", async () => {
  await renderSpeak([PACK, /Download the audio/]);

  expect(screen.getByText('The audio is on this phone. It works offline.')).toBeOnTheScreen();
});

test("a phrase's sound has its stressed syllable in bold", async () => {
  await renderSpeak([PACK]);

  expect(screen.getByText('আই নিড আ হেলমেট')).toHaveStyle({ fontFamily: FONTS.regular });
  expect(screen.getByText('হেল')).toHaveStyle({ fontFamily: FONTS.bold });
});

test('a started pack continues at its next phrase after a restart', async () => {
  const { restartApp } = await renderSpeak([PACK, 'Listen and repeat', 'Next']);
  await advanceTime(2_000);
  await restartApp();

  await pressAll(['Speak', PACK, 'Listen and repeat']);

  expect(screen.getByLabelText('helmet.')).toBeOnTheScreen();
});

test('a search says when some packs are not on the phone', async () => {
  await renderSpeak(['See and search all packs']);

  await typeText('What do you want to say?', 'beton');

  expect(screen.getByText('Not among the phrases on this phone')).toBeOnTheScreen();
  expect(screen.getByText(/^To search the other packs/)).toBeOnTheScreen();
});

test('a phrase is found in romanised Bangla once the packs are downloaded', async () => {
  await renderSpeak(['See and search all packs']);
  await typeText('What do you want to say?', 'beton');

  await press(/Search every phrase/);

  expect(screen.getByText('I have not been paid.')).toBeOnTheScreen();
});

test('the listening round shows what was said and a reply', async () => {
  await renderSpeak([PACK, /What they'll say/]);

  await submitChoice('থামতে বলছেন');

  expect(
    screen.getByText(/“(Stop|Hold it)!”\sYou can reply: This vest is too small./),
  ).toBeOnTheScreen();
});

test('without clips, the two people of a dialogue have different pitches', async () => {
  const { services } = await renderSpeak([ROLE_PLAY]);
  services.speech.speak.mockImplementation(({ onDone }) => setTimeout(onDone));

  await press('Hear it all');

  expect(services.speech.speak.mock.calls.map(([{ pitch }]) => pitch)).toEqual([
    0.98, 0.8, 0.98, 0.8,
  ]);
});

test.each([
  ['Round 1', 'This vest is too small.'],
  ['Round 2', 'ভেস্টটা বেশি ছোট।'],
  ['Round 3', 'ভেস্টটা গায়ে হচ্ছে না।'],
])('%s prompts with %s', async (round, expectedPrompt) => {
  await renderSpeak([ROLE_PLAY, round, 'Start']);

  expect(screen.getByText(expectedPrompt)).toBeOnTheScreen();
});

test('the last round shows neither the line nor its Bangla', async () => {
  await renderSpeak([ROLE_PLAY, 'Round 3', 'Start']);

  expect(screen.queryByText(/vest|ভেস্টটা বেশি ছোট/)).toBeNull();
});

test('another wording from memory is not marked as wrong', async () => {
  const { services } = await renderSpeak([ROLE_PLAY, 'Round 3', 'Start']);
  services.outcomes.recogniser = 'accented';

  await recordLine();

  expect(screen.getByText(/Others can be right too/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/not heard/)).toBeNull();
});

test('the other person can be played, to the last line', async () => {
  await renderSpeak([ROLE_PLAY, 'Foreman', 'Start']);
  await finishRound();

  await press('Finish');

  expect(screen.getByText('Round 1 finished!')).toBeOnTheScreen();
});

test('a round earns 1 XP a line, in one attempt', async () => {
  const app = await renderSpeak([ROLE_PLAY, 'Start']);

  await finishRound();
  await press('Done');

  expect(await listQueuedAttempts(app)).toMatchObject([{ type: 'practice', correct: 2 }]);
});

test('after a round, the next one is chosen', async () => {
  await renderSpeak([ROLE_PLAY, 'Start']);

  await finishRound();
  await press('Done');

  expect(screen.getByRole('radio', { name: 'Round 2' })).toBeChecked();
});

test('the fifth line said aloud earns a badge', async () => {
  const { readStoredState } = await renderSpeak([ROLE_PLAY, 'Start'], {
    slices: { spokenLines: { lineCount: { phone: 3 }, lastDay: null } },
  });

  await finishRound();
  await advanceTime(2_000);

  expect(Object.keys((await readStoredState()).badges)).toEqual(['speaking-5']);
});

test('a letters lesson is done after its questions', async () => {
  await renderSpeak([/^Letters/, /Lesson 1/, 'Start', 'Now try it']);

  await pressAll(['PUSH', 'Check', 'Continue', 'ঠেলুন', 'Check', 'Continue', 'Continue']);

  expect(screen.getByText('Lesson 1 done')).toBeOnTheScreen();
});

test('a pause does not end a free answer', async () => {
  await renderSpeak([/Speak freely/, /Who are you/]);

  await recordLine();

  expect(screen.getByText('0:16')).toBeOnTheScreen();
});

test('when the timer ends, the recording and the sample answer are shown', async () => {
  await renderSpeak([/Speak freely/, /Who are you/]);

  await recordLine();
  await advanceTime(17_000);

  expect(screen.getByLabelText('Play your recording')).toBeOnTheScreen();
  expect(screen.getByText('My name is Sumi.')).toBeOnTheScreen();
});
