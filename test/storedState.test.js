import { createMemoryStorage } from '../dev/fakes/memoryStorage';
import { selectBookmarkedIds } from '../src/bookmarks/bookmarksSlice';
import { createRuntime } from '../src/runtime/createRuntime';
import { openStorage } from '../src/runtime/openStorage';
import { createServices } from './fakes/createServices';
import { API_URL, connectFixtureBackend } from './fakes/fixtureBackend';
import { recordKillStates } from './fakes/recordKillStates';
import { countServerAttempts, signInAs } from './fixturePhone';
import storedRows from './fixtures/storedState.v1.json';
import { getStreakDays, getTotalXp } from './runtimeActions';

const QUIZ_ID = 'f4fca495-7caf-49e4-9f9f-6759cf32a2c3';

// The fixture is a phone as release 1.0.0 stored it. Every later release must open it unchanged.
const openFixture = () => createRuntime(createServices({ apiUrl: API_URL, storedRows }));

test('version 1 state opens with its XP', async () => {
  expect(getTotalXp(await openFixture())).toBe(2648);
});

test('version 1 state opens with its streak', async () => {
  expect(getStreakDays(await openFixture())).toBe(3);
});

test('version 1 content is readable offline', async () => {
  connectFixtureBackend().isReachable = false;

  const [unit] = await (await openFixture()).content.readChunk('unit-1');

  expect(unit.lessons[0].id).toBe('u01-l1');
});

test('no version 1 row remains after the migration', async () => {
  const { storage } = await openFixture();

  expect([...storage.rows.keys()].filter((key) => !/^moyna:(head|row:)/.test(key))).toEqual([]);
});

test('a kill at any write of the migration loses nothing', async () => {
  const services = createServices({ apiUrl: API_URL, storedRows });
  const states = recordKillStates(services.storage);
  const readDocuments = async ({ database }) => {
    const names = database.listNames('').sort();
    return [names, await database.readTexts(names)];
  };
  const expectedDocuments = await readDocuments(await openStorage(services));

  for (const rows of states) {
    const reopened = await openStorage({ ...services, storage: createMemoryStorage(rows) });
    expect(await readDocuments(reopened)).toEqual(expectedDocuments);
  }
});

test('version 1 state opens with its records', async () => {
  const state = (await openFixture()).store.getState();

  expect(selectBookmarkedIds(state, 'word')).toEqual(['book:noun']);
  expect(state).toMatchObject({
    settings: { theme: 'dark', reminderTime: '07:30' },
    hearts: { count: 4 },
    mistakes: { 'u01-l1-1': { wrongCount: 1 } },
    badges: { 'lessons-1': { badgeId: 'lessons-1' } },
    quizzes: {
      byId: { [QUIZ_ID]: { kind: 'lesson', answers: [{ isCorrect: false }] } },
      openId: QUIZ_ID,
    },
    chat: { messages: [{ text: 'since আর for?' }, { role: 'teacher' }] },
  });
});

test('version 1 queued attempts all upload', async () => {
  const backend = connectFixtureBackend();

  await signInAs(await openFixture(), 'rina@example.com');

  expect(countServerAttempts(backend, 'rina@example.com')).toBe(106);
});
