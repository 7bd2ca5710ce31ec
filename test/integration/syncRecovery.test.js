import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';

import { buildAttempt } from '../../dev/fakes/storedState';
import { selectBookmarkedIds, toggleBookmark } from '../../src/bookmarks/bookmarksSlice';
import { advanceClock } from '../../src/environment/environmentSlice';
import { DAY_MS } from '../../utils/dhakaTime';
import { getStreakDays, getTotalXp, queueAttempts } from '../runtimeActions';
import { createPhone, launchRuntime, signInByMail } from './launchRuntime';
import { startRealServer } from './realServer';

let server;
let email;

beforeAll(async () => {
  server = await startRealServer();
}, 600_000);
afterAll(() => server.close());
beforeEach(() => {
  email = `${randomUUID()}@example.com`;
});
afterEach(() => jest.restoreAllMocks());

const launchAccountPhone = async () => {
  const phone = await launchRuntime(createPhone(server));
  await signInByMail(phone, server, email);
  return phone;
};

const bookmarkWord = ({ store }, targetId) =>
  store.dispatch(toggleBookmark({ targetType: 'word', targetId }));

const listBookmarks = ({ store }) => selectBookmarkedIds(store.getState(), 'word').toSorted();

const buildDays = (count) =>
  Array.from({ length: count }, (_, index) => buildAttempt({ daysAgo: count - 1 - index }));

test.each([30, -30])(
  'ten offline days with the clock off by %d days are a streak of 10',
  async (dayCount) => {
    const phone = await launchAccountPhone();
    const readTrueNowMs = Date.now;
    jest.spyOn(Date, 'now').mockImplementation(() => readTrueNowMs() + dayCount * DAY_MS);
    queueAttempts(phone, buildDays(10));

    await phone.syncTask.run();
    phone.store.dispatch(advanceClock(Date.now()));
    expect(getStreakDays(phone)).toBe(10);

    jest.restoreAllMocks();
    expect(getStreakDays(await launchAccountPhone())).toBe(10);
  },
);

describe('after the database is restored from a backup', () => {
  const restoreDump = async (dump) => {
    await server.stop();
    execFileSync('psql', [
      server.databaseUrl,
      '--quiet',
      '--command',
      'SET client_min_messages = warning; DROP SCHEMA public CASCADE; CREATE SCHEMA public',
    ]);
    execFileSync('pg_restore', ['--dbname', server.databaseUrl], { input: dump });
    await server.start();
  };

  test('phones keep their work, and resend it although one has written since', async () => {
    const [firstPhone, secondPhone] = [await launchAccountPhone(), await launchAccountPhone()];
    const dump = execFileSync('pg_dump', ['--format', 'custom', server.databaseUrl], {
      maxBuffer: 2 ** 28,
    });
    queueAttempts(firstPhone, buildDays(5));
    bookmarkWord(firstPhone, 'lost');
    await firstPhone.syncTask.run();
    await restoreDump(dump);
    ['a', 'b', 'c', 'd'].forEach((wordId) => bookmarkWord(secondPhone, wordId));
    queueAttempts(secondPhone, buildDays(1));

    for (const phone of [secondPhone, firstPhone, secondPhone]) await phone.syncTask.run();

    for (const phone of [firstPhone, secondPhone, await launchAccountPhone()]) {
      expect(getStreakDays(phone)).toBe(5);
      expect(getTotalXp(phone)).toBe(150);
      expect(listBookmarks(phone)).toEqual(['a', 'b', 'c', 'd', 'lost']);
    }
  });
});
