import { connectFixtureBackend } from '../test/fakes/fixtureBackend';
import { createApiClient } from './client';
import { fetchManifest } from './content';

const createClient = () => createApiClient('http://api.test');

beforeEach(() => jest.useFakeTimers());

const waitFor = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

test('a stalled request ends after 15 seconds', async () => {
  connectFixtureBackend().intercept = () => new Promise(() => {});
  const handleError = jest.fn();
  fetchManifest(createClient()).catch(handleError);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(handleError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ code: 'unreachable' }));
});

test('a slow request continues for as long as data arrives', async () => {
  connectFixtureBackend().intercept = async ({ onProgress }, send) => {
    for (let index = 0; index < 6; index += 1) await waitFor(10_000).then(onProgress);
    return send();
  };
  const pendingManifest = fetchManifest(createClient());

  await jest.advanceTimersByTimeAsync(60_000);

  expect(await pendingManifest).toMatchObject({ formatVersion: 1 });
});

test('a GET whose connection drops is repeated at once', async () => {
  const backend = connectFixtureBackend();
  backend.intercept = (request, send) => (backend.requests.length === 1 ? null : send());

  expect(await fetchManifest(createClient())).toMatchObject({ formatVersion: 1 });
});

test('a POST whose connection drops is not repeated', async () => {
  const backend = connectFixtureBackend();
  backend.intercept = () => null;

  await createClient()
    .request({ method: 'post', url: '/auth/guest' })
    .catch(() => {});

  expect(backend.requests).toHaveLength(1);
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
