import { randomUUID } from 'node:crypto';

import { DAY_MS, formatTimestamp, getDhakaDate } from '../../utils/dhakaTime';
import { FIXTURE_CODE } from '../fixtures/accountRoutes';
import { buildExperiencedLearner, ONBOARDED } from './sampleState';

const requestCode = async ({ pressKey, type }) => {
  await type('account.email', `mitu.${randomUUID().slice(0, 4)}@example.com`);
  await pressKey('account.sendCode');
};

const enterCode = async ({ pressKey, type }, code) => {
  await type('account.code', code);
  await pressKey('account.verify');
};

const enterName = async ({ pressKey, type }) => {
  await type('account.name', 'মিতু');
  await pressKey('common.save');
};

export const accountFlows = {
  account: async (preview) => {
    const { launch, pressKey, capture, setNetwork } = preview;
    await launch(buildExperiencedLearner());
    await pressKey('tabs.Profile');
    await capture('profile-guest');
    await pressKey('tabs.League');
    await capture('league-guest');
    await pressKey('account.signIn');
    await capture('sign-in-email');
    await requestCode(preview);
    await enterCode(preview, '000000');
    await capture('sign-in-wrong-code');
    await enterCode(preview, FIXTURE_CODE);
    await capture('sign-in-name');
    await enterName(preview);
    await capture('league');
    await setNetwork('offline');
    await capture('league-outdated');
    await pressKey('tabs.Profile');
    await capture('profile');
    for (const [key, name] of [
      ['common.seeAll', 'badges'],
      ['streak.calendar', 'streak'],
      ['profile.share', 'share-progress'],
    ]) {
      await pressKey(key);
      await capture(name);
      await pressKey('common.back');
    }
    await pressKey('settings.title');
    await capture('settings');
    await pressKey('account.deleteAccount.action');
    await capture('delete-account');
    await pressKey('common.cancel');
    await capture('settings-account');
    await pressKey('settings.licences');
    await capture('licences');
  },

  leagueStates: async (preview) => {
    const { launch, pressKey, capture, api, setNetwork, page } = preview;
    await launch(ONBOARDED);
    await pressKey('tabs.League');
    await pressKey('account.signIn');
    await requestCode(preview);
    await enterCode(preview, FIXTURE_CODE);
    await enterName(preview);
    await capture('league-unranked');
    const members = api.database.leagueMembers.splice(0);
    await pressKey('tabs.Home');
    await pressKey('tabs.League');
    await capture('league-empty');
    api.database.leagueMembers.push(...members);
    await page.reload();
    await pressKey('tabs.Home');
    await setNetwork('offline');
    await pressKey('tabs.League');
    await capture('league-offline');
  },

  limits: async ({ launch, pressKey, capture }) => {
    await launch({
      ...ONBOARDED,
      chat: { quota: { date: getDhakaDate(Date.now()), remainingCount: 0 } },
      subscription: { expiresAt: formatTimestamp(Date.now() + 30 * DAY_MS) },
    });
    await pressKey('features.teacher');
    await capture('teacher-limit');
    await pressKey('teacher.savedAnswers');
    await capture('teacher-saved-empty');
    await pressKey('common.back');
    await pressKey('common.back');
    await capture('home-subscriber');
    await pressKey('hearts.unlimited');
    await capture('subscription-active');
  },

  recovery: async ({ launch, capture }) => {
    await launch({}, [['moyna:head', 'unreadable']]);
    await capture('recovery');
  },

  subscription: async ({ launch, pressKey, capture, page }) => {
    const setOutcome = (purchase) =>
      page.evaluate((outcomes) => Object.assign(globalThis.moynaOutcomes, outcomes), { purchase });
    await launch(ONBOARDED);
    await pressKey('tabs.Profile');
    await setOutcome('unavailable');
    await pressKey('subscription.title');
    await capture('subscription-unavailable');
    await pressKey('common.back');
    await setOutcome('pending');
    await pressKey('subscription.title');
    await capture('subscription');
    for (const outcome of ['pending', 'cancelled', 'failed', 'expired', 'grace']) {
      await setOutcome(outcome);
      await pressKey('hearts.subscribe');
      await capture(`subscription-${outcome}`);
    }
  },
};
