const FIRST_DELAY_MS = 2_000;
const MAX_DELAY_MS = 120_000;

/** Exponential backoff with jitter, so that phones do not all return together after an outage. */
export const calculateBackoffMs = (failureCount, retryAfterMs = 0) => {
  const ceilingMs = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** failureCount);
  return retryAfterMs + ceilingMs * (0.5 + Math.random() / 2);
};
