import { buildAttempt } from '../../dev/fakes/storedState';
import { connectFixtureBackend } from '../../test/fakes/fixtureBackend';
import { launchPhone, launchSignedIn, syncPhones } from '../../test/fixturePhone';
import { getStreakDays, queueAttempts } from '../../test/runtimeActions';
import { DAY_MS } from '../../utils/dhakaTime';
import { advanceClock } from '../environment/environmentSlice';
import { updateSettings } from '../settings/settingsSlice';

beforeEach(() => void connectFixtureBackend());

const NINETEEN_XP = { correct: 9, dailyGoalXp: 20 };

const passMidnight = ({ store }) => {
  jest.setSystemTime(Date.now() + DAY_MS);
  store.dispatch(advanceClock(Date.now()));
};

test("with 19 XP, a guest's goal lowered from 20 to 10 counts after midnight", async () => {
  const phone = await launchPhone({ progress: { openAttempts: [buildAttempt(NINETEEN_XP)] } });

  phone.store.dispatch(updateSettings({ dailyGoalXp: 10 }));
  passMidnight(phone);

  expect(getStreakDays(phone)).toBe(1);
});

test('the day counts on a phone that signs in the next day', async () => {
  const phone = await launchSignedIn({ progress: { openAttempts: [buildAttempt(NINETEEN_XP)] } });
  phone.store.dispatch(updateSettings({ dailyGoalXp: 10 }));
  await phone.syncTask.run();
  passMidnight(phone);

  expect(getStreakDays(await launchSignedIn())).toBe(1);
});

test("a goal lowered on one phone counts the other's offline XP", async () => {
  const phones = [await launchSignedIn(), await launchSignedIn()];
  phones[0].store.dispatch(updateSettings({ dailyGoalXp: 10 }));
  queueAttempts(phones[1], [buildAttempt(NINETEEN_XP)]);

  await syncPhones(...phones);
  passMidnight(phones[0]);

  expect(getStreakDays(phones[0])).toBe(1);
});

test('a goal lowered today does not alter yesterday', async () => {
  const openAttempts = [buildAttempt({ ...NINETEEN_XP, daysAgo: 1 })];
  const phone = await launchPhone({ progress: { openAttempts } });

  phone.store.dispatch(updateSettings({ dailyGoalXp: 10 }));

  expect(getStreakDays(phone)).toBe(0);
});

test('raising the goal again keeps the day', async () => {
  const phone = await launchPhone({ progress: { openAttempts: [buildAttempt(NINETEEN_XP)] } });
  phone.store.dispatch(updateSettings({ dailyGoalXp: 10 }));

  phone.store.dispatch(updateSettings({ dailyGoalXp: 50 }));

  expect(getStreakDays(phone)).toBe(1);
});
