import { calculateBackoffMs } from './backoff';

/**
 * Runs `execute` one call at a time and retries a failure with backoff. `run` never rejects: it
 * resolves after a call that started no earlier than itself, to whether that call succeeded.
 */
export const createRetryingTask = (execute, onError) => {
  let failureCount = 0;
  let retryTimer;
  let isStopped = false;
  let isThrottled = false;
  let activeRun = Promise.resolve();
  let queuedRun = null;

  const scheduleRetry = (error) => {
    isThrottled = Boolean(error.retryAfterMs);
    retryTimer = setTimeout(
      () => {
        isThrottled = false;
        run();
      },
      calculateBackoffMs(failureCount, error.retryAfterMs),
    );
    failureCount += 1;
  };

  const executeOnce = async () => {
    queuedRun = null;
    if (isStopped || isThrottled) return false;
    clearTimeout(retryTimer);
    try {
      await execute();
      failureCount = 0;
      return true;
    } catch (error) {
      onError(error);
      if (!isStopped) scheduleRetry(error);
      return false;
    }
  };

  const run = () => {
    queuedRun ??= activeRun.then(executeOnce);
    activeRun = queuedRun;
    return activeRun;
  };

  const stop = () => {
    isStopped = true;
    clearTimeout(retryTimer);
  };

  return { run, stop };
};
