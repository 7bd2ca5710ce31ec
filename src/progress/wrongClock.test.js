import { buildAttempt } from '../../dev/fakes/storedState';
import { connectFixtureBackend } from '../../test/fakes/fixtureBackend';
import { launchPhone, launchSignedIn } from '../../test/fixturePhone';
import { buildAttempts, getStreakDays, queueAttempts } from '../../test/runtimeActions';
import { DAY_MS } from '../../utils/dhakaTime';
import { advanceClock } from '../environment/environmentSlice';
import { selectStreak, selectTodayXp } from './progressSelectors';

let backend;
beforeEach(() => {
  backend = connectFixtureBackend();
});

test('a clock reset to 1970 loses no streak', async () => {
  const { store } = await launchPhone({
    progress: { openAttempts: [9, 2, 1].map((daysAgo) => buildAttempt({ daysAgo })) },
  });

  store.dispatch(advanceClock(0));

  expect(selectStreak(store.getState()).streakDays).toBe(2);
});

describe.each([
  ['ahead', -30 * DAY_MS],
  ['behind', 30 * DAY_MS],
])('after ten offline days with the clock 30 days %s', (direction, clockOffsetMs) => {
  const syncTenDays = async () => {
    backend.database.clockOffsetMs = clockOffsetMs;
    const openAttempts = Array.from({ length: 10 }, (_, index) =>
      buildAttempt({ daysAgo: 9 - index }),
    );
    return launchSignedIn({ progress: { openAttempts } });
  };

  test('the streak is 10', async () => {
    expect(getStreakDays(await syncTenDays())).toBe(10);
  });

  test("the next day's lesson extends the streak before it syncs", async () => {
    const runtime = await syncTenDays();
    jest.setSystemTime(Date.now() + DAY_MS);
    runtime.store.dispatch(advanceClock(Date.now()));

    queueAttempts(runtime, buildAttempts(1));

    expect(getStreakDays(runtime)).toBe(11);
  });

  test('setting the clock right keeps the streak', async () => {
    const runtime = await syncTenDays();
    jest.setSystemTime(Date.now() + clockOffsetMs);
    backend.database.clockOffsetMs = 0;
    runtime.store.dispatch(advanceClock(Date.now()));

    await runtime.syncTask.run();

    expect(getStreakDays(runtime)).toBe(10);
    expect(selectTodayXp(runtime.store.getState())).toBe(25);
  });
});
