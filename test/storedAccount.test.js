import { selectExamResults } from '../src/exams/examResultsSlice';
import { selectUser } from '../src/owner/ownerSlice';
import { selectAveragePercent } from '../src/practice/practiceScoresSlice';
import { createRuntime } from '../src/runtime/createRuntime';
import { selectIsSubscriber } from '../src/subscription/subscriptionSlice';
import { createServices } from './fakes/createServices';
import { API_URL, connectFixtureBackend } from './fakes/fixtureBackend';
import { countServerAttempts, launchSignedIn, RINA, signInAs } from './fixturePhone';
import storedRows from './fixtures/storedState.v1.account.json';
import { getTotalXp } from './runtimeActions';

// The fixture is a signed-in phone as release 1.0.0 stored it, without its downloaded content.
// One lesson is synced, one is unsent and one is half done.
const openFixture = () => createRuntime(createServices({ apiUrl: API_URL, storedRows }));

const readState = async () => (await openFixture()).store.getState();

test('a version 1 account opens signed in', async () => {
  expect(selectUser(await readState())).toMatchObject({ email: RINA, displayName: 'Rina' });
});

test('a version 1 account opens with its synced and unsent XP', async () => {
  expect(getTotalXp(await openFixture())).toBe(44);
});

test('a version 1 account opens with its subscription', async () => {
  expect(selectIsSubscriber(await readState())).toBe(true);
});

test('a version 1 account opens in its half-done lesson', async () => {
  const { byId, openId } = (await readState()).quizzes;

  expect(byId[openId].answers).toHaveLength(3);
});

test('a version 1 account opens with its word request', async () => {
  expect((await readState()).wordRequests.requests).toMatchObject([{ word: 'zzyzx' }]);
});

describe('once a version 1 account has synced', () => {
  let backend;
  beforeEach(async () => {
    backend = connectFixtureBackend();
    const runtime = await openFixture();
    await launchSignedIn();
    backend.database.accounts.find(({ user }) => user.email === RINA).user.id = selectUser(
      runtime.store.getState(),
    ).id;
    await signInAs(runtime, RINA);
  });

  const readSecondPhone = async () => (await launchSignedIn()).store.getState();

  test('the server has its unsent lesson', () => {
    expect(countServerAttempts(backend, RINA)).toBe(1);
  });

  test('a second phone has its mock test', async () => {
    expect(selectExamResults(await readSecondPhone())).toHaveLength(1);
  });

  test('a second phone has its practice score', async () => {
    expect(selectAveragePercent(await readSecondPhone(), 'listening/v-b/1')).toBe(20);
  });
});
