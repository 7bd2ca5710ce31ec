import { buildAttempt } from '../../dev/fakes/storedState';
import { connectFixtureBackend } from '../../test/fakes/fixtureBackend';
import {
  countServerAttempts,
  launchPhone,
  launchSignedIn,
  listRequestBodies,
  RINA,
  signInAs,
} from '../../test/fixturePhone';
import { buildAttempts, getStreakDays, getTotalXp, queueAttempts } from '../../test/runtimeActions';
import { createRuntime } from '../runtime/createRuntime';
import { selectStreak } from './progressSelectors';

let backend;
beforeEach(() => {
  backend = connectFixtureBackend();
});

const buildTenDays = () =>
  Array.from({ length: 10 }, (_, index) => buildAttempt({ daysAgo: 9 - index }));

test('ten offline days sync as a ten-day streak', async () => {
  const runtime = await launchSignedIn();
  queueAttempts(runtime, buildTenDays());

  await runtime.syncTask.run();

  expect(getStreakDays(runtime)).toBe(10);
});

test('each attempt is sent once, under its own id, however often the phone syncs', async () => {
  const runtime = await launchSignedIn();
  const attempts = buildTenDays();
  queueAttempts(runtime, attempts);

  await Promise.all([runtime.syncTask.run(), runtime.syncTask.run()]);
  await runtime.syncTask.run();

  expect(listRequestBodies(backend, '/attempts').flatMap((body) => body.attempts)).toEqual(
    attempts,
  );
});

test('totals that have not changed are not requested again', async () => {
  const runtime = await launchSignedIn({ progress: { openAttempts: buildAttempts(1) } });

  await runtime.syncTask.run();

  expect(listRequestBodies(backend, '/attempts')).toHaveLength(1);
});

test('a goal met at 00:28 Dhaka time is one streak day after 30 syncs', async () => {
  const runtime = await launchSignedIn({
    progress: { openAttempts: [buildAttempt({ completedAt: '2027-01-12T18:28:00Z' })] },
  });

  for (let index = 0; index < 30; index += 1) await runtime.syncTask.run();

  expect(selectStreak(runtime.store.getState()).streakDays).toBe(1);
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

  expect(getTotalXp(runtime)).toBe(140);
  expect(countServerAttempts(backend, RINA)).toBe(8);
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
