import { deriveSubscriptionStatus } from './subscriptionStatus';

const expiresAt = '2027-01-10T00:00:00Z';

test.each([
  ['2027-01-09T23:59:59Z', 'active'],
  ['2027-01-10T00:00:00Z', 'grace'],
  ['2027-01-12T23:59:59Z', 'grace'],
  ['2027-01-13T00:00:00Z', 'expired'],
])('at %s the status is %s', (instant, status) => {
  expect(deriveSubscriptionStatus({ expiresAt }, Date.parse(instant))).toBe(status);
});

test('a refund ends the subscription at once', () => {
  expect(deriveSubscriptionStatus({ expiresAt, isRevoked: true }, Date.parse('2027-01-01'))).toBe(
    'expired',
  );
});
