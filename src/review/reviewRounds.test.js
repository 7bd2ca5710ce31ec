import { connectFixtureBackend } from '../../test/fakes/fixtureBackend';
import { buildDueCard, buildReviewContent, TODAY } from '../../test/fakes/reviewContent';
import { playLesson } from '../../test/runtimeActions';
import { listWordChunks } from '../dictionary/dictionaryChunks';
import { updateSettings } from '../settings/settingsSlice';
import { loadDailyRound, loadListRound } from './loadRound';
import { selectDueCardCount } from './reviewSelectors';
import { download, getCards, launchWith } from '../../test/reviewPhone';

const listIds = ({ plan }) => plan.exercises.map(({ id }) => id).sort();

beforeEach(() => connectFixtureBackend(buildReviewContent()));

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
