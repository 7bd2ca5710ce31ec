import { EPOCH_TIMESTAMP } from '../../utils/dhakaTime';
import { ONBOARDED, readChunk } from './sampleState';

const NETWORK_STATES = { loading: 'stalled', error: 'failing', offline: 'offline' };

export const studyFlows = {
  dictionary: async ({ launch, press, pressKey, capture, type, page, t, waitForText }) => {
    await launch(ONBOARDED);
    await pressKey('tabs.Dictionary');
    await capture('dictionary-download');
    await page
      .getByRole('button', { name: t('content.download') })
      .last()
      .click();
    await waitForText(t('dictionary.randomWords'));
    await capture('dictionary');
    await type('dictionary.search', 'shahosh');
    await capture('dictionary-romanised');
    await type('dictionary.search', 'borow');
    await capture('dictionary-misspelt');
    await press('borrow');
    await pressKey('common.addBookmark');
    await capture('dictionary-entry');
    await page
      .locator('span', { hasText: /^borrow/ })
      .first()
      .click();
    await capture('word-meaning');
    await page.mouse.click(10, 10);
    await page.waitForTimeout(800);
    await pressKey('common.back');
    await type('dictionary.search', 'zzyzx');
    await capture('dictionary-no-results');
    await pressKey('dictionary.askToAdd');
    await capture('word-request');
    await pressKey('wordRequest.send');
    await capture('word-request-sent');
    await pressKey('common.done');
    await pressKey('bookmarks.title');
    await capture('bookmarks');
    await pressKey('bookmarks.types.model');
    await capture('bookmarks-empty');
  },

  writing: async ({ launch, press, pressKey, capture, type, page, api }) => {
    await launch(ONBOARDED);
    await pressKey('features.writing');
    await capture('writing');
    await pressKey('writing.categories.letter');
    await capture('writing-titles');
    await press(readChunk(api, 'models-letter')[0].title);
    await capture('model-answer');
    await page.mouse.move(100, 400);
    await page.mouse.wheel(0, 700);
    await capture('model-answer-note');
    await pressKey('common.back');
    await pressKey('common.back');
    await type('writing.search', 'doctor');
    await capture('writing-search');
    await press('A Doctor and a Patient');
    await capture('model-dialogue');
  },

  practice: async ({ launch, press, pressKey, capture, api, waitForText, t }) => {
    const [{ id: exerciseId }] = readChunk(api, 'unit-1')[0].testExercises;
    const mistake = {
      exerciseId,
      chunkId: 'unit-1',
      wrongCount: 1,
      correctStreak: 0,
      dueAt: EPOCH_TIMESTAMP,
      resolved: false,
      updatedAt: EPOCH_TIMESTAMP,
    };
    await launch({
      device: { isOnboarded: true, twisterLineSeconds: 3 },
      mistakes: { [exerciseId]: mistake },
    });
    await pressKey('home.dueItems', { title: t('features.mistakes'), count: 1 });
    await capture('mistakes-due');
    await pressKey('common.back');
    await pressKey('features.listening');
    await capture('listening');
    await pressKey('listening.contrasts.v-b');
    await capture('listening-question');
    await pressKey('common.close');
    await pressKey('common.back');
    await pressKey('features.twisters');
    await capture('twisters');
    await press(readChunk(api, 'twisters').find(({ level }) => level === 1).lines[0]);
    await pressKey('common.start');
    await capture('twister-practice');
    await waitForText(t('twisters.finishedTitle'));
    await capture('twister-finished');
    await pressKey('common.back');
    await pressKey('common.back');
    await pressKey('features.grammar');
    await capture('grammar');
    await press('Articles');
    await capture('grammar-topic');
  },

  exams: async ({ launch, pressKey, capture, type, page }) => {
    await launch(ONBOARDED);
    await pressKey('features.mistakes');
    await capture('mistakes-empty');
    await pressKey('common.back');
    await pressKey('features.exams');
    await pressKey('exams.titles.ssc');
    await capture('exam-choice');
    for (let index = 0; index < 30; index += 1) {
      if (index % 3 === 0) await page.getByRole('radio').last().click();
      else await type('player.typeAnswer', 'has gone');
      if (index === 1) await capture('exam-typed');
      await pressKey('common.next');
    }
    await capture('exam-result');
    await page.mouse.move(100, 400);
    await page.mouse.wheel(0, 900);
    await capture('exam-review');
    await pressKey('common.back');
    await capture('exams');
  },

  contentStates: async ({ launch, pressKey, capture, setNetwork, waitForText, t }) => {
    for (const [stateName, networkState] of Object.entries(NETWORK_STATES)) {
      await setNetwork('online');
      await launch(ONBOARDED);
      await waitForText(t('home.nextLesson', { unit: 1, lesson: 1 }));
      await setNetwork(networkState);
      for (const feature of ['listening', 'twisters', 'grammar']) {
        await pressKey(`features.${feature}`);
        await capture(`${feature}-${stateName}`);
        await pressKey('common.back');
      }
      await pressKey('features.exams');
      await pressKey('exams.titles.ssc');
      await capture(`exams-${stateName}`);
      if (stateName !== 'loading') await pressKey('common.close');
      await pressKey('common.back');
      await pressKey('features.writing');
      await pressKey('writing.categories.story');
      await capture(`writing-${stateName}`);
    }
  },
};
