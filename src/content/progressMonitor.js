import { runWithIdleTimeout } from '../../utils/timeout';

// On 2G the first byte of a new TLS connection takes three to four round trips of 800 ms.
const STALL_TIMEOUT_MS = 4000;

/**
 * Returns a `client` that sends requests through `publicClient`, and `waitUntilStalled(promise)`,
 * which resolves when `promise` does, or once none of those requests has received data for
 * STALL_TIMEOUT_MS. The requests continue. They share one link, so data for any of them is progress.
 */
export const createProgressMonitor = (publicClient) => {
  const listeners = new Set();
  const onDownloadProgress = () => listeners.forEach((listener) => listener());

  const waitUntilStalled = (promise) =>
    runWithIdleTimeout(({ signal, onProgress }) => {
      const stall = new Promise((resolve) => signal.addEventListener('abort', resolve));
      listeners.add(onProgress);
      return Promise.race([promise, stall]).finally(() => listeners.delete(onProgress));
    }, STALL_TIMEOUT_MS);

  return {
    client: { request: (options) => publicClient.request({ ...options, onDownloadProgress }) },
    waitUntilStalled,
  };
};
