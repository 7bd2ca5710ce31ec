const MAX_RETRY_COUNT = 2;

/** Repeats `execute` at once, at most twice, while it fails with an error that `isRetryable` accepts. */
export const retryImmediately = async (execute, isRetryable) => {
  for (let retryCount = 0; ; retryCount += 1) {
    try {
      return await execute();
    } catch (error) {
      if (retryCount === MAX_RETRY_COUNT || !isRetryable(error)) throw error;
    }
  }
};
