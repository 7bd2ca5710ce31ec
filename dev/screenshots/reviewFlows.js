import { buildLessonPlan } from '../../src/course/coursePlans';
import { buildCardExercise } from '../../src/review/cardExercises';
import { calculateDueDay, encodeReview, getDayNumber, GRADES } from '../../src/review/cardSchedule';
import { buildEntryText, listPackTexts, listUnitTexts } from '../../src/review/cardTexts';
import { getDhakaDate } from '../../utils/dhakaTime';
import { buildOpenQuiz } from '../fakes/storedState';
import { buildExperiencedLearner, ONBOARDED, readChunk } from './sampleState';

const getToday = () => getDayNumber(getDhakaDate(Date.now()));

/** A card that was answered rightly on each of `daysAgo`. */
const buildCard = ({ chunkId, level }, daysAgo) => {
  const reviews = daysAgo.map((dayCount) => encodeReview(getToday() - dayCount, GRADES.right));
  return { chunkId, level, reviews, dueDay: calculateDueDay(reviews) };
};

const HISTORIES = [
  [14, 12, 1],
  [15, 13, 2],
  [5, 3],
  [16, 14, 3],
  [6, 4],
  [20, 18, 7],
  [13, 11],
];

const buildListCards = (api, chunkId, count) =>
  readChunk(api, chunkId)
    .slice(0, count)
    .map(({ id, cefr }, index) => [
      id,
      buildCard({ chunkId, level: cefr }, HISTORIES[index % HISTORIES.length]),
    ]);

const buildReviewer = (api) => ({
  ...buildExperiencedLearner(),
  practiceScores: { 'words/A2': { count: { phone: 3 }, percentSum: { phone: 240 } } },
  cards: Object.fromEntries([
    ...buildListCards(api, 'wordlist-a1-1', 90),
    ...buildListCards(api, 'wordlist-a2-1', 40),
    ...buildListCards(api, 'wordlist-b1-1', 9),
  ]),
});

/** A round with one card at each step, and a phrase. */
const buildStepsPlan = (api) => {
  const pool = [
    ...readChunk(api, 'unit-1').flatMap(listUnitTexts),
    ...readChunk(api, 'unit-2').flatMap(listUnitTexts),
    ...readChunk(api, 'wordlist-a1-1').map((entry) => buildEntryText(entry, 'wordlist-a1-1')),
  ];
  const pictured = readChunk(api, 'pictures-1')[0].words.map(({ textEn }) =>
    pool.find((text) => text.pictureKey === textEn),
  );
  const phrases = listPackTexts(
    readChunk(api, `phrasebook-${readChunk(api, 'phrasebook-index')[0].id}`)[0],
  );
  const build = (text, daysAgo, texts = pool) =>
    buildCardExercise({
      text,
      card: daysAgo.length > 0 ? buildCard(text.source, daysAgo) : undefined,
      pool: texts,
      day: getToday(),
    });
  return {
    kind: 'review',
    sourceId: 'review',
    exercises: [
      build(pictured[0], []),
      build(pictured[1], [3]),
      build(pictured[2], [13, 11]),
      build(
        pool.find(({ textEn }) => textEn === 'week'),
        [60, 58, 47],
      ),
      build(phrases[3], [60, 58, 47], phrases),
      build(phrases[4], [], phrases),
    ],
  };
};

export const reviewFlows = {
  review: async ({ launch, pressKey, capture, waitForText, page, api, t }) => {
    await launch(buildReviewer(api));
    await waitForText(t('review.title'));
    await capture('review-home');
    await pressKey('review.title');
    await capture('review-missing');
    await pressKey('review.downloads.words.title');
    await waitForText(t('review.start'));
    await page.waitForTimeout(2000);
    await capture('review');
    await page.getByText(t('review.lists.job')).scrollIntoViewIfNeeded();
    await capture('review-lists');
    await pressKey('review.lists.ssc');
    await pressKey('review.downloads.words.title');
    await waitForText(t('review.list.nextWords'));
    await capture('review-list');
    await pressKey('review.start');
    await capture('review-new-word');
    await pressKey('common.close');
    await pressKey('common.back');
    await pressKey('review.lists.bookmarks');
    await capture('review-no-bookmarks');
    await pressKey('common.back');
    await pressKey('common.back');
    await pressKey('tabs.Profile');
    await page.getByText(t('review.known.method')).scrollIntoViewIfNeeded();
    await capture('review-profile');
  },

  'review-steps': async ({ launch, press, pressKey, capture, type, page, api }) => {
    const plan = buildStepsPlan(api);
    const answers = plan.exercises.map(({ answer }) => answer[0]);
    await launch({ ...ONBOARDED, ...buildOpenQuiz(plan) });
    await page.waitForTimeout(3000);
    await page.reload();
    await press(answers[0]);
    await capture('review-choose');
    await pressKey('player.check');
    await capture('review-choose-right');
    await pressKey('common.continue');
    await capture('review-hear');
    await pressKey('review.forgot');
    await capture('review-forgot');
    await pressKey('player.understood');
    await type('player.typeAnswer', 'house');
    await capture('review-type');
    await pressKey('player.check');
    await capture('review-hint');
    await type('player.typeAnswer', answers[2]);
    await pressKey('player.check');
    await pressKey('common.continue');
    await capture('review-gap');
    await type('player.typeAnswer', 'weeek');
    await pressKey('player.check');
    await capture('review-gap-wrong');
    await pressKey('player.understood');
    await pressKey('review.showHint');
    await capture('review-phrase-type');
    await pressKey('review.forgot');
    await pressKey('player.understood');
    await capture('review-phrase-choose');
  },

  'review-states': async ({ launch, pressKey, capture, setNetwork, waitForText, api, t }) => {
    const doneCards = buildListCards(api, 'wordlist-a1-1', 30).map(([id, card]) => [
      id,
      buildCard(card, [2, 0]),
    ]);
    await launch({ ...ONBOARDED, cards: Object.fromEntries(doneCards) });
    await pressKey('review.title');
    await waitForText(t('review.byLevel'));
    await setNetwork('offline');
    await capture('review-done');
    await pressKey('review.lists.job');
    await capture('review-list-missing');
    await pressKey('review.downloads.words.title');
    await capture('review-list-offline');
  },

  'review-results': async ({ launch, press, pressKey, capture, waitForText, page, api, t }) => {
    const [unit] = readChunk(api, 'unit-1');
    const plan = buildLessonPlan(unit, unit.lessons[0]);
    const exercise = plan.exercises.find(({ type }) => type === 'mcq');
    const quiz = buildOpenQuiz({ ...plan, exercises: [exercise], dialogue: [] });
    quiz.quizzes.byId[quiz.quizzes.openId].seenIntroductionCount = plan.newWords.length;
    await launch({ ...ONBOARDED, cards: buildReviewer(api).cards, ...quiz });
    await press(exercise.answer[0]);
    await page.waitForTimeout(2000);
    await pressKey('player.check');
    await pressKey('common.continue');
    await waitForText(t('review.tomorrow'));
    await page.getByText(t('review.title')).last().scrollIntoViewIfNeeded();
    await capture('review-results');
  },

  'review-add': async ({ launch, pressKey, capture, type, page, t }) => {
    await launch(ONBOARDED);
    await pressKey('tabs.Dictionary');
    await page
      .getByRole('button', { name: t('content.download') })
      .last()
      .click();
    await type('dictionary.search', 'umbrella');
    await page.getByTestId('word-row').first().click();
    await capture('review-add-entry');
    await page.getByText('wind', { exact: true }).last().click();
    await capture('review-add-sheet');
  },
};
