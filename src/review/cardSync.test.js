import { connectFixtureBackend } from '../../test/fakes/fixtureBackend';
import { buildDueCard, buildReviewContent } from '../../test/fakes/reviewContent';
import { launchSignedIn, signInAs, syncPhones } from '../../test/fixturePhone';
import { answerQuestion } from '../../test/runtimeActions';
import { DAY_MS } from '../../utils/dhakaTime';
import { signOut } from '../account/accountThunks';
import { advanceClock } from '../environment/environmentSlice';
import { startQuiz } from '../player/quizThunks';
import { setInReview } from './cardsSlice';
import { loadDailyRound } from './loadRound';
import { download, getCards, launchWith } from '../../test/reviewPhone';

beforeEach(() => connectFixtureBackend(buildReviewContent()));

test('the next learner of the phone has none of the cards', async () => {
  const runtime = await launchSignedIn({ cards: { 'shop:noun': buildDueCard(1) } });

  await runtime.store.dispatch(signOut());

  expect(getCards(runtime)).toEqual({});
});

describe('between phones', () => {
  const reviewMorning = async (runtime, response) => {
    runtime.store.dispatch(advanceClock(Date.now()));
    const { plan } = await loadDailyRound(runtime);
    answerQuestion(runtime, runtime.store.dispatch(startQuiz(plan)).id, response);
  };
  const addMorning = ({ store }) =>
    store.dispatch(setInReview({ cardId: 'morning:noun', chunkId: 'unit-1' }, true));

  test('offline reviews of one card on two phones are both kept', async () => {
    const first = await download(await launchSignedIn(), 'unit-1');
    const second = await download(await launchSignedIn(), 'unit-1');
    addMorning(first);
    await syncPhones(first, second);

    await reviewMorning(first);
    jest.setSystemTime(Date.now() + DAY_MS);
    await reviewMorning(second, '');
    await syncPhones(first, second);

    expect(getCards(first)['morning:noun'].reviews).toEqual([3773, 3781]);
  });

  test('a review whose upload response was lost counts once', async () => {
    const backend = connectFixtureBackend(buildReviewContent());
    const runtime = await download(await launchSignedIn(), 'unit-1');
    addMorning(runtime);
    await reviewMorning(runtime);
    backend.intercept = (request, send) => send() && null;
    await runtime.syncTask.run();
    backend.intercept = (request, send) => send();

    await syncPhones(runtime);

    expect(getCards(await launchSignedIn())['morning:noun'].reviews).toEqual([3773]);
  });

  test("a guest's reviews join the account", async () => {
    const runtime = await launchWith({}, 'unit-1');
    addMorning(runtime);
    await reviewMorning(runtime);

    await signInAs(runtime, 'rina@example.com');

    expect(getCards(await launchSignedIn())['morning:noun'].reviews).toEqual([3773]);
  });
});
