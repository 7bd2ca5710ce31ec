export const QUOTA_EXHAUSTED_STATUS = 429;

/**
 * A failed API call. `code` is the server's error code, or one of `unreachable`,
 * `invalid_response` and `owner_changed`. `status` is undefined when no response arrived.
 * `reason` refines some of the server's codes.
 */
export default class ApiError extends Error {
  constructor(code, message, { status, reason, retryAfterMs } = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.reason = reason;
    this.retryAfterMs = retryAfterMs;
  }
}
