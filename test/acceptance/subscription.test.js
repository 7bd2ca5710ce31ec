import { screen } from '@testing-library/react-native';

import { buildFailure } from '../../dev/fixtures/responses';
import { DAY_MS, MINUTE_MS } from '../../utils/dhakaTime';
import {
  advanceTime,
  answerCorrectly,
  findControl,
  press,
  renderApp,
  returnAfter,
  signInFromLeague,
} from '../renderApp';

const renderSubscription = async (outcome) => {
  const app = await renderApp();
  app.services.outcomes.purchase = outcome;
  await press('Profile');
  await press(/^Moyna Plus/);
  return app;
};

const finishLesson = async ({ lessonsSinceAdCount, subscription, adOutcome = 'sponsor' }) => {
  const app = await renderApp({
    slices: {
      interstitial: { lessonsSinceAdCount },
      subscription,
      settings: { uiLanguage: 'en', dailyGoalXp: 50 },
    },
  });
  app.services.outcomes.ad = adOutcome;
  await press('Continue');
  await answerCorrectly(8);
  await press('Continue');
  return app;
};

test('no interstitial follows the first completed lesson', async () => {
  await finishLesson({ lessonsSinceAdCount: 0 });

  expect(screen.queryByText('Ad')).toBeNull();
});

test('the interstitial after the second lesson can be closed after 5 seconds', async () => {
  await finishLesson({ lessonsSinceAdCount: 1 });
  expect(findControl('Close')).toBeDisabled();

  await advanceTime(5_000);
  await press('Close');

  expect(screen.queryByText('Try listening')).toBeNull();
});

test('an ad click is counted without a token', async () => {
  const { backend } = await finishLesson({ lessonsSinceAdCount: 1 });
  await advanceTime(5_000);

  await press('Open listening');
  await returnAfter(1_000);

  expect(backend.database.adEvents).toEqual([
    { campaignId: 'house', impressionCount: 1, clickCount: 1 },
  ]);
  expect(backend.requests.find(({ url }) => url === '/ads/events').authorization).toBeUndefined();
});

test('an interstitial that fails to load is skipped silently', async () => {
  await finishLesson({ lessonsSinceAdCount: 1, adOutcome: 'failed' });

  expect(screen.queryByText(/^Ad$|couldn't load/)).toBeNull();
});

test('a subscriber sees no interstitial', async () => {
  await finishLesson({
    lessonsSinceAdCount: 1,
    subscription: { expiresAt: '2027-02-13T06:00:00Z' },
  });

  expect(screen.queryByText('Ad')).toBeNull();
});

test("the subscription screen shows the store's price and period", async () => {
  await renderSubscription('active');

  expect(screen.getByText('৳149 a month')).toBeOnTheScreen();
});

test.each([
  ['active', /Active until 12 February 2027/],
  ['grace', /benefits continue until 15 January 2027/],
  ['expired', /has ended/],
  ['pending', /payment is pending/],
  ['cancelled', /Purchase cancelled/],
  ['failed', /didn't go through/],
])("a guest's purchase with outcome %s shows its state", async (outcome, expectedText) => {
  await renderSubscription(outcome);

  await press('Get subscription');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
});

test('an unavailable store is explained and disables the purchase', async () => {
  await renderSubscription('unavailable');

  expect(screen.getByRole('alert')).toHaveTextContent(/Purchases aren't available/);
  expect(findControl('Get subscription')).toBeDisabled();
});

test('a purchase that the server missed is submitted on the next launch', async () => {
  const { backend, restartApp } = await renderSubscription('active');
  backend.intercept = ({ url }, send) => url !== '/subscription/purchases' && send();
  await press('Get subscription');
  backend.intercept = (request, send) => send();

  await restartApp();

  expect(findControl('Unlimited hearts')).toBeOnTheScreen();
});

test('Restore purchase reports when there is nothing to restore', async () => {
  await renderSubscription('active');

  await press('Restore purchase');

  expect(screen.getByText('No active subscription was found.')).toBeOnTheScreen();
});

test('hearts are reset to 5 when the grace period ends, offline too', async () => {
  const subscription = { expiresAt: '2027-01-10T06:01:00Z', isHeartResetPending: true };
  const { setOnline } = await renderApp({ slices: { subscription, hearts: { count: 1 } } });
  await setOnline(false);
  expect(findControl('Unlimited hearts')).toBeOnTheScreen();

  await returnAfter(MINUTE_MS);

  expect(findControl('5 hearts')).toBeOnTheScreen();
});

test('an ad can be reported', async () => {
  const { backend } = await finishLesson({ lessonsSinceAdCount: 1 });

  await press('Report a problem');
  await press('The ad is misleading or a scam');

  expect(backend.database.reports).toMatchObject([{ targetType: 'ad', targetId: 'house' }]);
});

describe('a purchase that the store completed and the server failed', () => {
  const buyDuringOutage = async () => {
    const app = await renderSubscription('active');
    app.backend.intercept = ({ url }, send) =>
      url === '/subscription/purchases' ? buildFailure(500, 'internal') : send();
    await press('Get subscription');
    app.backend.intercept = (request, send) => send();
    return app;
  };

  test('says that the payment was made', async () => {
    await buyDuringOutage();

    expect(screen.getByRole('alert')).toHaveTextContent(/The store has your payment/);
  });

  test('becomes active unaided', async () => {
    await buyDuringOutage();

    await advanceTime(MINUTE_MS);

    expect(screen.getByRole('alert')).toHaveTextContent(/Active until/);
  });
});

test("Restore finds the account's subscription when this phone's store has none", async () => {
  const { backend } = await renderApp();
  await signInFromLeague();
  await press('Profile');
  await press(/^Moyna Plus/);
  Object.assign(backend.database.accounts[0], {
    subscription: {
      status: 'active',
      productId: 'plus',
      expiresAt: '2027-02-13T06:00:00Z',
      isRevoked: false,
    },
  });

  await press('Restore purchase');

  expect(screen.getByText('Your subscription is back.')).toBeOnTheScreen();
});

describe("another learner's subscription", () => {
  const signOutAsSubscriber = async () => {
    const app = await renderApp();
    await signInFromLeague();
    for (const name of [
      'Profile',
      /^Moyna Plus/,
      'Get subscription',
      'Back',
      'Settings',
      /^Sign out/,
      'Yes, sign out',
    ])
      await press(name);
    return app;
  };

  test('stays with its owner when the move is cancelled', async () => {
    const { backend } = await signOutAsSubscriber();

    await press('Restore purchase');
    await press('Cancel');

    expect(backend.database.accounts[0].subscription.status).toBe('active');
  });

  test('moves after the confirmation', async () => {
    await signOutAsSubscriber();

    await press('Restore purchase');
    await press('Yes, move it');

    expect(screen.getByText('Your subscription is back.')).toBeOnTheScreen();
  });

  test('is offered in place of a second purchase', async () => {
    await signOutAsSubscriber();

    await press('Manage subscription');
    await press('Get subscription');

    expect(screen.getByText('Move Plus to you?')).toBeOnTheScreen();
  });
});

test("a paying guest's token is renewed", async () => {
  const { services } = await renderSubscription('active');
  await press('Get subscription');
  const firstToken = await services.tokenStore.readToken('guest');

  await returnAfter(2 * DAY_MS);

  expect(await services.tokenStore.readToken('guest')).not.toBe(firstToken);
});
