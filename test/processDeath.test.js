import { createMemoryStorage } from '../dev/fakes/memoryStorage';
import { buildAttempt } from '../dev/fakes/storedState';
import { refreshContent } from '../src/content/refreshContent';
import { updateEnvironment } from '../src/environment/environmentSlice';
import { createRuntime } from '../src/runtime/createRuntime';
import { DAY_MS } from '../utils/dhakaTime';
import { buildContent } from './fakes/content';
import { connectFixtureBackend } from './fakes/fixtureBackend';
import { recordKillStates } from './fakes/recordKillStates';
import { countServerAttempts, launchPhone, signInAs } from './fixturePhone';
import { getTotalXp, playLesson } from './runtimeActions';

const EMAIL = 'rina@example.com';

/** Runs `act` and returns the storage rows as a kill before each of its writes, and after the last, would leave them. */
const recordStorageStates = async (runtime, act) => {
  const { storage } = runtime;
  await runtime.persistence.flushChanges();
  const states = recordKillStates(storage);
  await act();
  await runtime.persistence.flushChanges();
  return [...states, [...storage.rows]];
};

const relaunch = (runtime, rows) =>
  createRuntime({ ...runtime, storage: createMemoryStorage(rows) });

test('a closed runtime writes nothing more', async () => {
  connectFixtureBackend();
  const runtime = await launchPhone();
  await runtime.content.readChunk('unit-1');
  await runtime.persistence.close();

  const states = await recordStorageStates(runtime, () => playLesson(runtime));

  expect(states).toHaveLength(1);
});

test('a kill at any write of a lesson leaves the lesson resumable or counted once', async () => {
  connectFixtureBackend();
  const runtime = await launchPhone({ progress: { openAttempts: [buildAttempt()] } });
  const states = await recordStorageStates(runtime, () => playLesson(runtime));

  for (const rows of states) {
    const relaunched = await relaunch(runtime, rows);
    const hasQuiz = Boolean(relaunched.store.getState().quizzes.openId);
    expect(hasQuiz ? [25] : [25, 48]).toContain(getTotalXp(relaunched));
  }
  expect(getTotalXp(await relaunch(runtime, states.at(-1)))).toBe(48);
});

test('a kill at any write of a sign-in and sync loses and doubles nothing', async () => {
  const backend = connectFixtureBackend();
  const runtime = await launchPhone({
    progress: { openAttempts: Array.from({ length: 230 }, () => buildAttempt()) },
  });
  await runtime.syncTask.run();

  for (const rows of await recordStorageStates(runtime, () => signInAs(runtime, EMAIL))) {
    const relaunched = await relaunch(runtime, rows);
    expect(getTotalXp(relaunched)).toBe(5750);
    await signInAs(relaunched, EMAIL);
    expect(getTotalXp(relaunched)).toBe(5750);
    expect(countServerAttempts(backend, EMAIL)).toBe(230);
  }
});

test('a kill at any write of a content update leaves lessons and the dictionary usable offline', async () => {
  // Building the index yields through setTimeout.
  jest.useFakeTimers({ doNotFake: ['setTimeout', 'clearTimeout'] });
  const backend = connectFixtureBackend();
  const runtime = await launchPhone();
  const updateContent = () =>
    refreshContent(runtime).then(() => runtime.dictionary.loadCurrentIndex());
  runtime.store.dispatch(updateEnvironment({ isMetered: false }));
  await updateContent();
  const content = buildContent();
  content.units[0].titleEn = 'Revised';
  content.words[0].meaningBn = 'বই, পুস্তক';
  backend.publishContent(content);
  jest.advanceTimersByTime(DAY_MS);

  const states = await recordStorageStates(runtime, updateContent);

  backend.isReachable = false;
  for (const rows of states) {
    const relaunched = await relaunch(runtime, rows);
    expect((await playLesson(relaunched)).xp).toBe(23);
    expect((await relaunched.dictionary.loadCurrentIndex()).search('book').entries[0].id).toBe(
      'book:noun',
    );
  }
});
