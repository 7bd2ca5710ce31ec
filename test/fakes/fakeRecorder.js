const SPEECH_LEVELS = [0.1, 0.1, ...Array(10).fill(0.7)];
const ROOM_LEVEL = 0.1;

/**
 * A microphone and its recorder. A capture reports `levels`, one a sample, and then a quiet room.
 * `recordingUris` are the files that exist.
 */
export const createFakeRecorder = () => {
  const microphone = {
    permission: 'granted',
    requestedPermission: 'granted',
    recordingUris: new Set(),
    getPermission: async () => microphone.permission,
    requestPermission: jest.fn(
      async () => (microphone.permission = microphone.requestedPermission),
    ),
    openSettings: jest.fn(),
    deleteRecording: (uri) => microphone.recordingUris.delete(uri),
  };
  const recorder = {
    levels: SPEECH_LEVELS,
    openCaptureCount: 0,
    startCapture: jest.fn(async () => {
      const uri = `file:///recording-${recorder.startCapture.mock.calls.length}.m4a`;
      const levels = [...recorder.levels];
      recorder.openCaptureCount += 1;
      microphone.recordingUris.add(uri);
      return {
        readLevel: () => levels.shift() ?? ROOM_LEVEL,
        stop: async () => {
          recorder.openCaptureCount -= 1;
          return { uri, transcript: null };
        },
      };
    }),
  };
  return { microphone, recorder };
};
