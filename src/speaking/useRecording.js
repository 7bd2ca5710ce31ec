import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useDependency } from '../dependencies/useDependency';
import { createRecordingController } from './createRecordingController';

const MAX_LINE_DURATION_MS = 25_000;

/**
 * The state and actions of one recording, which is deleted when the component unmounts. The options
 * are those of the controller's `start`.
 */
export const useRecording = (options) => {
  const microphone = useDependency('microphone');
  const recorder = useDependency('recorder');
  const recogniser = useDependency('recogniser');
  const readAloud = useDependency('readAloud');
  const isFocused = useIsFocused();
  const [controller] = useState(() =>
    createRecordingController({ microphone, recorder, recogniser, readAloud }),
  );
  const state = useSyncExternalStore(controller.subscribe, controller.getState);
  const isRecording = state.status === 'recording';

  // Only a change while recording counts: the permission dialog also takes the app out of the foreground.
  useEffect(() => {
    if (!isRecording) return undefined;
    if (!isFocused) return controller.discard();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') controller.discard('backgrounded');
    });
    return () => subscription.remove();
  }, [controller, isRecording, isFocused]);

  useEffect(() => () => controller.discard(), [controller]);

  return {
    ...state,
    isBusy: ['starting', 'recording', 'stopping'].includes(state.status),
    start: () =>
      controller.start({ maxDurationMs: MAX_LINE_DURATION_MS, stopsOnSilence: true, ...options }),
    stop: controller.stop,
    discard: () => controller.discard(),
    openSettings: microphone.openSettings,
    downloadLanguage: recogniser.downloadLanguage,
  };
};
