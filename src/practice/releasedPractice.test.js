import { createServices } from '../../test/fakes/createServices';
import { API_URL, connectFixtureBackend } from '../../test/fakes/fixtureBackend';
import { launchSignedIn, RINA, signInAs } from '../../test/fixturePhone';
import { selectExamResults } from '../exams/examResultsSlice';
import { createRuntime } from '../runtime/createRuntime';
import { selectMissedWordIds } from './missedWordsSlice';
import { selectAveragePercent, selectPracticeCount } from './practiceScoresSlice';

const PRACTICE = {
  statistics: { listening: { count: 2, percentSum: 150 } },
  examResults: [
    { id: 'exam-1', completedAt: '2027-01-10T06:00:00.000Z', exercises: [], answers: [] },
  ],
  missedWordIds: ['pen:noun', 'book:noun'],
};

beforeEach(() => void connectFixtureBackend());

/** Signs in on a phone where version 1.0 stored the guest's `practice`. */
const signInWithPractice = async (practice) => {
  const head = { schemaVersion: 1, documents: { 'guest/practice': { slot: 0, rowCount: 1 } } };
  const storedRows = [
    ['moyna:state:head', JSON.stringify(head)],
    ['moyna:state:guest/practice:0:0', JSON.stringify(practice)],
  ];
  await signInAs(await createRuntime(createServices({ apiUrl: API_URL, storedRows })), RINA);
};

test("version 1.0's practice reaches the account's next phone", async () => {
  await signInWithPractice(PRACTICE);

  const state = (await launchSignedIn()).store.getState();

  expect(selectAveragePercent(state, 'listening')).toBe(75);
  expect(selectExamResults(state)).toEqual(PRACTICE.examResults);
  expect(selectMissedWordIds(state)).toEqual(['pen:noun', 'book:noun']);
});

test("two phones' scores from version 1.0 add up", async () => {
  await signInWithPractice(PRACTICE);
  await signInWithPractice(PRACTICE);

  expect(selectPracticeCount((await launchSignedIn()).store.getState(), 'listening')).toBe(4);
});
