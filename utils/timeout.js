/** Resolves to `fallbackValue` if `promise` rejects or is still pending after `timeoutMs`. */
export const resolveWithin = (promise, timeoutMs, fallbackValue) =>
  new Promise((resolve) => {
    const timer = setTimeout(resolve, timeoutMs, fallbackValue);
    promise.then(resolve, () => resolve(fallbackValue)).finally(() => clearTimeout(timer));
  });

const IDLE_TIMEOUT_MS = 15_000;

/**
 * Runs `transfer({signal, onProgress})`, and aborts the signal once `timeoutMs` passes without a
 * call of `onProgress`. A slow transfer therefore continues, and a stalled one ends.
 */
export const runWithIdleTimeout = async (transfer, timeoutMs = IDLE_TIMEOUT_MS) => {
  const controller = new AbortController();
  let isSettled = false;
  let timer;
  const restartTimer = () => {
    clearTimeout(timer);
    if (!isSettled) timer = setTimeout(() => controller.abort(), timeoutMs);
  };
  restartTimer();
  try {
    return await transfer({ signal: controller.signal, onProgress: restartTimer });
  } finally {
    isSettled = true;
    clearTimeout(timer);
  }
};

export const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve));
