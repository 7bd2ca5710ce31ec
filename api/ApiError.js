export const QUOTA_EXHAUSTED_STATUS = 429;

/**
 * A failed API call. `code` is the server's error code, or one of `unreachable`,
 * `invalid_response` and `owner_changed`. `status` is undefined when no response arrived.
 * `reason` refines some of the server's codes. `isDropped` is set where the connection failed
 * rather than stalled, so that a retry costs no wait.
 */
export default class ApiError extends Error {
  constructor(code, message, { status, reason, retryAfterMs, isDropped = false } = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.reason = reason;
    this.isDropped = isDropped;
    this.retryAfterMs = retryAfterMs;
  }
}
