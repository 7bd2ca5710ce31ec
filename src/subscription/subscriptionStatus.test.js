import vectors from '../../server/testdata/subscription-vectors.json';
import { deriveSubscriptionStatus } from './subscriptionStatus';

test.each(vectors)('at $now, with isRevoked=$isRevoked, the status is $status', (vector) => {
  expect(deriveSubscriptionStatus(vector, Date.parse(vector.now))).toBe(vector.status);
});
