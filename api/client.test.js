import { connectFixtureBackend } from '../test/fakes/fixtureBackend';
import { createApiClient } from './client';
import { fetchManifest } from './content';

const createClient = () => createApiClient('http://api.test');

test('a request times out after 15 seconds', async () => {
  const backend = connectFixtureBackend();

  await fetchManifest(createClient());

  expect(backend.requests[0].timeout).toBe(15_000);
});

test("a response that breaks its schema, such as a captive portal's page, is rejected", async () => {
  connectFixtureBackend().intercept = () => ({
    status: 200,
    text: '<html>Recharge your balance</html>',
  });

  await expect(fetchManifest(createClient())).rejects.toMatchObject({ code: 'invalid_response' });
});

test("a failure carries the server's code and Retry-After", async () => {
  connectFixtureBackend().intercept = () => ({
    status: 429,
    text: '{"error":{"code":"rate_limited"}}',
    headers: { 'retry-after': '30' },
  });

  await expect(fetchManifest(createClient())).rejects.toMatchObject({
    code: 'rate_limited',
    retryAfterMs: 30_000,
  });
});
