import { ONBOARDED, readChunk } from './sampleState';

const NEWS_TEXT = `Flood water began to recede in Sunamganj on Tuesday, but thousands of families are still marooned. Volunteers distributed dry food and water purification tablets in the remote villages.

Officials said that the embankment would be repaired before the monsoon. Farmers, who bore the brunt of the disaster, demanded compensation.`;

export const readingFlows = {
  reading: async ({ launch, press, pressKey, capture, page, api, t }) => {
    await launch(ONBOARDED);
    await pressKey('features.reading');
    await capture('readings');
    await press(readChunk(api, 'readings-index')[4].titleEn);
    await capture('reading');
    await page.getByRole('switch', { name: t('reading.translation') }).click();
    await page.mouse.move(100, 400);
    await page.mouse.wheel(0, 260);
    await capture('reading-translation');
    await pressKey('reading.modes.listen');
    await capture('reading-listen');
    await pressKey('reading.answerQuestions');
    await capture('reading-question');
    await pressKey('player.showPassage');
    await capture('reading-question-text');
  },

  ownText: async ({ launch, pressKey, capture, type, page, t, waitForText }) => {
    await launch(ONBOARDED);
    await pressKey('features.ownText');
    await capture('own-text');
    await type('reading.own.label', NEWS_TEXT.repeat(40));
    await capture('own-text-too-long');
    await type('reading.own.label', NEWS_TEXT);
    await pressKey('reading.own.read');
    await capture('own-text-reader');
    await page.locator('span', { hasText: /^brunt$/ }).click();
    await capture('own-text-consent');
    await pressKey('reading.own.lookup.allow');
    await waitForText('bear the brunt');
    await capture('own-text-online');
    await page.mouse.click(10, 10);
    await pressKey('reading.own.tabs.words');
    await page
      .getByRole('button', { name: t('content.download') })
      .last()
      .click();
    await waitForText(t('reading.own.hardWordsHint'));
    await capture('own-text-words');
  },
};
