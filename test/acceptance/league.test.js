import { act, screen } from '@testing-library/react-native';

import { buildAttempt } from '../../dev/fakes/storedState';
import { DAY_MS } from '../../utils/dhakaTime';
import {
  advanceTime,
  findControl,
  press,
  renderApp,
  returnAfter,
  signInFromLeague,
  waitUntilIdle,
} from '../renderApp';

test('the League shows the XP needed to pass the next rank', async () => {
  await renderApp({
    slices: { progress: { openAttempts: [buildAttempt()] } },
    league: { leagueMembers: [{ displayName: 'Joy', weeklyXp: 40 }] },
  });

  await signInFromLeague();

  expect(screen.getByText('16 XP to move up')).toBeOnTheScreen();
});

const pushChange = async (socket, entries) => {
  const change = {
    weekId: '2027-W02',
    endsAt: '2027-01-17T18:00:00Z',
    currentUser: { rank: null, weeklyXp: 0, xpToNextRank: null },
    lastWeek: null,
    ownEntryRank: 0,
    ...entries,
  };
  await act(async () => socket.onmessage({ data: JSON.stringify(change) }));
  await waitUntilIdle();
};

test('the League applies a pushed week', async () => {
  const { sockets } = await renderApp();
  await signInFromLeague();

  await pushChange(sockets.at(-1), { previousRanks: [0], weeklyXps: [77], newNames: ['Joy'] });

  expect(screen.getByText('77 XP')).toBeOnTheScreen();
});

test('a pushed change keeps each name with its XP when ranks move', async () => {
  const { sockets } = await renderApp();
  await signInFromLeague();
  await pushChange(sockets.at(-1), {
    previousRanks: [0, 0],
    weeklyXps: [77, 50],
    newNames: ['Joy', 'Mitu'],
  });

  await pushChange(sockets.at(-1), {
    previousRanks: [2, 0, 1],
    weeklyXps: [90, 80, 77],
    newNames: ['Karim'],
  });

  expect(findControl(/Mitu/)).toHaveTextContent(/90 XP/);
  expect(findControl(/Karim/)).toHaveTextContent(/80 XP/);
  expect(findControl(/Joy/)).toHaveTextContent(/77 XP/);
});

test('an excluded learner is told', async () => {
  const { sockets } = await renderApp();
  await signInFromLeague();
  const currentUser = { rank: null, weeklyXp: 0, xpToNextRank: null, isExcluded: true };

  await pushChange(sockets.at(-1), {
    previousRanks: [0],
    weeklyXps: [77],
    newNames: ['Joy'],
    currentUser,
  });

  expect(screen.getByText(/Our editors have taken you out of the league/)).toBeOnTheScreen();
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

test('a week that ended while the phone was offline says so', async () => {
  const { setOnline } = await renderApp();
  await signInFromLeague();
  await setOnline(false);

  await returnAfter(5 * DAY_MS);

  expect(screen.getByText('Week ended')).toBeOnTheScreen();
});

test("a guest's XP from last week is explained in this week's League", async () => {
  await renderApp({ slices: { progress: { openAttempts: [buildAttempt({ daysAgo: 7 })] } } });

  await signInFromLeague();

  expect(screen.getByText(/includes earlier XP that reached your account/)).toBeOnTheScreen();
});

test("this week's XP needs no explanation", async () => {
  await renderApp({ slices: { progress: { openAttempts: [buildAttempt()] } } });

  await signInFromLeague();

  expect(screen.queryByText(/includes earlier XP/)).toBeNull();
});

describe('a reported name', () => {
  const reportName = async () => {
    const app = await renderApp({
      league: { leagueMembers: [{ displayName: 'Rude Name', weeklyXp: 40 }] },
    });
    await signInFromLeague();
    await press(/Rude Name/);
    await press('The name is offensive');
    return app;
  };

  test('reaches the editors', async () => {
    const { backend } = await reportName();

    expect(backend.database.reports).toMatchObject([
      { targetType: 'display_name', targetId: 'Rude Name', reason: 'offensive_name' },
    ]);
  });

  test('is hidden from the reporter', async () => {
    await reportName();

    expect(screen.queryByText('Rude Name')).toBeNull();
  });
});

test('a phone whose clock is 30 days ahead does not say that the week has ended', async () => {
  const { backend } = await renderApp();
  await signInFromLeague();
  backend.database.clockOffsetMs = -30 * DAY_MS;

  await returnAfter(30 * DAY_MS);

  expect(screen.getByText('4 days left')).toBeOnTheScreen();
});
