import { randomUUID } from 'node:crypto';

import { DAY_MS, formatTimestamp, getDhakaDate } from '../../utils/dhakaTime';
import { FIXTURE_CODE } from '../fixtures/accountRoutes';
import { buildExperiencedLearner, ONBOARDED } from './sampleState';

const requestCode = async ({ pressKey, type }) => {
  await type('account.email', `mitu.${randomUUID().slice(0, 4)}@example.com`);
  await pressKey('account.sendCode');
};

const enterCode = ({ type }, code) => type('account.code', code);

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
    await preview.page.getByRole('textbox', { name: preview.t('account.name') }).waitFor();
    await capture('sign-in-name');
    await preview.type('account.name', 'মোছাম্মৎ ফারজানা আক্তার মিতু চৌধুরী');
    await capture('sign-in-long-name');
    await enterName(preview);
    await capture('league');
    await setNetwork('offline');
    await capture('league-outdated');
    await pressKey('tabs.Profile');
    await capture('profile-account');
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
    await page.getByText(api.database.leagueMembers[0].displayName).click();
    await capture('league-report');
    await pressKey('common.cancel');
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

  leaveAccount: async (preview) => {
    const { launch, pressKey, capture, api, page } = preview;
    const signIn = async () => {
      await pressKey('account.signIn');
      await requestCode(preview);
      await enterCode(preview, FIXTURE_CODE);
      await enterName(preview);
    };
    await launch(buildExperiencedLearner());
    await page.route('**/attempts', (route) => route.abort());
    await pressKey('tabs.Profile');
    await signIn();
    await pressKey('subscription.title');
    await page.route('**/subscription/purchases', (route) => route.abort());
    await pressKey('hearts.subscribe');
    await capture('subscription-unconfirmed');
    await page.unroute('**/subscription/purchases');
    await pressKey('subscription.restore');
    await pressKey('common.back');
    await pressKey('settings.title');
    await pressKey('account.signOut.action');
    await capture('sign-out-unsent');
    await pressKey('account.signOut.confirm');
    await pressKey('subscription.restore');
    await capture('subscription-transfer');
    await pressKey('common.cancel');
    await signIn();
    api.database.accounts.pop();
    await page.reload();
    await capture('account-deleted');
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
