import { useEffect, useEffectEvent } from 'react';

// Navigation stops all speech, so this waits for the screen's transition.
const DELAY_MS = 400;

/** Plays `utterances` once, just after mounting. `playback` comes from usePlayback. */
export const useAutoplay = (playback, utterances) => {
  const handleTimeout = useEffectEvent(() => utterances.length > 0 && playback.play(utterances));
  useEffect(() => {
    const timer = setTimeout(handleTimeout, DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
};
