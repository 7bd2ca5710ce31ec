import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { useDependency } from '../dependencies/useDependency';
import { useIsForeground } from '../ui/useIsForeground';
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
  const isForeground = useIsForeground();
  const isFocused = useIsFocused();
  const [controller] = useState(() =>
    createRecordingController({ microphone, recorder, recogniser, readAloud }),
  );
  const state = useSyncExternalStore(controller.subscribe, controller.getState);
  // The permission dialog also takes the app out of the foreground, so `starting` is left alone.
  const isRecording = state.status === 'recording';

  useEffect(() => {
    if (isRecording && !isForeground) controller.discard('backgrounded');
    else if (isRecording && !isFocused) controller.discard();
  }, [controller, isRecording, isForeground, isFocused]);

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
