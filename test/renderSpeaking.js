import { buildSpeakingContent } from './fakes/speakingContent';
import { advanceTime, press, renderApp } from './renderApp';
import { pressAll } from './renderQuiz';

/** Opens the Speak area, and presses each of `names`. */
export const renderSpeak = async (names = [], options) => {
  const app = await renderApp({ content: buildSpeakingContent(), ...options });
  await pressAll(['Speak', ...names]);
  return app;
};

/** Speaks for a second, and is then quiet until the recording has stopped by itself. */
export const recordLine = async (buttonName = 'Tap and speak') => {
  await advanceTime(500);
  await press(buttonName);
  await advanceTime(3_000);
  await advanceTime(500);
};

export const listQueuedAttempts = async ({ readStoredState }) => {
  await advanceTime(2_000);
  return (await readStoredState()).progress?.openAttempts ?? [];
};
