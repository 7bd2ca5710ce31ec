import { ONBOARDED } from './sampleState';

const QUERIES_BY_NAME = {
  contraction: "she's",
  'verb-form': 'খেয়েছি',
  guess: 'usefull',
  parts: 'red umbrella',
};

const ENTRY_HEADWORDS = ['brave', 'take', 'responsibility', 'mango', 'grandmother'];

async function openDownloadedDictionary({ launch, pressKey, page, t, waitForText }) {
  await launch(ONBOARDED);
  await pressKey('tabs.Dictionary');
  await page
    .getByRole('button', { name: t('content.download') })
    .last()
    .click();
  await waitForText(t('dictionary.randomWords'));
}

export const lookupFlows = {
  lookup: async (driver) => {
    const { press, capture, type, page } = driver;
    await openDownloadedDictionary(driver);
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
  entry: async (driver) => {
    const { press, pressKey, capture, type, page, t } = driver;
    await openDownloadedDictionary(driver);
    for (const headword of ENTRY_HEADWORDS) {
      await type('dictionary.search', headword);
      await press(headword);
      await capture(`entry-${headword}`);
      await page.getByText(t('dictionary.forms')).last().scrollIntoViewIfNeeded();
      await capture(`entry-${headword}-end`);
      await pressKey('common.back');
    }
  },
  'online-lookup': async ({ launch, capture, page, api, setNetwork, press }) => {
    await launch(ONBOARDED);
    const [{ word }] = JSON.parse(api.handleRequest({ method: 'get', url: '/daily-words' }).text);
    await press(word.headword);
    const tapWord = (index) =>
      page.getByText(word.examples[0].textEn).last().locator('span').nth(index).click();
    await tapWord(1);
    await capture('tap-online');
    await page.mouse.click(10, 10);
    await setNetwork('offline');
    await tapWord(2);
    await capture('tap-offline');
  },
};
