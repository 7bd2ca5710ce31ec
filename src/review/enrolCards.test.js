import { buildAttempt } from '../../dev/fakes/storedState';
import { readUnits } from '../../dev/fixtures/contentFiles';
import { connectFixtureBackend } from '../../test/fakes/fixtureBackend';
import { buildDueCard, buildReviewContent, TODAY } from '../../test/fakes/reviewContent';
import { launchPhone } from '../../test/fixturePhone';
import { playLesson } from '../../test/runtimeActions';
import { toggleBookmark } from '../bookmarks/bookmarksSlice';
import { selectIsInReview } from './cardsSlice';
import { enrolCards } from './enrolCards';
import { loadDailyRound } from './loadRound';
import { selectDueCardCount } from './reviewSelectors';
import { getCards, launchWith } from '../../test/reviewPhone';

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
