import { ONBOARDED, readChunk } from './sampleState';

const PACK_TITLES = { bn: 'ইমিগ্রেশনে', en: 'At immigration' };

const openSpeak = async ({ launch, pressKey }) => {
  await launch(ONBOARDED);
  await pressKey('features.speak');
};

const openPack = async (preview) => {
  await openSpeak(preview);
  await preview.pressKey('phrasebook.seeAll');
  await preview.press(PACK_TITLES[preview.t.lng]);
};

const allowMicrophone = ({ page }) => page.context().grantPermissions(['microphone']);

const setRecogniser = ({ page }, outcome) =>
  page.evaluate((recogniser) => Object.assign(globalThis.moynaOutcomes, { recogniser }), outcome);

const recordLine = async (preview, outcome, buttonKey = 'recording.start') => {
  await setRecogniser(preview, outcome);
  await preview.pressKey(buttonKey);
  await preview.waitForText(preview.t('recording.progress.recording'));
  await preview.waitForText(preview.t('recording.again'));
};

// These two run in the page.
const silenceMicrophone = () => {
  AnalyserNode.prototype.getFloatTimeDomainData = () => {};
};

const hidePage = () => {
  Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
  document.dispatchEvent(new Event('visibilitychange'));
};

export const speakingFlows = {
  speakFailures: async (preview) => {
    const { page, t, pressKey, capture, waitForText } = preview;
    await openPack(preview);
    await allowMicrophone(preview);
    await pressKey('phrasebook.practise');
    await page.evaluate(silenceMicrophone);
    await pressKey('recording.start');
    await waitForText(t('recording.failures.silent'));
    await capture('speak-say-silent');
    await pressKey('recording.start');
    await waitForText(t('recording.progress.recording'));
    await page.evaluate(hidePage);
    await capture('speak-say-backgrounded');
  },

  speak: async (preview) => {
    const { launch, page, t, pressKey, capture, type, setNetwork } = preview;
    await launch(ONBOARDED);
    await page.getByLabel(t('features.speak')).scrollIntoViewIfNeeded();
    await capture('speak-home-tile');
    await setNetwork('offline');
    await pressKey('features.speak');
    await capture('speak-offline');
    await setNetwork('online');
    await pressKey('phrasebook.seeAll');
    await capture('speak-phrasebook');
    await type('phrasebook.search', 'kaj');
    await capture('speak-search-partial');
    await pressKey('phrasebook.downloadAll');
    await page.getByText(t('content.downloading')).waitFor({ state: 'hidden' });
    await capture('speak-search');
    await pressKey('common.back');
    await capture('speak');
    await pressKey('rolePlay.seeAll');
    await capture('speak-role-plays');
    await pressKey('common.back');
    await pressKey('sounds.title');
    await capture('speak-sounds');
  },

  speakPack: async (preview) => {
    const { page, t, pressKey, capture } = preview;
    await openPack(preview);
    await capture('speak-pack');
    await pressKey('speak.download');
    await preview.waitForText(t('speak.downloaded'));
    await page.getByLabel(t('phrasebook.largePrint')).nth(2).scrollIntoViewIfNeeded();
    await capture('speak-pack-phrases');
    await pressKey('phrasebook.largePrint');
    await capture('speak-large-print');
    await pressKey('common.back');
    await pressKey('phrasebook.listening');
    await capture('speak-listening');
    await page
      .getByText('পাসপোর্ট দেখতে চাইছেন')
      .or(page.getByText('কেন এসেছেন, জানতে চাইছেন'))
      .first()
      .click();
    await pressKey('player.check');
    await capture('speak-listening-feedback');
  },

  speakSayIt: async (preview) => {
    const { t, pressKey, capture, waitForText } = preview;
    await openPack(preview);
    await pressKey('phrasebook.practise');
    await capture('speak-say-ready');
    await pressKey('recording.start');
    await capture('speak-say-permission');
    await pressKey('recording.explaining.action');
    await waitForText(t('recording.denied.title'));
    await capture('speak-say-denied');
    await pressKey('recording.continueWithout');
    await capture('speak-say-muted');
    await pressKey('recording.unmute');
    await allowMicrophone(preview);
    await setRecogniser(preview, 'interrupted');
    await pressKey('recording.start');
    await waitForText(t('recording.failures.interrupted'));
    await capture('speak-say-interrupted');
    await setRecogniser(preview, 'languageMissing');
    await pressKey('recording.start');
    await capture('speak-say-recording');
    await waitForText(t('recording.again'));
    await capture('speak-say-language-missing');
    await recordLine(preview, 'exact', 'recording.again');
    await capture('speak-say-heard');
    await pressKey('common.continue');
    await pressKey('sayIt.skip');
    await pressKey('sayIt.skip');
    await recordLine(preview, 'accented');
    await capture('speak-say-tip');
  },

  speakRolePlay: async (preview) => {
    const { pressKey, capture } = preview;
    await openPack(preview);
    await allowMicrophone(preview);
    await pressKey('rolePlay.shortTitle');
    await capture('speak-role-play');
    await pressKey('common.start');
    await capture('speak-role-play-read');
    await recordLine(preview, 'exact');
    await capture('speak-role-play-recorded');
    await pressKey('common.continue');
    for (let turn = 1; turn < 4; turn += 1) {
      await pressKey('rolePlay.hearAnswer');
      await pressKey('sayIt.skip');
    }
    await capture('speak-role-play-finished');
    await pressKey('rolePlay.next.translate');
    await capture('speak-role-play-translate');
    await pressKey('common.close');
    await pressKey('rolePlay.round', { number: 3 });
    await pressKey('common.start');
    await capture('speak-role-play-situation');
  },

  speakLetters: async (preview) => {
    const { page, t, pressKey, capture } = preview;
    await openSpeak(preview);
    await pressKey('letters.title');
    await capture('speak-letters');
    for (const number of [1, 8, 11, 12]) {
      await pressKey('letters.lesson', { number });
      if (number === 1) await capture('speak-letters-introduction');
      await pressKey('common.start');
      await capture(`speak-letters-${number}`);
      if (number < 12) await pressKey('common.close');
    }
    while ((await page.getByText(t('letters.startQuiz')).count()) === 0)
      await pressKey('common.continue');
    await pressKey('letters.startQuiz');
    await capture('speak-letters-quiz');
  },

  speakTwister: async ({ launch, api, press, pressKey, capture }) => {
    await launch(ONBOARDED);
    await pressKey('features.twisters');
    await press(readChunk(api, 'twisters').find(({ level }) => level === 1).lines[0]);
    await capture('speak-twister');
    await pressKey('sayIt.open');
    await capture('speak-twister-say');
  },

  speakFreely: async (preview) => {
    const { page, press, pressKey, capture } = preview;
    await openSpeak(preview);
    await allowMicrophone(preview);
    await pressKey('speakFreely.title');
    await capture('speak-questions');
    await press('Tell me about yourself.');
    await capture('speak-freely');
    await pressKey('recording.start');
    await page.waitForTimeout(600);
    await capture('speak-freely-recording');
    await pressKey('recording.stop');
    await capture('speak-freely-recorded');
  },
};
