import { useEffect, useRef } from 'react';

import { useIsForeground } from './useIsForeground';

/** Returns a function that gives the foreground milliseconds since mount. Reading it causes no render. */
export const useForegroundStopwatch = () => {
  const isForeground = useIsForeground();
  const stopwatch = useRef({ accumulatedMs: 0, startedMs: null });

  const getElapsedMs = () => {
    const { accumulatedMs, startedMs } = stopwatch.current;
    return Math.round(accumulatedMs + (startedMs === null ? 0 : performance.now() - startedMs));
  };

  useEffect(() => {
    stopwatch.current = {
      accumulatedMs: getElapsedMs(),
      startedMs: isForeground ? performance.now() : null,
    };
  }, [isForeground]);

  return getElapsedMs;
};
