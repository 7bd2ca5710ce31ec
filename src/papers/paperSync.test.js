import { buildKeyAnswer } from '../../dev/fakes/paperAnswers';
import { connectFixtureBackend } from '../../test/fakes/fixtureBackend';
import { buildPaperContent, QUESTIONS } from '../../test/fakes/paperContent';
import { launchPhone, launchSignedIn, RINA, signInAs, syncPhones } from '../../test/fixturePhone';
import { addProfile } from '../profiles/profileThunks';
import { selectTotalXp } from '../progress/progressSelectors';
import { selectPaperResults } from './resultSlices';
import { sumScores } from './scores';
import { selectAnswer, selectSittings, setResponse } from './sittingSlices';
import { finishSitting, handInSitting, openSitting } from './sittingThunks';

const PAPER = { paperId: 'ssc-1-01', durationMs: 3_600_000 };

beforeEach(() => void connectFixtureBackend(buildPaperContent()));

/** Starts a paper, and fills its three gaps rightly. */
const answerGaps = async ({ store }) => {
  const sittingId = await store.dispatch(openSitting(PAPER));
  for (const [key, value] of Object.entries(buildKeyAnswer(QUESTIONS.gaps).responses))
    store.dispatch(setResponse({ sittingId, questionId: 'q2', key, value }));
  return sittingId;
};

const sitPaper = async (phone) => {
  const sittingId = await answerGaps(phone);
  jest.setSystemTime(Date.now() + 1000);
  phone.store.dispatch(handInSitting(sittingId));
  return phone.store.dispatch(finishSitting(sittingId));
};

const listResults = ({ store }) => selectPaperResults(store.getState());

test('a result reaches the second phone with its answers', async () => {
  const [firstPhone, secondPhone] = [await launchSignedIn(), await launchSignedIn()];

  await sitPaper(firstPhone);
  await syncPhones(firstPhone, secondPhone);

  const [{ scores, answers }] = listResults(secondPhone);
  expect(sumScores(scores).marks).toBe(3);
  expect(answers.q2.responses['q2-b']).toBe('catches');
});

test('the 21st result leaves the oldest with its marks only, on both phones', async () => {
  const [firstPhone, secondPhone] = [await launchSignedIn(), await launchSignedIn()];
  await sitPaper(firstPhone);
  await syncPhones(firstPhone, secondPhone);

  for (let index = 0; index < 20; index += 1) await sitPaper(firstPhone);
  await syncPhones(firstPhone, secondPhone);

  const results = listResults(secondPhone);
  expect(results.map(({ answers }) => Boolean(answers))).toEqual([...Array(20).fill(true), false]);
  expect(sumScores(results.at(-1).scores).marks).toBe(3);
});

test("a guest's unfinished paper survives signing in", async () => {
  const phone = await launchPhone();
  const sittingId = await answerGaps(phone);

  await signInAs(phone, RINA);

  expect(selectAnswer(phone.store.getState(), sittingId, 'q2').responses['q2-a']).toBe('of');
});

test('another learner of the phone sees no result and no unfinished paper', async () => {
  const phone = await launchPhone();
  await sitPaper(phone);
  await answerGaps(phone);

  await phone.store.dispatch(addProfile({ name: 'Rafiq', cast: 'student' }));

  expect(listResults(phone)).toEqual([]);
  expect(selectSittings(phone.store.getState())).toEqual([]);
});

test('handing in twice earns the XP once', async () => {
  const { store } = await launchPhone();
  const sittingId = await answerGaps({ store });

  store.dispatch(handInSitting(sittingId));
  store.dispatch(handInSitting(sittingId));

  expect(selectTotalXp(store.getState())).toBe(3);
});

test('opening a paper twice at once gives one sitting', async () => {
  const { store } = await launchPhone();

  await Promise.all([store.dispatch(openSitting(PAPER)), store.dispatch(openSitting(PAPER))]);

  expect(selectSittings(store.getState())).toHaveLength(1);
});
