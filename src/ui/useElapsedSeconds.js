import { useEffect, useState } from 'react';

import { useIsForeground } from './useIsForeground';

/** Counts the seconds since mount for which the app is in the foreground. */
export const useElapsedSeconds = () => {
  const isForeground = useIsForeground();
  const [elapsedSeconds, setElapsedSeconds] = useState(0);

  useEffect(() => {
    if (!isForeground) return undefined;
    const timer = setInterval(() => setElapsedSeconds((seconds) => seconds + 1), 1000);
    return () => clearInterval(timer);
  }, [isForeground]);

  return elapsedSeconds;
};
