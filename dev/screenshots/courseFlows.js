import { attachChunkId } from '../../src/exercises/attachChunkId';
import { buildExperiencedLearner, buildOpenQuiz, ONBOARDED, readChunk } from './sampleState';

const COUNT_UP_MS = 700;

const findWrongOption = ({ options, answer }) => options.find((option) => !answer.includes(option));

const listLessonExercises = (api, unitId) =>
  attachChunkId(
    readChunk(api, `unit-${unitId}`)[0].lessons.flatMap(({ exercises }) => exercises),
    `unit-${unitId}`,
  );

export const courseFlows = {
  onboarding: async ({ launch, pressKey, capture, setNetwork, waitForText, t }) => {
    await launch();
    await setNetwork('stalled');
    await capture('onboarding-language');
    await pressKey('common.start');
    await capture('onboarding-goal');
    await pressKey('common.continue');
    await capture('onboarding-account');
    await pressKey('onboarding.continueAsGuest');
    await capture('onboarding-download');
    await waitForText(t('onboarding.downloadOffline'));
    await capture('onboarding-offline');
    await setNetwork('online');
    await pressKey('common.retry');
    await waitForText(t('home.morePractice'));
    await capture('home-new');
    await pressKey('common.continue');
    await capture('lesson-new-words');
  },

  course: async ({ launch, pressKey, capture, page, t, api }) => {
    await launch(buildExperiencedLearner());
    await pressKey('hearts.label', { count: 4 });
    await capture('hearts');
    await page.mouse.click(10, 10);
    await pressKey('tabs.Learn');
    await capture('unit-map');
    await page
      .getByText(t('home.nextLesson', { unit: 3, lesson: 2 }), { exact: true })
      .last()
      .click();
    await pressKey('common.readMore');
    await capture('unit-explanation');
    await page
      .getByText(
        new RegExp(
          ['titleEn', 'titleBn']
            .map((field) => readChunk(api, 'unit-3')[0].lessons[6][field])
            .join('|'),
        ),
      )
      .last()
      .click();
    await capture('lesson-dialogue');
  },

  lesson: async ({ launch, press, pressKey, capture, api, page, waitForText, t }) => {
    const pool = listLessonExercises(api, 5);
    const [picture, tiles, fill, listen, match] = [
      ({ emojis }) => emojis,
      ...['translate', 'fill', 'listen', 'match'].map(
        (name) =>
          ({ type, answer }) =>
            type === name && (name !== 'translate' || answer[0].split(' ').length > 3),
      ),
    ].map((isMatch) => pool.find(isMatch));
    await launch({
      ...buildExperiencedLearner(),
      ...buildOpenQuiz({
        kind: 'lesson',
        sourceId: 'u03-l2',
        exercises: [picture, tiles, fill, listen, match],
      }),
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
    for (const [index, option] of match.options.entries()) {
      await press(option);
      if (index === 1) await capture('lesson-match');
      await press(match.answer[index]);
    }
    await pressKey('common.continue');
    await waitForText(t('results.accuracy'));
    await page.waitForTimeout(COUNT_UP_MS);
    await capture('results');
    await pressKey('common.continue');
    await capture('ad-interstitial');
    await pressKey('common.close');
    await capture('streak-celebration');
    await pressKey('common.continue');
    await capture('badge-celebration');
  },

  hearts: async ({ launch, press, pressKey, capture, api, page }) => {
    const exercises = listLessonExercises(api, 5)
      .filter(({ type }) => type === 'fill')
      .slice(0, 8);
    await launch({
      ...ONBOARDED,
      hearts: { count: 1 },
      ...buildOpenQuiz({ kind: 'lesson', sourceId: 'u01-l1', exercises }),
    });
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
};
