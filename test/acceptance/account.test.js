import { fireEvent, screen } from '@testing-library/react-native';

import { buildAttempt } from '../../dev/fakes/storedState';
import { FIXTURE_CODE } from '../../dev/fixtures/accountRoutes';
import { buildFailure } from '../../dev/fixtures/responses';
import {
  advanceTime,
  answerCorrectly,
  findControl,
  leaveResults,
  press,
  renderApp,
  returnAfter,
  signInFromLeague,
  submitSignIn,
  typeText,
  waitUntilIdle,
} from '../renderApp';

const renderWithAttempts = (attempts) =>
  renderApp({ slices: { progress: { openAttempts: attempts } } });

const openSettings = async () => {
  await press('Profile');
  await press('Settings');
};

test('a five-day streak last active two days ago, without freezes, shows 0', async () => {
  await renderWithAttempts([2, 3, 4, 5, 6].map((daysAgo) => buildAttempt({ daysAgo })));

  expect(findControl('0-day streak')).toBeOnTheScreen();
});

test('switching the interface to Bangla changes every navigation label without a restart', async () => {
  await renderApp();
  await openSettings();

  await press('বাংলা');
  await press('ফিরে যান');

  expect(screen.getAllByRole('tab')).toEqual(
    ['হোম', 'শিখুন', 'অভিধান', 'লিগ', 'প্রোফাইল'].map(findControl),
  );
});

test('a lesson completed in airplane mode shows in the League within a minute of reconnecting', async () => {
  const { setOnline } = await renderApp();
  await signInFromLeague();
  await press('Home');
  await setOnline(false);
  await press('Continue');
  await answerCorrectly(8);
  await leaveResults();
  await press('League');

  await setOnline(true);
  await advanceTime(59_000);

  expect(screen.getAllByText('23 XP')).toHaveLength(2);
});

test('an address and a code are accepted as people type them', async () => {
  const { backend } = await renderApp();

  await signInFromLeague(' Rina@Example.COM ', '১২৩ ৪৫৬');

  expect(backend.database.accounts).toMatchObject([
    { user: { email: 'rina@example.com', displayName: 'Rina' } },
  ]);
});

test('a wrong code shows its error beside the field', async () => {
  await renderApp();

  await signInFromLeague('rina@example.com', '000000');

  expect(screen.getByRole('alert')).toHaveTextContent(/That code is wrong or has expired/);
});

test('a malformed address is refused without a request', async () => {
  const { backend } = await renderApp();
  await press('League');
  await press('Sign in');

  await typeText('Email address', 'rina.example.com');
  await press('Send code');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter an email address/);
  expect(backend.requests.map(({ url }) => url)).not.toContain('/auth/code');
});

test('a 401 returns to sign-in and keeps the progress', async () => {
  const { backend } = await renderWithAttempts([buildAttempt()]);
  await signInFromLeague();

  backend.database.sessions.clear();
  await returnAfter(1_000);
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('rina@example.com');
  await submitSignIn();
  await press('Profile');

  expect(screen.getByLabelText('Total XP: 25')).toBeOnTheScreen();
});

test('after sign-out the next user sees none of the progress', async () => {
  await renderWithAttempts([buildAttempt()]);
  await signInFromLeague();
  await openSettings();

  await press(/^Sign out/);
  await press('Yes, sign out');
  await press('Back');

  expect(screen.getByLabelText('Total XP: 0')).toBeOnTheScreen();
});

test('deleting the account wipes its rows from the phone and returns to onboarding', async () => {
  const { backend, services } = await renderWithAttempts([buildAttempt()]);
  await signInFromLeague();
  const [{ user }] = backend.database.accounts;
  await openSettings();

  await press('Delete account');
  await press('Delete for good');

  expect(backend.database.accounts).toEqual([]);
  expect(JSON.stringify([...services.storage.rows])).not.toContain(user.id);
  expect(screen.getByText('Learn English, explained in Bangla')).toBeOnTheScreen();
});

const openCodeStep = async () => {
  await press('League');
  await press('Sign in');
  await typeText('Email address', 'rina@example.com');
  await press('Send code');
};

const delayResponses = (backend, delayedUrl, delayMs) => {
  backend.intercept = ({ url }, send) => {
    const reply = send();
    return url === delayedUrl
      ? new Promise((resolve) => setTimeout(resolve, delayMs, reply))
      : reply;
  };
};

const hangServer = (backend) => {
  backend.intercept = () => new Promise(() => {});
};

test('a tap on Confirm after the sixth digit sends the code once', async () => {
  const { backend } = await renderApp();
  await openCodeStep();

  fireEvent.changeText(screen.getByLabelText('Code'), FIXTURE_CODE);
  fireEvent.press(findControl('Confirm'));
  await waitUntilIdle();

  expect(backend.requests.filter(({ url }) => url === '/auth/verify')).toHaveLength(1);
});

test('Back during Confirm still ends on the name screen', async () => {
  const { backend } = await renderApp();
  await openCodeStep();
  delayResponses(backend, '/auth/verify', 3_000);
  await typeText('Code', FIXTURE_CODE);

  await press('Back');
  await advanceTime(3_000);
  await waitUntilIdle();

  expect(screen.getByLabelText('Name')).toBeOnTheScreen();
});

test('a slow first sync does not hold the learner on the code', async () => {
  const { backend } = await renderWithAttempts([buildAttempt()]);
  await openCodeStep();
  delayResponses(backend, '/attempts', 60_000);

  await typeText('Code', FIXTURE_CODE);
  await advanceTime(4_000);

  expect(screen.getByLabelText('Name')).toBeOnTheScreen();
});

test('a 31-character name says why it cannot be saved', async () => {
  await renderApp();
  await openCodeStep();
  await typeText('Code', FIXTURE_CODE);

  await typeText('Name', 'ক'.repeat(31));

  expect(screen.getByText('Use 30 characters or fewer.')).toBeOnTheScreen();
});

test('a name that an editor reset says why it is refused', async () => {
  const { backend } = await renderApp();
  backend.intercept = ({ method }, send) =>
    method === 'patch' ? buildFailure(400, 'invalid_request', 'name_blocked') : send();

  await signInFromLeague();

  expect(screen.getByText(/Our editors removed this name/)).toBeOnTheScreen();
});

test('sign-out mentions lessons that are not sent', async () => {
  const { backend } = await renderWithAttempts([buildAttempt()]);
  backend.intercept = ({ url }, send) => url !== '/attempts' && send();
  await signInFromLeague();
  await openSettings();

  await press(/^Sign out/);

  expect(screen.getByText(/Some of your lessons haven't reached your account/)).toBeOnTheScreen();
});

test('sign-out ends within five seconds when the server hangs', async () => {
  const { backend } = await renderApp();
  await signInFromLeague();
  await openSettings();
  hangServer(backend);

  await press(/^Sign out/);
  await press('Yes, sign out');
  await advanceTime(4_000);

  expect(screen.queryByText('Sign out?')).toBeNull();
});

describe('an account that is deleted elsewhere', () => {
  const deleteElsewhere = async () => {
    const app = await renderWithAttempts([buildAttempt()]);
    await signInFromLeague();
    const [{ user }] = app.backend.database.accounts.splice(0);
    await returnAfter(1_000);
    return { ...app, user };
  };

  test('is wiped from the phone', async () => {
    const { services, user } = await deleteElsewhere();

    expect(JSON.stringify([...services.storage.rows])).not.toContain(user.id);
  });

  test('is explained on the welcome screen', async () => {
    await deleteElsewhere();

    expect(screen.getByText(/Your account has been deleted/)).toBeOnTheScreen();
  });
});

test('a deletion whose response was lost wipes the phone on the retry', async () => {
  const { backend } = await renderApp();
  await signInFromLeague();
  await openSettings();
  await press('Delete account');
  backend.intercept = (request, send) => send() && null;
  await press('Delete for good');
  backend.intercept = (request, send) => send();

  await press('Delete for good');

  expect(screen.getByText(/Your account has been deleted/)).toBeOnTheScreen();
});

test('Settings says that a draft is too large for the account', async () => {
  const draft = { text: 'word '.repeat(14_000), revision: 1, isDirty: true };
  await renderApp({ slices: { writingDrafts: { long: draft } } });
  await signInFromLeague();

  await openSettings();

  expect(screen.getByText(/too large for your account/)).toBeOnTheScreen();
});
