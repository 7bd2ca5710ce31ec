import { fetchAccount } from '../../api/account';
import { buildAttempt } from '../../dev/fakes/storedState';
import { connectFixtureBackend } from '../../test/fakes/fixtureBackend';
import {
  countServerAttempts,
  launchPhone,
  launchSignedIn,
  RINA,
  signInAs,
} from '../../test/fixturePhone';
import { buildAttempts, getTotalXp, queueAttempts } from '../../test/runtimeActions';
import { DAY_MS } from '../../utils/dhakaTime';
import { advanceClock } from '../environment/environmentSlice';
import { selectOwnerId, switchOwner } from '../owner/ownerSlice';
import { progressSlice } from '../progress/progressSlice';
import { askTeacher } from '../teacher/chatThunks';
import { deleteAccount, signOut } from './accountThunks';

const JOY = 'joy@example.com';

let backend;
beforeEach(() => {
  backend = connectFixtureBackend();
});

const launchWithExpiredSession = async () => {
  const runtime = await launchSignedIn();
  queueAttempts(runtime, buildAttempts(3));
  backend.database.sessions.clear();
  await runtime.syncTask.run();
  return runtime;
};

test('after a 401, queued attempts count once when the same account signs in', async () => {
  const runtime = await launchWithExpiredSession();

  await signInAs(runtime, RINA);

  expect(getTotalXp(runtime)).toBe(75);
  expect(countServerAttempts(backend, RINA)).toBe(3);
});

test('after a 401, queued attempts wait for their owner while another account is signed in', async () => {
  const runtime = await launchWithExpiredSession();

  await signInAs(runtime, JOY);
  expect(getTotalXp(runtime)).toBe(0);
  expect(countServerAttempts(backend, JOY)).toBe(0);
  await runtime.store.dispatch(signOut());
  await signInAs(runtime, RINA);

  expect(countServerAttempts(backend, RINA)).toBe(3);
});

test('a response that arrives after the owner has changed is not stored', async () => {
  const runtime = await launchSignedIn({ progress: { openAttempts: buildAttempts(4) } });
  queueAttempts(runtime, buildAttempts(1));
  backend.intercept = async ({ url }, send) => {
    if (url === '/attempts')
      runtime.store.dispatch(switchOwner({}, { progress: progressSlice.getInitialState() }));
    return send();
  };

  await runtime.syncTask.run();

  expect(getTotalXp(runtime)).toBe(0);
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

describe("a signed-out account's data", () => {
  const signOutAndGetId = async ({ store }) => {
    const accountId = selectOwnerId(store.getState());
    await store.dispatch(signOut());
    return accountId;
  };

  const readStorageAfter = async ({ store, persistence, storage }, dayCount) => {
    store.dispatch(advanceClock(Date.now() + dayCount * DAY_MS));
    await persistence.flushChanges();
    return JSON.stringify([...storage.rows]);
  };

  test('is on the phone after 29 days', async () => {
    const runtime = await launchSignedIn({ progress: { openAttempts: buildAttempts(1) } });
    await signOutAndGetId(runtime);

    expect(await readStorageAfter(runtime, 29)).toContain('u01-l1');
  });

  test('leaves the phone after 30 days', async () => {
    const runtime = await launchSignedIn({ progress: { openAttempts: buildAttempts(1) } });
    const accountId = await signOutAndGetId(runtime);

    expect(await readStorageAfter(runtime, 30)).not.toContain(accountId);
  });

  test('keeps its unsent attempts after 30 days', async () => {
    const runtime = await launchSignedIn();
    queueAttempts(runtime, buildAttempts(3));
    backend.isReachable = false;
    await signOutAndGetId(runtime);
    await readStorageAfter(runtime, 30);
    backend.isReachable = true;

    await signInAs(runtime, RINA);

    expect(getTotalXp(runtime)).toBe(75);
  });

  test('is not removed once its owner has signed in again', async () => {
    const runtime = await launchSignedIn({ progress: { openAttempts: buildAttempts(1) } });
    await signOutAndGetId(runtime);
    await signInAs(runtime, RINA);

    expect(await readStorageAfter(runtime, 30)).toContain('u01-l1');
  });
});
