import { randomUUID } from 'node:crypto';

import axios from 'axios';

import {
  createGuestSession,
  deleteRemoteAccount,
  fetchAccount,
  requestSignInCode,
  revokeSession,
  updateDisplayName,
  verifySignInCode,
} from '../../api/account';
import { createApiClient } from '../../api/client';
import { postAttempts, postRecords } from '../../api/progress';
import { lookUpPhrases, lookUpWords } from '../../api/words';
import { buildAttempt } from '../../dev/fakes/storedState';
import { FIXTURE_CODE } from '../../dev/fixtures/accountRoutes';
import { DAY_MS, formatTimestamp } from '../../utils/dhakaTime';
import { API_URL, connectFixtureBackend } from '../fakes/fixtureBackend';
import { startRealServer } from './realServer';

// The app's tests run against the fixture server, so it must behave as the real one does.

const startFixtureServer = () => {
  const { adapter } = axios.defaults;
  connectFixtureBackend();
  return {
    apiUrl: API_URL,
    readSignInCode: () => FIXTURE_CODE,
    close: async () => Object.assign(axios.defaults, { adapter }),
  };
};

const buildDraft = (key, text = '') => ({ collection: 'drafts', key, value: { text } });

describe.each([
  ['fixture', startFixtureServer],
  ['real', startRealServer],
])('the %s server', (serverName, startServer) => {
  let server;
  let publicClient;
  let client;

  const bindToken = (token) => ({
    token,
    request: (options) => publicClient.request({ ...options, token }),
  });

  const signInByCode = async () => {
    const email = `${randomUUID()}@example.com`;
    await requestSignInCode(publicClient, email);
    const code = await server.readSignInCode(email);
    return bindToken((await verifySignInCode(publicClient, { email, code })).token);
  };

  /** Returns a function that exchanges records as one device, which remembers its cursor. */
  const addDevice = (deviceClient = client) => {
    const deviceId = randomUUID();
    let cursor = 0;
    return async (records) => {
      const response = await postRecords(deviceClient, { deviceId, cursor, records });
      ({ cursor } = response);
      return response;
    };
  };

  beforeAll(async () => {
    server = await startServer();
    publicClient = createApiClient(server.apiUrl);
  }, 600_000);
  afterAll(() => server.close());
  beforeEach(async () => {
    client = await signInByCode();
  });

  describe('sessions', () => {
    test('a revoked token gets 401', async () => {
      await revokeSession(publicClient, client.token);

      await expect(fetchAccount(client)).rejects.toMatchObject({ status: 401 });
    });

    test("a deleted account's token gets 401", async () => {
      await deleteRemoteAccount(client);

      await expect(fetchAccount(client)).rejects.toMatchObject({ status: 401 });
    });

    test.each([
      ['attempts', (guest) => postAttempts(guest, [])],
      ['records', (guest) => addDevice(guest)()],
    ])('a guest may not send %s', async (name, send) => {
      const guest = bindToken((await createGuestSession(publicClient)).token);

      await expect(send(guest)).rejects.toMatchObject({ status: 403, code: 'account_required' });
    });
  });

  describe('GET /words', () => {
    test('an inflected form in capitals finds its entry', async () => {
      expect(await lookUpWords(publicClient, 'Books')).toContainEqual(
        expect.objectContaining({ id: 'book:noun' }),
      );
    });

    test('an unknown spelling finds nothing', async () => {
      expect(await lookUpWords(publicClient, 'zzyzx & co')).toEqual([]);
    });
  });

  describe('GET /phrases', () => {
    test('an unknown spelling finds nothing', async () => {
      expect(await lookUpPhrases(publicClient, 'zzyzx & co')).toEqual([]);
    });
  });

  describe('POST /attempts', () => {
    test('a repeated attempt is a duplicate and counts once', async () => {
      const attempts = [buildAttempt()];
      await postAttempts(client, attempts);

      expect(await postAttempts(client, attempts)).toMatchObject({
        results: [{ status: 'duplicate', xpEarned: 25 }],
        progress: { totalXp: 25 },
      });
    });

    test('an invalid attempt is rejected alone', async () => {
      const { results } = await postAttempts(client, [
        buildAttempt({ correct: 11 }),
        buildAttempt(),
      ]);

      expect(results.map(({ status }) => status)).toEqual(['rejected', 'accepted']);
    });

    test('practice earns 1 XP for each correct answer and makes no result', async () => {
      const attempt = buildAttempt({
        type: 'practice',
        lessonId: 'review',
        correct: 37,
        total: 40,
      });

      expect((await postAttempts(client, [attempt])).progress).toMatchObject({
        totalXp: 37,
        bestResults: [],
      });
    });

    test("practice without questions lowers the day's goal", async () => {
      const goal = buildAttempt({
        type: 'practice',
        lessonId: null,
        correct: 0,
        total: 0,
        dailyGoalXp: 10,
      });

      const { progress } = await postAttempts(client, [buildAttempt({ correct: 9 }), goal]);

      expect(progress.dailyTotals).toMatchObject([{ xp: 19, dailyGoalXp: 10 }]);
    });

    test('a cursor leaves out the totals that have not changed', async () => {
      const { cursor } = await postAttempts(client, [buildAttempt({ daysAgo: 3 })]);

      const { progress } = await postAttempts(
        client,
        [buildAttempt({ lessonId: 'u01-l2', correct: 9 })],
        { cursor },
      );

      expect(progress).toMatchObject({
        totalXp: 44,
        dailyTotals: [{ xp: 19 }],
        bestResults: [{ lessonId: 'u01-l2' }],
      });
    });

    test('a clock 30 days ahead is corrected', async () => {
      const sentAt = formatTimestamp(Date.now() + 30 * DAY_MS);

      const response = await postAttempts(client, [buildAttempt({ daysAgo: -28 })], { sentAt });

      expect(response.clockOffsetMs / DAY_MS).toBeCloseTo(-30);
      expect((Date.parse(response.results[0].correctedAt) - Date.now()) / DAY_MS).toBeCloseTo(-2);
    });

    test('an acknowledged attempt that the server lacks is reported', async () => {
      const response = await postAttempts(client, [], { lastAttemptId: randomUUID() });

      expect(response.isLastAttemptMissing).toBe(true);
    });
  });

  describe('POST /records', () => {
    test("a device receives another's records", async () => {
      await addDevice()([buildDraft('1', 'আমার <গ্রাম> 😀')]);

      expect(await addDevice()()).toMatchObject({
        status: 'behind',
        records: [buildDraft('1', 'আমার <গ্রাম> 😀')],
        hasOtherDevices: true,
      });
    });

    test('a device does not receive its own records', async () => {
      const exchange = addDevice();
      await exchange([buildDraft('1')]);

      expect(await exchange()).toMatchObject({ status: 'stored' });
    });

    test("another account's device receives nothing", async () => {
      await addDevice()([buildDraft('1')]);

      expect(await addDevice(await signInByCode())()).toMatchObject({
        status: 'stored',
        cursor: 0,
      });
    });

    test('a device that is behind overwrites nothing', async () => {
      await addDevice()([buildDraft('1', 'first')]);

      await addDevice()([buildDraft('1', 'second')]);

      expect((await addDevice()()).records).toEqual([buildDraft('1', 'first')]);
    });

    test('a page has at most 500 records', async () => {
      const [upload, download] = [addDevice(), addDevice()];
      await upload(Array.from({ length: 500 }, (_, index) => buildDraft(`${index}`)));
      await upload([buildDraft('last')]);

      expect(await download()).toMatchObject({ hasMore: true });
      expect((await download()).records).toEqual([buildDraft('last')]);
    });

    test('a value over 64 KB is rejected alone', async () => {
      const response = await addDevice()([buildDraft('1'), buildDraft('2', 'a'.repeat(65_536))]);

      expect(response).toMatchObject({ status: 'stored', cursor: 1, rejectedIndexes: [1] });
    });

    test('a cursor that was never issued resets the device', async () => {
      const response = await postRecords(client, { deviceId: randomUUID(), cursor: 7 });

      expect(response).toMatchObject({ status: 'reset', cursor: 0 });
    });

    test("the response has the totals' cursor", async () => {
      const { cursor } = await postAttempts(client, [buildAttempt()]);

      expect((await addDevice()()).totalsCursor).toBe(cursor);
    });

    test('the response has the current display name', async () => {
      await updateDisplayName(client, 'রিনা');

      expect((await addDevice()()).displayName).toBe('রিনা');
    });
  });
});
