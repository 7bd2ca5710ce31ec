import { act, screen } from '@testing-library/react-native';

import { buildAttempt } from '../../dev/fakes/storedState';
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

test('the League shows the XP needed to pass the next rank', async () => {
  await renderApp({
    slices: { progress: { openAttempts: [buildAttempt()] } },
    league: { leagueMembers: [{ displayName: 'Joy', weeklyXp: 40 }] },
  });

  await signInFromLeague();

  expect(screen.getByText('16 XP to move up')).toBeOnTheScreen();
});

test('the League applies a pushed week', async () => {
  const { sockets } = await renderApp();
  await signInFromLeague();
  const entries = [{ rank: 1, displayName: 'Joy', weeklyXp: 77, isCurrentUser: false }];
  const week = {
    weekId: '2027-W02',
    endsAt: '2027-01-17T18:00:00Z',
    entries,
    currentUser: { rank: null, weeklyXp: 0, xpToNextRank: null },
    lastWeek: null,
  };

  await act(async () => sockets.at(-1).onmessage({ data: JSON.stringify(week) }));
  await waitUntilIdle();

  expect(screen.getByText('77 XP')).toBeOnTheScreen();
});

test('the League socket is closed while another tab is open', async () => {
  const { sockets } = await renderApp();
  await signInFromLeague();

  await press('Home');
  await advanceTime(10_000);

  expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true]);
});

test('the League socket reconnects after it drops', async () => {
  const { sockets } = await renderApp();
  await signInFromLeague();

  sockets[0].close();
  await advanceTime(2_000);

  expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});
