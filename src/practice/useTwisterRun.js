import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const READY_RUN = { status: 'ready', lineIndex: 0, lineElapsedSeconds: 0 };

const advanceRun = (run, lineCount, lineSeconds) => {
  if (run.status !== 'running') return run;
  if (run.lineElapsedSeconds + 1 < lineSeconds)
    return { ...run, lineElapsedSeconds: run.lineElapsedSeconds + 1 };
  const completedLineCount = Math.max(run.completedLineCount, run.lineIndex + 1);
  return run.lineIndex + 1 < lineCount
    ? { ...run, completedLineCount, lineIndex: run.lineIndex + 1, lineElapsedSeconds: 0 }
    : { ...run, completedLineCount, status: 'finished' };
};

/**
 * `status` is `ready`, `running`, `paused` or `finished`. Leaving the app pauses the run.
 * `completedLineCount` is the most lines that any run has completed.
 */
export const useTwisterRun = (lineCount, lineSeconds) => {
  const [run, setRun] = useState({ ...READY_RUN, completedLineCount: 0 });
  const [restartCount, setRestartCount] = useState(0);
  const isRunning = run.status === 'running';

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(
      () => setRun((current) => advanceRun(current, lineCount, lineSeconds)),
      1000,
    );
    const subscription = AppState.addEventListener(
      'change',
      (appState) =>
        appState !== 'active' && setRun((current) => ({ ...current, status: 'paused' })),
    );
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [isRunning, lineCount, lineSeconds, restartCount]);

  return {
    ...run,
    remainingSeconds: Math.max(1, lineSeconds - run.lineElapsedSeconds),
    toggleRun: () => setRun({ ...run, status: isRunning ? 'paused' : 'running' }),
    restartRun: () => {
      setRun({ ...run, ...READY_RUN, status: 'running' });
      setRestartCount(restartCount + 1);
    },
  };
};
