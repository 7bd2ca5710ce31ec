import { ONBOARDED } from './sampleState';

const QUERIES_BY_NAME = {
  contraction: "she's",
  'verb-form': 'খেয়েছি',
  guess: 'usefull',
  parts: 'red umbrella',
};

export const lookupFlows = {
  lookup: async ({ launch, press, pressKey, capture, type, page, t, waitForText }) => {
    await launch(ONBOARDED);
    await pressKey('tabs.Dictionary');
    await page
      .getByRole('button', { name: t('content.download') })
      .last()
      .click();
    await waitForText(t('dictionary.randomWords'));
    for (const [name, query] of Object.entries(QUERIES_BY_NAME)) {
      await type('dictionary.search', query);
      await capture(`search-${name}`);
    }
    await type('dictionary.search', "take one's time");
    await press("take one's time");
    await page
      .locator('span', { hasText: /^took$/ })
      .first()
      .click();
    await capture('tap-phrase');
  },
};
