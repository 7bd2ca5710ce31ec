// A level runs from 0, which is -60 dB, to 1, which is the microphone's maximum.
export const SAMPLE_INTERVAL_MS = 100;

const MIN_SPEECH_LEVEL = 0.3;
// The tap on the button can be loud for a sample or two.
const MIN_SPEECH_SAMPLE_COUNT = 3;
// A pause is 10 dB below the voice, so that it is found beside a fan or a road too.
const PAUSE_LEVEL_DROP = 1 / 6;
const FINAL_PAUSE_MS = 1_800;
const NO_SPEECH_TIMEOUT_MS = 6_000;

const getVoiceLevel = (levels) =>
  [...levels].sort((first, second) => second - first)[MIN_SPEECH_SAMPLE_COUNT - 1] ?? 0;

export const hasSpeech = (levels) => getVoiceLevel(levels) >= MIN_SPEECH_LEVEL;

/** Whether the learner has spoken and then paused, or has been silent from the start for too long. */
export const hasSpeechEnded = (levels) => {
  if (!hasSpeech(levels)) return levels.length * SAMPLE_INTERVAL_MS >= NO_SPEECH_TIMEOUT_MS;
  const pauseLevel = getVoiceLevel(levels) - PAUSE_LEVEL_DROP;
  return levels.slice(-FINAL_PAUSE_MS / SAMPLE_INTERVAL_MS).every((level) => level < pauseLevel);
};
