import { screen } from '@testing-library/react-native';

import { EXERCISES } from '../fakes/content';
import { advanceTime, press, renderApp, setAppState, typeText } from '../renderApp';
import { doubleTap, pressAll, renderExercise } from '../renderQuiz';
import { listQueuedAttempts, recordLine, renderSpeak } from '../renderSpeaking';

const renderSayIt = async (recogniser = 'unavailable', options) => {
  const app = await renderSpeak(['Open Site safety', 'Listen and repeat'], options);
  app.services.outcomes.recogniser = recogniser;
  await advanceTime(500);
  return app;
};

test('the model plays by itself, from its clip, on a phone with no voice', async () => {
  const { services } = await renderSayIt('unavailable', { voices: [] });

  expect(services.audio.playClip.mock.calls).toEqual([['file:///Thisvestistoosmall.mp3', 1]]);
});

test('the model can be played slowly', async () => {
  const { services } = await renderSayIt();

  await press('Slow');

  expect(services.audio.playClip).toHaveBeenLastCalledWith('file:///Thisvestistoosmall.mp3', 0.7);
});

test('the model and the recording play back to back', async () => {
  const { services } = await renderSayIt();
  await recordLine();

  await press('Play both');

  expect(services.audio.playClip.mock.calls.slice(1)).toEqual([
    ['file:///Thisvestistoosmall.mp3', 1],
    ['file:///recording-1.m4a', 1],
  ]);
});

test('a line with a stressed syllable says what the bold means', async () => {
  await renderSayIt();
  expect(screen.queryByText('Stress the part in bold')).toBeNull();

  await press('Next');

  expect(screen.getByText('Stress the part in bold')).toBeOnTheScreen();
});

test('without a recogniser no word is marked', async () => {
  await renderSayIt();

  await recordLine();

  expect(screen.getByText('Now compare')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/heard$/)).toBeNull();
});

test('a b for a v marks that word and gives its tip', async () => {
  await renderSayIt('accented');

  await recordLine();

  expect(screen.getByText('The phone heard 4 of 5 words.')).toBeOnTheScreen();
  expect(screen.getByLabelText('vest: not heard')).toBeOnTheScreen();
  expect(screen.getByText('v and b')).toBeOnTheScreen();
});

test("a tip opens its sound's listening set", async () => {
  await renderSayIt('accented');
  await recordLine();

  await press('Practise hearing it');

  expect(screen.getByText('vest, best · vote, boat')).toBeOnTheScreen();
});

test('speech that the recogniser makes nothing of is kept, unmarked', async () => {
  await renderSayIt('nothing');

  await recordLine();

  expect(screen.getByText('The phone caught no words')).toBeOnTheScreen();
  expect(screen.getByLabelText('Play your recording')).toBeOnTheScreen();
});

test('after the recogniser fails, the next attempt only records', async () => {
  const { services } = await renderSayIt('failed');
  await recordLine();
  services.outcomes.recogniser = 'exact';

  await recordLine('Say it again');

  expect(screen.getByText('Now compare')).toBeOnTheScreen();
});

test('a missing language pack is offered, and then words are marked', async () => {
  await renderSayIt('languageMissing');
  await recordLine();

  await press(/See which words were heard/);
  await recordLine('Say it again');

  expect(screen.getByLabelText('vest: heard')).toBeOnTheScreen();
});

test('the reason for the microphone comes before the system asks', async () => {
  const { services } = await renderSayIt();
  services.microphone.permission = 'undetermined';

  await press('Tap and speak');

  expect(screen.getByText(/A recording never leaves this phone/)).toBeOnTheScreen();
  expect(services.microphone.requestPermission).not.toHaveBeenCalled();
});

test('recording starts once the permission is given', async () => {
  const { services } = await renderSayIt();
  services.microphone.permission = 'undetermined';

  await pressAll(['Tap and speak', 'Turn on the microphone']);

  expect(screen.getByText('Listening…')).toBeOnTheScreen();
});

test('a refusal leads to the settings', async () => {
  const { services } = await renderSayIt();
  Object.assign(services.microphone, { permission: 'undetermined', requestedPermission: 'denied' });

  await pressAll(['Tap and speak', 'Turn on the microphone', 'Open settings']);

  expect(services.microphone.openSettings).toHaveBeenCalledTimes(1);
});

test('silence ends the recording and keeps nothing', async () => {
  const { services } = await renderSayIt();
  services.recorder.levels = [];

  await press('Tap and speak');
  await advanceTime(6_000);

  expect(screen.getByText(/I heard nothing/)).toBeOnTheScreen();
  expect(services.microphone.recordingUris.size).toBe(0);
});

test('a call ends the recording and says so', async () => {
  const { services } = await renderSayIt('interrupted');

  await recordLine();

  expect(screen.getByText(/A call or another app stopped the recording/)).toBeOnTheScreen();
  expect(services.recorder.openCaptureCount).toBe(0);
});

test('a microphone that another app holds is reported', async () => {
  const { services } = await renderSayIt();
  services.recorder.startCapture.mockRejectedValueOnce(new Error('busy'));

  await press('Tap and speak');

  expect(screen.getByText(/That couldn't be recorded/)).toBeOnTheScreen();
});

test('going to the background releases the microphone', async () => {
  const { services } = await renderSayIt();
  await press('Tap and speak');

  await setAppState('background');

  expect(screen.getByText(/The recording stopped when you left the app/)).toBeOnTheScreen();
  expect(services.recorder.openCaptureCount).toBe(0);
});

test('a double tap on the microphone starts one recording', async () => {
  const { services } = await renderSayIt();

  await doubleTap('Tap and speak', /^(Stop|Tap and speak)$/);

  expect(services.recorder.openCaptureCount).toBe(1);
});

test('leaving deletes the recording', async () => {
  const { services } = await renderSayIt();
  await recordLine();

  await press('Close');

  expect(services.microphone.recordingUris.size).toBe(0);
});

test('leaving in the middle of a recording deletes it', async () => {
  const { services } = await renderSayIt();
  await press('Tap and speak');

  await press('Close');

  expect(services.microphone.recordingUris.size).toBe(0);
});

test('a line said twice earns 1 XP, also when left early', async () => {
  const app = await renderSayIt();
  await recordLine();
  await recordLine('Say it again');

  await press('Close');

  expect(await listQueuedAttempts(app)).toMatchObject([{ type: 'practice', correct: 1 }]);
});

test('a line keeps its XP when the app crashes before the screen closes', async () => {
  const sayIt = await renderSayIt();
  await recordLine();
  await advanceTime(2_000);
  const slices = await sayIt.readStoredState();
  screen.unmount();

  const app = await renderApp({ slices });

  expect(await listQueuedAttempts(app)).toMatchObject([{ lessonId: 'speaking', correct: 1 }]);
});

test("a learner who can't speak now still finishes the pack", async () => {
  await renderSayIt();

  await pressAll(["Can't speak now", 'Continue', 'Finish', 'Continue']);

  expect(screen.getByText('2 / 2 phrases')).toBeOnTheScreen();
});

test("Say it opens from a lesson's answer, and returns to it", async () => {
  await renderExercise({ ...EXERCISES.fill, options: [], answer: ['am'] });
  await typeText(/answer/i, 'am');
  await pressAll(['Check', 'Say it']);
  await recordLine();

  await press('Finish');

  expect(screen.getByText('Correct!')).toBeOnTheScreen();
});
