import { resolveWithin } from '../../utils/timeout';
import { hasSpeech, hasSpeechEnded, SAMPLE_INTERVAL_MS } from './silence';

const AVAILABILITY_TIMEOUT_MS = 1_500;

const IDLE_STATE = {
  status: 'idle',
  levels: [],
  uri: null,
  transcript: null,
  isLanguageMissing: false,
};

const clampLevel = (level) => Math.min(1, Math.max(0, level));

/**
 * Makes one recording at a time and owns its file. `getState().status` is one of:
 *
 * - `idle`, `starting`, `recording`, `stopping` and `recorded`, in that order;
 * - `explaining` before the permission is asked for, and `denied` after a refusal;
 * - `silent`, `interrupted`, `backgrounded` or `failed` after an attempt that left no recording.
 */
export const createRecordingController = ({ microphone, recorder, recogniser, readAloud }) => {
  const listeners = new Set();
  let state = IDLE_STATE;
  // The attempt in progress. A step that finds another value here after an await was cancelled.
  let attempt = null;
  let hasRecogniserFailed = false;

  const setState = (changes) => {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  };

  const deleteRecording = ({ uri }) => uri && microphone.deleteRecording(uri);

  // A phone refuses to stop a recording that is too short to hold any audio.
  const stopCapture = (capture) => capture.stop().catch(() => ({ uri: null, transcript: null }));

  /** Ends any attempt, deletes any recording and shows `status`. */
  const discard = (status = 'idle') => {
    clearInterval(attempt?.timer);
    if (state.status === 'recording') stopCapture(attempt.capture).then(deleteRecording);
    attempt = null;
    deleteRecording(state);
    setState({ ...IDLE_STATE, status });
  };

  const stop = async () => {
    if (state.status !== 'recording') return;
    const ownAttempt = attempt;
    clearInterval(ownAttempt.timer);
    setState({ status: 'stopping' });
    const result = await stopCapture(ownAttempt.capture);
    if (attempt !== ownAttempt) return deleteRecording(result);
    setState(result);
    const hasFailedNow = ownAttempt.source === recogniser && result.transcript === null;
    hasRecogniserFailed ||= hasFailedNow;
    if (!result.transcript && !hasSpeech(state.levels))
      return discard(hasFailedNow ? 'failed' : 'silent');
    if (!result.uri) return discard('failed');
    attempt = null;
    setState({ status: 'recorded' });
    ownAttempt.onRecorded(state);
  };

  const sampleLevel = () => {
    const ownAttempt = attempt;
    const levels = [...state.levels, clampLevel(ownAttempt.capture.readLevel())];
    if (attempt !== ownAttempt) return;
    setState({ levels });
    const isTimeUp = levels.length * SAMPLE_INTERVAL_MS >= ownAttempt.maxDurationMs;
    if (isTimeUp || (ownAttempt.stopsOnSilence && hasSpeechEnded(levels))) stop();
  };

  const getAvailability = (targetText) =>
    targetText && !hasRecogniserFailed
      ? resolveWithin(recogniser.getAvailability(), AVAILABILITY_TIMEOUT_MS, 'unavailable')
      : 'unavailable';

  const beginCapture = async (ownAttempt) => {
    const availability = await getAvailability(ownAttempt.targetText);
    if (attempt !== ownAttempt) return;
    ownAttempt.source = availability === 'available' ? recogniser : recorder;
    ownAttempt.capture = await ownAttempt.source.startCapture({
      targetText: ownAttempt.targetText,
      onInterruption: () => attempt === ownAttempt && discard('interrupted'),
      onEnd: () => attempt === ownAttempt && stop(),
    });
    if (attempt !== ownAttempt) return deleteRecording(await stopCapture(ownAttempt.capture));
    ownAttempt.timer = setInterval(sampleLevel, SAMPLE_INTERVAL_MS);
    setState({ status: 'recording', isLanguageMissing: availability === 'languageMissing' });
  };

  /** With a `targetText` the speech is transcribed, where the phone can. A second call while `explaining` asks for the permission. */
  const start = async ({ targetText, maxDurationMs, stopsOnSilence, onRecorded }) => {
    if (attempt) return;
    const isExplained = state.status === 'explaining';
    const ownAttempt = { targetText, maxDurationMs, stopsOnSilence, onRecorded };
    readAloud.stop();
    discard('starting');
    attempt = ownAttempt;
    try {
      const permission = await (isExplained
        ? microphone.requestPermission()
        : microphone.getPermission());
      if (attempt !== ownAttempt) return;
      if (permission === 'granted') await beginCapture(ownAttempt);
      else discard(permission === 'undetermined' && !isExplained ? 'explaining' : 'denied');
    } catch {
      // Another app, usually a call, holds the microphone.
      if (attempt === ownAttempt) discard('failed');
    }
  };

  return {
    getState: () => state,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    start,
    stop,
    discard,
  };
};
