import { DAY_MS } from '../../utils/dhakaTime';

export const GRACE_PERIOD_MS = 3 * DAY_MS;

/** Derives the status from the cached record, so that it is right offline too. */
export const deriveSubscriptionStatus = ({ expiresAt, isRevoked }, nowMs) => {
  if (!expiresAt) return 'none';
  const expiresMs = Date.parse(expiresAt);
  if (isRevoked || nowMs >= expiresMs + GRACE_PERIOD_MS) return 'expired';
  return nowMs < expiresMs ? 'active' : 'grace';
};

export const hasBenefits = (status) => status === 'active' || status === 'grace';
