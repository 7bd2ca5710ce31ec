import { connectFixtureBackend } from '../../test/fakes/fixtureBackend';
import {
  countServerAttempts,
  launchPhone,
  launchSignedIn,
  RINA,
  signInAs,
  syncPhones,
} from '../../test/fixturePhone';
import { buildAttempts, getTotalXp, queueAttempts } from '../../test/runtimeActions';
import { saveDisplayName } from '../account/accountThunks';
import { selectIsBookmarked, toggleBookmark } from '../bookmarks/bookmarksSlice';
import { selectUser } from '../owner/ownerSlice';

const BOOK = { targetType: 'word', targetId: 'book:noun' };
const TICK_MS = 15_000;

let backend;
beforeEach(() => {
  backend = connectFixtureBackend();
});

const keepOpen = async (phones, durationMs, onTick = () => {}) => {
  for (let elapsedMs = TICK_MS; elapsedMs <= durationMs; elapsedMs += TICK_MS) {
    onTick();
    phones.forEach(({ syncTask }) => syncTask.poll());
    await jest.advanceTimersByTimeAsync(TICK_MS);
  }
};

describe.each(['/reports', '/ads/events', '/auth/refresh', '/records'])(
  'attempts upload',
  (path) => {
    const launchWithUploads = async () => {
      const runtime = await launchPhone({
        reports: { pendingReports: [{ id: 'report' }] },
        adEvents: { pendingEvents: [{ campaignId: 'campaign', type: 'impression' }] },
      });
      signInAs(runtime, RINA);
      await jest.advanceTimersByTimeAsync(1000);
      queueAttempts(runtime, buildAttempts(1));
      return runtime;
    };

    test.each([
      ['is throttled', { status: 429, text: '{}', headers: { 'retry-after': '3600' } }],
      ['hangs', new Promise(() => {})],
    ])(`while ${path} %s`, async (condition, reply) => {
      backend.intercept = ({ url }, send) => (url === path ? reply : send());
      const runtime = await launchWithUploads();

      runtime.syncTask.run();
      await jest.advanceTimersByTimeAsync(1000);

      expect(backend.requests.map(({ url }) => url)).toContain(path);
      expect(countServerAttempts(backend, RINA)).toBe(1);
    });
  },
);

test("an open phone shows a new phone's XP within a minute", async () => {
  const firstPhone = await launchSignedIn();
  await launchSignedIn({ progress: { openAttempts: buildAttempts(1) } });

  await keepOpen([firstPhone], 45_000);

  expect(getTotalXp(firstPhone)).toBe(25);
});

test("an open phone shows another's bookmark within a minute", async () => {
  const phones = [await launchSignedIn(), await launchSignedIn()];
  await syncPhones(...phones);
  phones[1].store.dispatch(toggleBookmark(BOOK));

  await keepOpen(phones, 45_000);

  expect(selectIsBookmarked(phones[0].store.getState(), BOOK)).toBe(true);
});

test('an open phone shows a name that was changed on another', async () => {
  const phones = [await launchSignedIn(), await launchSignedIn()];
  await phones[1].store.dispatch(saveDisplayName('রিনা'));

  await keepOpen(phones, 45_000);

  expect(selectUser(phones[0].store.getState()).displayName).toBe('রিনা');
});

test("a learner's only phone does not poll while it is in use", async () => {
  const phone = await launchSignedIn();
  backend.requests.length = 0;

  await keepOpen([phone], 600_000, () => phone.store.dispatch(toggleBookmark(BOOK)));

  expect(backend.requests).toEqual([]);
});

test('polling does not defeat the backoff after a failure', async () => {
  const phone = await launchSignedIn();
  backend.intercept = () => ({ status: 503, text: '{}' });
  await keepOpen([phone], 1_800_000);
  backend.requests.length = 0;

  await keepOpen([phone], 1_800_000);

  // Polling alone would make 40 requests.
  expect(backend.requests.length).toBeLessThan(30);
});

test('leaving the app with nothing unsent makes no request', async () => {
  const { syncTask } = await launchSignedIn();
  backend.requests.length = 0;

  await syncTask.flush();

  expect(backend.requests).toEqual([]);
});
