import { buildAttempt } from '../../dev/fakes/storedState';
import { readUnits } from '../../dev/fixtures/contentFiles';
import { connectFixtureBackend } from '../../test/fakes/fixtureBackend';
import { buildCard, buildDueCard, buildReviewContent, TODAY } from '../../test/fakes/reviewContent';
import { launchPhone, launchSignedIn, signInAs, syncPhones } from '../../test/fixturePhone';
import { answerQuestion, playLesson } from '../../test/runtimeActions';
import { DAY_MS } from '../../utils/dhakaTime';
import { signOut } from '../account/accountThunks';
import { toggleBookmark } from '../bookmarks/bookmarksSlice';
import { listWordChunks } from '../dictionary/dictionaryChunks';
import { advanceClock } from '../environment/environmentSlice';
import { startQuiz } from '../player/quizThunks';
import { updateSettings } from '../settings/settingsSlice';
import { selectIsInReview, setInReview } from './cardsSlice';
import { enrolCards } from './enrolCards';
import { loadDailyRound, loadListRound } from './loadRound';
import { selectDueCardCount } from './reviewSelectors';

const getCards = ({ store }) => store.getState().cards;

const listIds = ({ plan }) => plan.exercises.map(({ id }) => id).sort();

const download = async (runtime, ...chunkIds) => {
  await runtime.content.refreshManifest();
  for (const chunkId of ['outline', ...chunkIds]) await runtime.content.downloadChunk(chunkId);
  return runtime;
};

const launchWith = async (slices, ...chunkIds) => download(await launchPhone(slices), ...chunkIds);

const toggleWord = ({ store }, targetId) =>
  store.dispatch(toggleBookmark({ targetType: 'word', targetId }));

beforeEach(() => connectFixtureBackend(buildReviewContent()));

describe('enrolment', () => {
  test("a finished lesson's new words are due tomorrow", async () => {
    const runtime = await launchWith({});

    await playLesson(runtime);
    await jest.advanceTimersByTimeAsync(1000);

    expect(getCards(runtime)['morning:noun']).toMatchObject({ chunkId: 'unit-1', dueDay: 378 });
  });

  test('a removed card does not return with its lesson', async () => {
    const runtime = await launchWith({
      cards: { 'morning:noun': buildDueCard(0, { toggleCount: 1 }) },
    });

    await playLesson(runtime);
    await enrolCards(runtime);

    expect(selectIsInReview(runtime.store.getState(), 'morning:noun')).toBe(false);
  });

  test('the words of ten finished units are spread over the coming weeks', async () => {
    const units = readUnits().slice(0, 10);
    connectFixtureBackend({ units });
    const openAttempts = units.flatMap(({ lessons }) =>
      lessons.map(({ id }) => buildAttempt({ lessonId: id })),
    );
    const runtime = await launchWith(
      { progress: { openAttempts } },
      ...units.map(({ id }) => `unit-${id}`),
    );

    await enrolCards(runtime);

    const dueDays = Object.values(getCards(runtime)).map(({ dueDay }) => dueDay);
    expect(dueDays.filter((day) => day <= TODAY + 1).length).toBeLessThanOrEqual(12);
    expect(Math.max(...dueDays)).toBeGreaterThan(TODAY + 40);
  });

  test("a finished lesson's unit that is not on the phone is offered", async () => {
    const runtime = await launchWith(
      { progress: { openAttempts: [buildAttempt()] } },
      'wordlist-a1-1',
    );

    expect((await loadDailyRound(runtime)).missingChunkIds).toEqual(['unit-1']);
  });

  test("release 1.0.0's missed words become cards", async () => {
    const missedWords = { 'book:noun': { isDeleted: false, updatedAt: '2027-01-01T00:00:00Z' } };
    const runtime = await launchPhone({ missedWords });

    await jest.advanceTimersByTimeAsync(1000);

    expect(Object.keys(getCards(runtime))).toEqual(['book:noun']);
  });

  test('a bookmark becomes a card', async () => {
    const runtime = await launchPhone();

    toggleWord(runtime, 'book:noun');

    expect(selectDueCardCount(runtime.store.getState())).toBe(1);
  });

  test('an undone bookmark leaves no card due', async () => {
    const runtime = await launchPhone();

    toggleWord(runtime, 'book:noun');
    toggleWord(runtime, 'book:noun');

    expect(selectDueCardCount(runtime.store.getState())).toBe(0);
  });

  test('a bookmarked adult word becomes no card', async () => {
    const runtime = await launchPhone();

    toggleWord(runtime, 'beer:noun');
    await enrolCards(runtime);

    expect(getCards(runtime)).toEqual({});
  });
});

describe('in a pre-A1 unit', () => {
  beforeEach(() => {
    const content = buildReviewContent();
    content.units[0].cefr = 'pre-A1';
    content.wordLists.push({ id: 'c2-1', wordIds: ['courage:noun'] });
    connectFixtureBackend(content);
  });

  test('new words come from the A1 list', async () => {
    const { plan } = await loadDailyRound(await launchWith({}, 'wordlist-a1-1', 'wordlist-c2-1'));

    expect(plan.newWords[0].textEn).toBe('umbrella');
  });

  test("a lesson's words count as A1", async () => {
    const runtime = await launchWith({});

    await playLesson(runtime);
    await jest.advanceTimersByTimeAsync(1000);

    expect(getCards(runtime)['morning:noun'].level).toBe('A1');
  });
});

describe('a round', () => {
  test("introduces the first unlearned words of the learner's level", async () => {
    const cards = { 'umbrella:noun': buildDueCard(1, { dueDay: TODAY + 9 }) };

    const { plan } = await loadDailyRound(await launchWith({ cards }, 'wordlist-a1-1'));

    expect(plan.newWords.map(({ textEn }) => textEn)).toEqual([
      'shop',
      'store',
      'river',
      'cow',
      'door',
    ]);
  });

  test('introduces words of the chosen list first', async () => {
    const runtime = await launchWith({}, 'wordlist-a1-1', 'wordlist-ssc-1');
    runtime.store.dispatch(updateSettings({ reviewListName: 'ssc' }));

    expect((await loadDailyRound(runtime)).plan.newWords[0].textEn).toBe('courage');
  });

  test('plays what is on the phone, and names the chunk that the rest needs', async () => {
    const cards = {
      'morning:noun': buildDueCard(0, { chunkId: 'unit-1' }),
      'shop:noun': buildDueCard(1),
    };

    const round = await loadDailyRound(await launchWith({ cards }, 'unit-1'));

    expect(listIds(round)).toEqual(['morning:noun']);
    expect(round.missingChunkIds).toEqual(['wordlist-a1-1']);
  });

  test('finds a word that an editor moved to another list', async () => {
    const cards = { 'courage:noun': buildDueCard(1) };

    const round = await loadDailyRound(
      await launchWith({ cards }, 'wordlist-a1-1', 'wordlist-ssc-1'),
    );

    expect(listIds(round)).toContain('courage:noun');
  });

  test("shows an editor's new meaning", async () => {
    const content = buildReviewContent();
    content.units[0].lessons[0].newWords[0].meaningBn = 'ভোর';
    connectFixtureBackend(content);
    const cards = { 'morning:noun': buildDueCard(0, { chunkId: 'unit-1' }) };

    const { plan } = await loadDailyRound(await launchWith({ cards }, 'unit-1'));

    expect(plan.exercises[0].answer).toEqual(['ভোর']);
  });

  test("shows the dictionary's meaning of a past Word of the Day", async () => {
    const entry = buildReviewContent().words.find(({ id }) => id === 'courage:noun');
    const days = [{ date: '2026-01-01', word: { ...entry, meaningBn: 'পুরোনো অর্থ' } }];
    const runtime = await launchWith({
      cards: { [entry.id]: buildDueCard(0, { chunkId: undefined }) },
      dailyWords: { days },
    });
    await download(runtime, ...listWordChunks(runtime.content).map(({ id }) => id));

    const round = loadDailyRound(runtime);
    await jest.advanceTimersByTimeAsync(1000);

    expect((await round).plan.exercises[0].answer).toEqual([entry.meaningBn]);
  });

  test('no longer counts an unpublished word as due', async () => {
    const runtime = await launchWith({ cards: { 'gone:noun': buildDueCard(1) } }, 'wordlist-a1-1');

    await loadDailyRound(runtime);

    expect(selectDueCardCount(runtime.store.getState())).toBe(0);
  });

  test('offers no list for a word that the dictionary no longer has', async () => {
    const cards = { 'gone:noun': buildDueCard(1, { chunkId: 'wordlist-ssc-1' }) };
    const runtime = await launchWith({ cards }, 'wordlist-a1-1');
    await download(runtime, ...listWordChunks(runtime.content).map(({ id }) => id));

    const round = loadDailyRound(runtime);
    await jest.advanceTimersByTimeAsync(1000);

    expect((await round).missingChunkIds).toEqual([]);
  });

  test('of a list repeats its cards when no word is new', async () => {
    const card = buildDueCard(1, { chunkId: 'wordlist-ssc-1', dueDay: TODAY + 9 });
    const runtime = await launchWith(
      { cards: { 'book:noun': card, 'courage:noun': card } },
      'wordlist-ssc-1',
    );

    expect(listIds(await loadListRound(runtime, 'ssc'))).toEqual(['book:noun', 'courage:noun']);
  });
});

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
