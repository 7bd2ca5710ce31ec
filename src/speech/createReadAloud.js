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

  const endPlayback = (playbackId, isComplete) => {
    if (playbackId !== playbackCount) return;
    const onEnd = handlePlaybackEnd;
    playbackCount += 1;
    handlePlaybackEnd = undefined;
    onEnd?.({ isComplete });
  };

  const stop = () => {
    endPlayback(playbackCount, false);
    speech.stop();
    audio.stopClip();
  };

  const speakText = (text, options) => {
    const { isLocalOnly, ...voiceOptions } = options;
    const playbackId = playbackCount;

    const handleVoiceError = ({ identifier }) => {
      if (failedVoiceIds.has(identifier)) return;
      failedVoiceIds.add(identifier);
      storeVoices(getVoices());
      if (playbackId !== playbackCount) return;
      speech.stop();
      if (!speakText(text, options)) endPlayback(playbackId, false);
    };

    const utterances = splitIntoUtterances(text).map((utterance) => ({
      ...utterance,
      voice: pickVoice(getVoices(), utterance.language, { isLocalOnly }),
    }));
    const speakableUtterances = utterances.filter(({ voice }) => voice);
    for (const utterance of speakableUtterances) {
      const isLast = utterance === speakableUtterances.at(-1);
      speech.speak({
        ...utterance,
        ...voiceOptions,
        onDone: isLast ? () => endPlayback(playbackId, true) : undefined,
        onError: () => handleVoiceError(utterance.voice),
      });
    }
    return speakableUtterances.length > 0;
  };

  const playFile = async (uri, rate) => {
    const playbackId = playbackCount;
    await audio.playClip(uri, rate);
    endPlayback(playbackId, true);
  };

  /**
   * Plays the file at `fileUri`, else the clip at `audioUrl`, else `text`, whose voice `pitch` raises
   * or lowers. Resolves to false if there is neither a reachable clip nor a voice.
   * `onEnd({isComplete})` runs once, when playback ends or is stopped.
   */
  const play = async ({ text, audioUrl, fileUri, rate = 1, pitch, isLocalOnly, onEnd }) => {
    stop();
    handlePlaybackEnd = onEnd;
    const playbackId = playbackCount;
    const uri = audioUrl
      ? await resolveWithin(
          mediaCache.downloadFile(apiUrl + audioUrl),
          CLIP_DOWNLOAD_TIMEOUT_MS,
          null,
        )
      : fileUri;
    if (playbackId !== playbackCount) return true;
    if (!uri) return speakText(text, { rate, pitch, isLocalOnly });
    playFile(uri, rate);
    return true;
  };

  return { refreshVoices, play, stop };
};
