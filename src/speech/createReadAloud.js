import { resolveWithin } from '../../utils/timeout';
import { pickVoice, splitIntoUtterances } from './voices';
import { selectVoices, setVoices } from './voicesSlice';

const VOICE_QUERY_TIMEOUT_MS = 5_000;
const CLIP_DOWNLOAD_TIMEOUT_MS = 4_000;

/** Plays a text's recording where there is one, and otherwise speaks it with a voice of its own language. */
export const createReadAloud = ({ store, apiUrl, speech, audio, mediaCache }) => {
  let playbackCount = 0;
  let handlePlaybackEnd;

  // Engines list voices whose data is not installed; such a voice shows itself only by failing.
  const failedVoiceIds = new Set();

  const getVoices = () => selectVoices(store.getState());

  const storeVoices = (voices) =>
    store.dispatch(setVoices(voices.filter(({ identifier }) => !failedVoiceIds.has(identifier))));

  const refreshVoices = async () =>
    storeVoices(await resolveWithin(speech.listVoices(), VOICE_QUERY_TIMEOUT_MS, getVoices()));

  const stop = () => {
    playbackCount += 1;
    handlePlaybackEnd?.();
    handlePlaybackEnd = undefined;
    speech.stop();
    audio.stopClip();
  };

  const speakText = (text, rate) => {
    const playbackId = playbackCount;

    const handleVoiceError = ({ identifier }) => {
      if (failedVoiceIds.has(identifier)) return;
      failedVoiceIds.add(identifier);
      storeVoices(getVoices());
      if (playbackId !== playbackCount) return;
      speech.stop();
      speakText(text, rate);
    };

    const utterances = splitIntoUtterances(text).map((utterance) => ({
      ...utterance,
      voice: pickVoice(getVoices(), utterance.language),
    }));
    const speakableUtterances = utterances.filter(({ voice }) => voice);
    for (const utterance of speakableUtterances) {
      const onDone = utterance === speakableUtterances.at(-1) ? handlePlaybackEnd : undefined;
      speech.speak({
        ...utterance,
        rate,
        onDone,
        onError: () => handleVoiceError(utterance.voice),
      });
    }
    return speakableUtterances.length > 0;
  };

  /** Resolves to false if there is neither a reachable clip nor a voice. `onEnd` runs when speech ends or is stopped. */
  const play = async ({ text, audioUrl, rate = 1, onEnd }) => {
    stop();
    handlePlaybackEnd = onEnd;
    if (!audioUrl) return speakText(text, rate);
    const playbackId = playbackCount;
    const uri = await resolveWithin(
      mediaCache.downloadFile(apiUrl + audioUrl),
      CLIP_DOWNLOAD_TIMEOUT_MS,
      null,
    );
    if (playbackId !== playbackCount) return true;
    if (!uri) return speakText(text, rate);
    audio.playClip(uri, rate);
    return true;
  };

  return { refreshVoices, play, stop };
};
