import { selectBookmarkedIds } from '../src/bookmarks/bookmarksSlice';
import { selectStreak } from '../src/progress/progressSelectors';
import { createRuntime } from '../src/runtime/createRuntime';
import { createServices } from './fakes/createServices';
import { API_URL, connectFixtureBackend } from './fakes/fixtureBackend';
import { countServerAttempts, signInAs } from './fixturePhone';
import storedRows from './fixtures/storedState.v1.json';
import { getTotalXp } from './runtimeActions';

// The fixture is a phone as release 1.0.0 stored it. Every later release must open it unchanged.
const openFixture = () => createRuntime(createServices({ apiUrl: API_URL, storedRows }));

test('version 1 state opens with its progress', async () => {
  const runtime = await openFixture();

  expect([getTotalXp(runtime), selectStreak(runtime.store.getState()).streakDays]).toEqual([
    2648, 3,
  ]);
});

test('version 1 state opens with its records', async () => {
  const state = (await openFixture()).store.getState();

  expect(selectBookmarkedIds(state, 'word')).toEqual(['book:noun']);
  expect(state).toMatchObject({
    settings: { theme: 'dark', reminderTime: '07:30' },
    hearts: { count: 4 },
    mistakes: { 'u01-l1-1': { wrongCount: 1 } },
    badges: { 'lessons-1': { badgeId: 'lessons-1' } },
    quizzes: { openKind: 'lesson', byKind: { lesson: { answers: [{ isCorrect: false }] } } },
    chat: { messages: [{ text: 'since আর for?' }, { role: 'teacher' }] },
  });
});

test('version 1 queued attempts all upload', async () => {
  const backend = connectFixtureBackend();

  await signInAs(await openFixture(), 'rina@example.com');

  expect(countServerAttempts(backend, 'rina@example.com')).toBe(106);
});
