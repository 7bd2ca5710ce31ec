import { buildLessonPlan, buildUnitTestPlan } from '../../src/course/coursePlans';
import { attachChunkId } from '../../src/exercises/attachChunkId';
import { convertToRecall } from '../../src/exercises/exerciseTypes';
import { buildAttempt, buildOpenQuiz } from '../fakes/storedState';
import { buildExperiencedLearner, ONBOARDED, readChunk } from './sampleState';

const CONFETTI_MS = 1500;
const UNIT_IDS = Array.from({ length: 64 }, (_, index) => index + 1);

const readUnit = (api, unitId) => readChunk(api, `unit-${unitId}`)[0];

const findWrongOption = ({ options, answer }) => options.find((option) => !answer.includes(option));

const listLessonExercises = (api, unitId) =>
  attachChunkId(
    readUnit(api, unitId).lessons.flatMap(({ exercises }) => exercises),
    `unit-${unitId}`,
  );

const findLargest = (exercises, measure) =>
  exercises.reduce((largest, exercise) =>
    measure(exercise) > measure(largest) ? exercise : largest,
  );

const openExercises = (exercises) =>
  buildOpenQuiz({ kind: 'lesson', sourceId: 'u03-l2', exercises });

/** Returns the slices of a quiz whose first questions are answered as in `results`, so that it may end at launch. */
const openAnswered = (plan, results) => {
  const slices = buildOpenQuiz(plan);
  Object.assign(slices.quizzes.byId[slices.quizzes.openId], {
    position: results.length,
    answers: results.map((isCorrect) => ({ isCorrect, durationMs: 21_000 })),
  });
  return slices;
};

const listResults = (count, wrongCount) =>
  Array.from({ length: count }, (_, index) => index >= wrongCount);

const openTest = (api, unitId, results) =>
  openAnswered(buildUnitTestPlan(readUnit(api, unitId)), results);

const openLesson = (api, wrongCount) => {
  const unit = readUnit(api, 6);
  const plan = buildLessonPlan(unit, unit.lessons[0]);
  return openAnswered(plan, listResults(plan.exercises.length, wrongCount));
};

const captureResults = async ({ launch, capture, page, waitForText, t }, name, slices) => {
  await launch({ ...buildExperiencedLearner(), ...slices });
  await waitForText(t('results.accuracy'));
  await page.waitForTimeout(CONFETTI_MS);
  await capture(name);
};

const captureWords = async ({ launch, capture, api, page }, name, unitId, firstType) => {
  const unit = readUnit(api, unitId);
  const lesson = unit.lessons.find(({ exercises }) => exercises[0].type === firstType);
  const picturesResponse = page.waitForResponse(new RegExp(`pictures-${unitId}&`));
  await launch({ ...ONBOARDED, ...buildOpenQuiz(buildLessonPlan(unit, lesson)) });
  await picturesResponse;
  await capture(name);
};

export const lessonFlows = {
  lesson: async ({ launch, press, pressKey, capture, api }) => {
    const pool = listLessonExercises(api, 5);
    const findByType = (name) => pool.find(({ type }) => type === name);
    const picture = pool.find(({ emojis }) => emojis);
    const tiles = pool.find(({ type, options }) => type === 'translate' && options.length > 6);
    const [fill, listen, match] = ['fill', 'listen', 'match'].map(findByType);
    await launch({
      ...buildExperiencedLearner(),
      ...openExercises([picture, tiles, fill, listen, match]),
    });
    await press(picture.answer[0]);
    await capture('lesson-picture');
    await pressKey('player.check');
    await capture('lesson-correct');
    await pressKey('common.continue');
    for (const tile of [...new Set(tiles.options)].slice(0, 3)) await press(tile);
    await capture('lesson-tiles');
    await pressKey('player.check');
    await capture('lesson-wrong');
    await pressKey('report.open');
    await capture('report');
    await pressKey('common.cancel');
    await pressKey('player.understood');
    await press(fill.answer[0]);
    await capture('lesson-fill');
    await pressKey('common.close');
    await capture('lesson-exit');
    await pressKey('player.stay');
    await pressKey('player.check');
    await pressKey('common.continue');
    await capture('lesson-listen');
    await pressKey('player.cannotListen');
    await capture('lesson-listen-as-text');
    await press(listen.answer[0]);
    await pressKey('player.check');
    await pressKey('common.continue');
    for (const text of [match.options[2], match.answer[1]]) await press(text);
    for (const [index, option] of match.options.entries()) {
      await press(option);
      if (index === 2) await capture('lesson-match');
      await press(match.answer[index]);
    }
    await capture('lesson-match-missed');
    await pressKey('player.understood');
    await capture('lesson-repeat');
  },

  lessonRecall: async ({ launch, press, pressKey, capture, type, api }) => {
    const pool = listLessonExercises(api, 21).map(convertToRecall);
    const [gap, dictation] = ['fill', 'listen'].map((name) =>
      pool.find((exercise) => exercise.type === name && exercise.inputMode),
    );
    const translations = UNIT_IDS.flatMap((unitId) => listLessonExercises(api, unitId)).filter(
      (exercise) => exercise.type === 'translate',
    );
    const longest = findLargest(translations, ({ options }) => options.join('    ').length);
    const plan = {
      kind: 'lesson',
      sourceId: 'u21-l8',
      exercises: [gap, gap, gap, gap, gap, dictation, longest],
    };
    await launch({ ...ONBOARDED, ...openAnswered(plan, listResults(4, 0)) });
    await type('player.typeAnswer', gap.answer[0]);
    await capture('lesson-typed-gap');
    await pressKey('player.check');
    await capture('lesson-run');
    await pressKey('common.continue');
    await type('player.typeAnswer', dictation.answer[0]);
    await capture('lesson-dictation');
    await pressKey('player.check');
    await pressKey('common.continue');
    await capture('lesson-long-tiles');
    for (const tile of [...new Set(longest.options)].slice(0, 6)) await press(tile);
    await capture('lesson-long-tiles-chosen');
    await pressKey('player.useKeyboard');
    await type('player.typeAnswer', 'Something else');
    await capture('lesson-keyboard');
    await pressKey('player.check');
    await capture('lesson-keyboard-unlisted');
  },

  lessonWord: (preview) => captureWords(preview, 'lesson-word-card', 6, 'mcq'),

  lessonWords: (preview) => captureWords(preview, 'lesson-word-cards', 21, 'match'),

  resultsUnit: (preview) =>
    captureResults(preview, 'results-unit', openTest(preview.api, 6, listResults(15, 1))),

  resultsSection: (preview) =>
    captureResults(preview, 'results-section', openTest(preview.api, 16, listResults(15, 0))),

  resultsFailedTest: (preview) =>
    captureResults(
      preview,
      'results-test-failed',
      openTest(preview.api, 6, listResults(9, 4).reverse()),
    ),

  resultsPerfect: async (preview) => {
    await captureResults(preview, 'results-perfect', {
      ...openLesson(preview.api, 0),
      progress: { openAttempts: [1, 2, 3, 4, 5, 6].map((daysAgo) => buildAttempt({ daysAgo })) },
    });
    await preview.pressKey('common.continue');
    await preview.capture('streak-milestone');
  },

  resultsLesson: async (preview) => {
    const { api, pressKey, capture } = preview;
    await captureResults(preview, 'results', {
      ...openLesson(api, 1),
      interstitial: { lessonsSinceAdCount: 1 },
    });
    await pressKey('common.continue');
    await capture('ad-interstitial');
    await pressKey('common.close');
    await capture('streak-celebration');
  },

  hearts: async ({ launch, press, pressKey, capture, api, page }) => {
    const exercises = listLessonExercises(api, 5).filter(({ type }) => type === 'fill');
    await launch({ ...ONBOARDED, hearts: { count: 1 }, ...openExercises(exercises.slice(0, 8)) });
    await press(findWrongOption(exercises[0]));
    await pressKey('player.check');
    await capture('out-of-hearts');
    await pressKey('hearts.watchAd');
    await capture('ad-rewarded');
    await pressKey('common.close');
    await page.evaluate(() => Object.assign(globalThis.moynaOutcomes, { ad: 'failed' }));
    await pressKey('hearts.watchAd');
    await pressKey('hearts.wait');
    await capture('out-of-hearts-wait');
  },

  shortExam: async ({ launch, press, pressKey, capture, setNetwork, waitForText, t }) => {
    await launch(ONBOARDED);
    await pressKey('features.grammar');
    await press('Articles');
    await waitForText(t('practice.start'));
    for (const key of ['common.back', 'common.back', 'features.exams']) await pressKey(key);
    await setNetwork('offline');
    await pressKey('exams.titles.ssc');
    await waitForText(t('exams.startShort'));
    await capture('exam-short');
  },
};
