import { fetchAccount } from '../../api/account';
import { buildAttempt } from '../../dev/fakes/storedState';
import { connectFixtureBackend } from '../../test/fakes/fixtureBackend';
import { countServerAttempts, launchPhone, signInAs } from '../../test/fixturePhone';
import { getTotalXp } from '../../test/runtimeActions';
import { DAY_MS } from '../../utils/dhakaTime';
import { deleteAccount, signOut } from '../account/accountThunks';
import { selectIsBookmarked, toggleBookmark } from '../bookmarks/bookmarksSlice';
import { advanceClock } from '../environment/environmentSlice';
import { switchOwner } from '../owner/ownerSlice';
import { selectStreak } from '../progress/progressSelectors';
import { enqueueAttempt, progressSlice } from '../progress/progressSlice';
import { createRuntime } from '../runtime/createRuntime';
import { updateSettings } from '../settings/settingsSlice';
import { askTeacher } from '../teacher/chatThunks';

const RINA = 'rina@example.com';
const JOY = 'joy@example.com';
const BOOK = { targetType: 'word', targetId: 'book:noun' };

let backend;
beforeEach(() => {
  backend = connectFixtureBackend();
});

const buildAttempts = (count, fields) => Array.from({ length: count }, () => buildAttempt(fields));

const launchSignedIn = async (slices) => {
  const runtime = await launchPhone(slices);
  await signInAs(runtime, RINA);
  return runtime;
};

const queueAttempts = ({ store }, attempts) =>
  attempts.forEach((attempt) => store.dispatch(enqueueAttempt(attempt)));

const launchWithExpiredSession = async () => {
  const runtime = await launchSignedIn();
  queueAttempts(runtime, buildAttempts(3));
  backend.database.sessions.clear();
  await runtime.syncTask.run();
  return runtime;
};

test('a goal met at 00:28 Dhaka time is one streak day after 30 syncs', async () => {
  const runtime = await launchSignedIn({
    progress: { openAttempts: [buildAttempt({ completedAt: '2027-01-12T18:28:00Z' })] },
  });

  for (let index = 0; index < 30; index += 1) await runtime.syncTask.run();

  expect(selectStreak(runtime.store.getState()).streakDays).toBe(1);
});

test('ten offline days sync as a ten-day streak with each attempt stored once', async () => {
  const runtime = await launchSignedIn();
  queueAttempts(
    runtime,
    Array.from({ length: 10 }, (_, daysAgo) => buildAttempt({ daysAgo })),
  );

  await runtime.syncTask.run();

  expect([
    selectStreak(runtime.store.getState()).streakDays,
    countServerAttempts(backend, RINA),
  ]).toEqual([10, 10]);
});

test('a clock reset to 1970 loses no streak', async () => {
  const { store } = await launchPhone({
    progress: { openAttempts: [9, 2, 1].map((daysAgo) => buildAttempt({ daysAgo })) },
  });

  store.dispatch(advanceClock(0));

  expect(selectStreak(store.getState()).streakDays).toBe(2);
});

test('after a 401, queued attempts count once when the same account signs in', async () => {
  const runtime = await launchWithExpiredSession();

  await signInAs(runtime, RINA);

  expect([getTotalXp(runtime), countServerAttempts(backend, RINA)]).toEqual([75, 3]);
});

test('after a 401, queued attempts wait for their owner while another account is signed in', async () => {
  const runtime = await launchWithExpiredSession();

  await signInAs(runtime, JOY);
  expect([getTotalXp(runtime), countServerAttempts(backend, JOY)]).toEqual([0, 0]);
  await runtime.store.dispatch(signOut());
  await signInAs(runtime, RINA);

  expect(countServerAttempts(backend, RINA)).toBe(3);
});

test('a guest with 40 XP joins an account with 100 as 140, although the first response is lost', async () => {
  await launchSignedIn({ progress: { openAttempts: buildAttempts(4) } });
  const runtime = await launchPhone({
    progress: { openAttempts: buildAttempts(4, { correct: 0 }) },
  });
  backend.intercept = ({ url }, send) => {
    const reply = send();
    return url === '/attempts' ? null : reply;
  };
  await signInAs(runtime, RINA);

  backend.intercept = (request, send) => send();
  await runtime.syncTask.run();

  expect([getTotalXp(runtime), countServerAttempts(backend, RINA)]).toEqual([140, 8]);
});

test('a rejected attempt is kept aside and the queue moves on', async () => {
  const invalidAttempt = buildAttempt({ correct: 99 });

  const { store } = await launchSignedIn({
    progress: { openAttempts: [invalidAttempt, buildAttempt()] },
  });

  expect(store.getState().progress).toMatchObject({
    openAttempts: [],
    rejectedAttempts: [invalidAttempt],
  });
});

test("a guest's long queue is summarised, so launch reads no segment", async () => {
  const runtime = await launchPhone({ progress: { openAttempts: buildAttempts(250) } });
  await runtime.syncTask.run();
  await runtime.persistence.flushChanges();
  const multiGet = jest.spyOn(runtime.storage, 'multiGet');

  const relaunchedRuntime = await createRuntime(runtime);

  expect(getTotalXp(relaunchedRuntime)).toBe(6250);
  expect(JSON.stringify(multiGet.mock.calls)).not.toContain('segment/');
});

test('a long queue uploads in batches of at most 100', async () => {
  await launchSignedIn({ progress: { openAttempts: buildAttempts(250) } });

  expect(
    backend.requests
      .filter(({ url }) => url === '/attempts')
      .map(({ body }) => JSON.parse(body).attempts.length),
  ).toEqual([100, 100, 50]);
});

test('a response that arrives after the owner has changed is not stored', async () => {
  const runtime = await launchSignedIn({ progress: { openAttempts: buildAttempts(4) } });
  backend.intercept = async ({ url }, send) => {
    if (url === '/attempts')
      runtime.store.dispatch(switchOwner(null, { progress: progressSlice.getInitialState() }));
    return send();
  };

  await runtime.syncTask.run();

  expect(getTotalXp(runtime)).toBe(0);
});

test("at sign-in an existing account's settings win", async () => {
  const firstPhone = await launchSignedIn();
  firstPhone.store.dispatch(updateSettings({ dailyGoalXp: 50 }));
  await firstPhone.syncTask.run();
  const secondPhone = await launchPhone();
  jest.advanceTimersByTime(60_000);
  secondPhone.store.dispatch(updateSettings({ dailyGoalXp: 10 }));

  await signInAs(secondPhone, RINA);

  expect(secondPhone.store.getState().settings.dailyGoalXp).toBe(50);
});

test('a bookmark removed on one phone is removed on the other', async () => {
  const [firstPhone, secondPhone] = [await launchSignedIn(), await launchSignedIn()];

  for (const phone of [firstPhone, secondPhone]) {
    await phone.syncTask.run();
    phone.store.dispatch(toggleBookmark(BOOK));
    await phone.syncTask.run();
  }
  await firstPhone.syncTask.run();

  expect(selectIsBookmarked(firstPhone.store.getState(), BOOK)).toBe(false);
});

test('a setting changed during a sync is not overwritten by its response', async () => {
  const { store, syncTask } = await launchSignedIn();
  backend.intercept = ({ url }, send) => {
    if (url === '/sync') store.dispatch(updateSettings({ theme: 'dark' }));
    return send();
  };

  await syncTask.run();

  expect(store.getState().settings).toMatchObject({ theme: 'dark', isDirty: true });
});

test('an exhausted report quota does not delay the upload of attempts', async () => {
  backend.intercept = ({ url }, send) =>
    url === '/reports' ? { status: 429, text: '{}', headers: { 'retry-after': '3600' } } : send();
  const runtime = await launchSignedIn({ reports: { pendingReports: [{ id: 'report' }] } });
  queueAttempts(runtime, buildAttempts(1));

  await runtime.syncTask.run();

  expect(countServerAttempts(backend, RINA)).toBe(1);
});

test("a reply that arrives after a guest's data is deleted is dropped", async () => {
  const { store } = await launchPhone();
  backend.intercept = async ({ url }, send) => {
    const reply = send();
    if (url === '/chat') await store.dispatch(deleteAccount());
    return reply;
  };

  await expect(
    store.dispatch(askTeacher({ id: buildAttempt().id, text: 'Hello' })),
  ).rejects.toMatchObject({ code: 'owner_changed' });
});

test('deleting the account cancels the reminder', async () => {
  const { store, notifier } = await launchSignedIn();

  await store.dispatch(deleteAccount());

  expect(notifier.cancel).toHaveBeenCalled();
});

test('the session token is renewed once a day', async () => {
  const { syncTask } = await launchSignedIn();
  await syncTask.run();

  jest.advanceTimersByTime(DAY_MS);
  await syncTask.run();

  expect(backend.requests.filter(({ url }) => url === '/auth/refresh')).toHaveLength(2);
});

test("a guest's 401 renews the token without asking for sign-in", async () => {
  const runtime = await launchPhone();
  await runtime.tokenStore.writeToken('guest', 'expired-token');

  await expect(fetchAccount(runtime.createOwnerClient())).resolves.toMatchObject({ isGuest: true });
});
