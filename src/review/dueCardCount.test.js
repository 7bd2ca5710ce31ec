import { connectFixtureBackend } from '../../test/fakes/fixtureBackend';
import { buildCard, buildDueCard, buildReviewContent, TODAY } from '../../test/fakes/reviewContent';
import { launchPhone, launchSignedIn, syncPhones } from '../../test/fixturePhone';
import { DAY_MS } from '../../utils/dhakaTime';
import { advanceClock } from '../environment/environmentSlice';
import { setInReview } from './cardsSlice';
import { selectDueCardCount } from './reviewSelectors';
import { download, getCards, launchWith } from '../../test/reviewPhone';

beforeEach(() => connectFixtureBackend(buildReviewContent()));

describe('before review is opened', () => {
  let backend;
  beforeEach(() => {
    backend = connectFixtureBackend(buildReviewContent());
  });

  const getDueCount = async ({ store }) => {
    await jest.advanceTimersByTimeAsync(2000);
    return selectDueCardCount(store.getState());
  };

  const publishList = async (runtime, wordIds) => {
    backend.publishContent({ ...buildReviewContent(), wordLists: [{ id: 'a1-1', wordIds }] });
    await download(runtime, 'wordlist-a1-1');
  };

  test('a word stops counting as due when it is unpublished', async () => {
    const runtime = await launchWith({ cards: { 'shop:noun': buildDueCard(1) } }, 'wordlist-a1-1');
    await getDueCount(runtime);

    await publishList(runtime, ['cow:noun']);

    expect(await getDueCount(runtime)).toBe(0);
  });

  test('a word counts as due again when it is republished', async () => {
    const runtime = await launchWith({ cards: { 'shop:noun': buildDueCard(1) } });
    await publishList(runtime, ['cow:noun']);
    expect(await getDueCount(runtime)).toBe(0);

    await publishList(runtime, ['shop:noun']);

    expect(await getDueCount(runtime)).toBe(1);
  });

  test.each([1, 8])('an unpublished word is not counted %i days later', async (dayCount) => {
    const cards = {
      'gone:noun': buildDueCard(1),
      'lost:noun': buildDueCard(1, { dueDay: TODAY + 1 }),
    };
    const runtime = await launchWith({ cards }, 'wordlist-a1-1');
    await getDueCount(runtime);

    jest.setSystemTime(Date.now() + dayCount * DAY_MS);
    runtime.store.dispatch(advanceClock(Date.now()));

    expect(await getDueCount(runtime)).toBe(0);
  });

  test("unpublished words beyond the day's limit are not counted", async () => {
    const cardIds = ['shop:noun', ...Array.from({ length: 60 }, (_, index) => `gone${index}:noun`)];
    const cards = Object.fromEntries(cardIds.map((cardId) => [cardId, buildDueCard(1)]));

    expect(await getDueCount(await launchWith({ cards }, 'wordlist-a1-1'))).toBe(1);
  });

  test('an unpublished word that arrives from another phone is not counted', async () => {
    const first = await download(await launchSignedIn(), 'wordlist-a1-1');
    const second = await launchSignedIn();
    await getDueCount(first);
    second.store.dispatch(setInReview({ cardId: 'gone:noun', chunkId: 'wordlist-a1-1' }, true));

    await syncPhones(second, first);

    expect(getCards(first)).toHaveProperty(['gone:noun']);
    expect(await getDueCount(first)).toBe(0);
  });

  test('a word whose list is not on the phone stays due', async () => {
    expect(await getDueCount(await launchWith({ cards: { 'shop:noun': buildDueCard(1) } }))).toBe(
      1,
    );
  });
});

test('a card that was reviewed with the clock a year ahead is due once the clock is right', async () => {
  const { store } = await launchPhone({
    cards: { 'shop:noun': buildCard([TODAY - 5, TODAY + 365]) },
  });

  expect(selectDueCardCount(store.getState())).toBe(1);
});
