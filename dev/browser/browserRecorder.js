const SILENCE_DECIBELS = -60;
const PERMISSIONS_BY_STATE = { granted: 'granted', prompt: 'undetermined', denied: 'denied' };

const openStream = () => navigator.mediaDevices.getUserMedia({ audio: true });

const closeStream = (stream) => stream.getTracks().forEach((track) => track.stop());

export const browserMicrophone = {
  getPermission: async () =>
    PERMISSIONS_BY_STATE[(await navigator.permissions.query({ name: 'microphone' })).state],
  requestPermission: () =>
    openStream()
      .then(closeStream)
      .then(
        () => 'granted',
        () => 'denied',
      ),
  openSettings: () => {},
  deleteRecording: (uri) => URL.revokeObjectURL(uri),
};

const startCapture = async ({ onInterruption }) => {
  const stream = await openStream();
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  const samples = new Float32Array(analyser.fftSize);
  const mediaRecorder = new MediaRecorder(stream);
  const blob = new Promise((resolve) => {
    mediaRecorder.ondataavailable = ({ data }) => resolve(data);
  });
  context.createMediaStreamSource(stream).connect(analyser);
  stream.getTracks()[0].onended = onInterruption;
  mediaRecorder.start();

  return {
    readLevel: () => {
      analyser.getFloatTimeDomainData(samples);
      const rootMeanSquare = Math.hypot(...samples) / Math.sqrt(samples.length);
      return 1 - (20 * Math.log10(rootMeanSquare)) / SILENCE_DECIBELS;
    },
    stop: async () => {
      mediaRecorder.stop();
      closeStream(stream);
      await context.close();
      return { uri: URL.createObjectURL(await blob), transcript: null };
    },
  };
};

export const browserRecorder = { startCapture };
