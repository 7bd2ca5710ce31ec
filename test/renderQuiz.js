import { act, fireEvent } from '@testing-library/react-native';

import { buildOpenQuiz } from '../dev/fakes/storedState';
import { EXERCISES } from './fakes/content';
import { advanceTime, findControl, press, renderApp } from './renderApp';

/** Starts the app in a lesson of `exercise` and then a gap. */
export const renderExercise = (exercise, options) => {
  const exercises = [{ ...exercise, chunkId: 'unit-1' }, EXERCISES.fill];
  return renderApp({
    slices: buildOpenQuiz({ kind: 'lesson', sourceId: 'u01-l2', exercises }),
    ...options,
  });
};

export const pressAll = async (names) => {
  for (const name of names) await press(name);
};

/** Taps `name`, and 200 ms later the control `secondName` that has appeared under the finger. */
export const doubleTap = async (name, secondName) => {
  await act(async () => fireEvent.press(findControl(name)));
  for (const durationMs of [0, 200]) await advanceTime(durationMs);
  await press(secondName);
};
