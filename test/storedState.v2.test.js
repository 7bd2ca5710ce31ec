import { selectOtherProfiles } from '../src/profiles/profilesSlice';
import { switchProfile } from '../src/profiles/profileThunks';
import { createRuntime } from '../src/runtime/createRuntime';
import { selectDrafts } from '../src/writing/draftsSlice';
import { createServices } from './fakes/createServices';
import { API_URL, connectFixtureBackend } from './fakes/fixtureBackend';
import storedRows from './fixtures/storedState.v2.json';
import { getTotalXp } from './runtimeActions';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-13T06:00:00Z') }));

// The fixture is a phone as release 1.1.0 stored it. Every later release must open it unchanged.
const openFixture = () => {
  connectFixtureBackend().isReachable = false;
  return createRuntime(createServices({ apiUrl: API_URL, storedRows }));
};

test("version 2 state opens with the open profile's XP", async () => {
  expect(getTotalXp(await openFixture())).toBe(2648);
});

test("version 2 state opens with the open profile's records", async () => {
  const state = (await openFixture()).store.getState();

  expect(state).toMatchObject({
    settings: { theme: 'dark' },
    mistakes: { 'u01-l1-1': { wrongCount: 1 } },
    cards: { 'book:noun': { level: 'A2' } },
    studyGoal: { purpose: 'ssc', examDate: '2027-03-01' },
  });
});

test('version 2 state opens with its draft', async () => {
  const state = (await openFixture()).store.getState();

  expect(selectDrafts(state)).toMatchObject([{ text: 'I read a বই.' }]);
});

test("version 2 state opens with the other profile's XP", async () => {
  const runtime = await openFixture();
  const [{ id }] = selectOtherProfiles(runtime.store.getState());

  await runtime.store.dispatch(switchProfile(id));

  expect(getTotalXp(runtime)).toBe(23);
});
