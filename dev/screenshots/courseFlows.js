import { buildExperiencedLearner, readChunk } from './sampleState';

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
};
