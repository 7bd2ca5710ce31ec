import { fireEvent, screen } from '@testing-library/react-native';

import { buildAttempt } from '../../dev/fakes/storedState';
import { DAY_MS, MINUTE_MS } from '../../utils/dhakaTime';
import {
  findControl,
  press,
  renderApp,
  returnAfter,
  signInFromLeague,
  typeText,
  waitUntilIdle,
} from '../renderApp';

const renderFirstLearner = () =>
  renderApp({
    slices: { hearts: { count: 2 }, progress: { openAttempts: [buildAttempt({ daysAgo: 1 })] } },
  });

const addLearner = async (name) => {
  await press('Switch learner');
  await press(/Someone new/);
  await typeText('Name', name);
  await press('Start learning');
};

const switchTo = async (name) => {
  await press('Switch learner');
  await press(new RegExp(name));
};

const openRemovalDialog = async () => {
  await press('Switch learner');
  await press('Change name or picture');
  await press('Remove this profile');
};

test('a new learner has hearts of their own, offline too', async () => {
  const { setOnline } = await renderFirstLearner();
  await setOnline(false);

  await addLearner('Rafiq');

  expect(screen.getByLabelText('5 hearts')).toBeOnTheScreen();
});

test('two taps return to the first learner, whole', async () => {
  await renderFirstLearner();
  await addLearner('Rafiq');

  await switchTo('First learner');

  expect(screen.getByLabelText('2 hearts')).toBeOnTheScreen();
});

test('the open profile is still open after a restart', async () => {
  const { restartApp } = await renderFirstLearner();
  await addLearner('Rafiq');

  await restartApp();

  expect(screen.getByText('Rafiq')).toBeOnTheScreen();
});

test("a closed profile's hearts refill", async () => {
  await renderFirstLearner();
  await addLearner('Rafiq');
  await returnAfter(31 * MINUTE_MS);

  await switchTo('First learner');

  expect(screen.getByLabelText('3 hearts')).toBeOnTheScreen();
});

test.each([
  [0, '1-day streak'],
  [1, '0-day streak'],
])("%i days later, the switcher shows a closed profile's %s", async (dayCount, text) => {
  await renderFirstLearner();
  await addLearner('Rafiq');
  await returnAfter(dayCount * DAY_MS);

  await press('Switch learner');

  expect(findControl(/First learner/)).toHaveTextContent(new RegExp(text));
});

test('a new learner downloads nothing that the phone has', async () => {
  const { backend } = await renderFirstLearner();
  backend.requests.length = 0;

  await addLearner('Rafiq');

  expect(backend.requests).toEqual([]);
});

test('a double tap adds one profile', async () => {
  const { readStoredState } = await renderFirstLearner();
  await press('Switch learner');
  await press(/Someone new/);
  await typeText('Name', 'Rafiq');

  const button = findControl('Start learning');
  fireEvent.press(button);
  fireEvent.press(button);
  await waitUntilIdle();

  expect((await readStoredState()).profiles.list).toHaveLength(2);
});

test('a name that is taken is refused with its reason', async () => {
  await renderFirstLearner();
  await addLearner('Rafiq');

  await addLearner(' rafiq ');

  expect(screen.getByText('Someone on this phone already has this name.')).toBeOnTheScreen();
});

test('a sixth learner cannot be added', async () => {
  await renderFirstLearner();
  for (const name of ['Rafiq', 'Mitu', 'Dada', 'Nila']) await addLearner(name);

  await press('Switch learner');

  expect(screen.queryByText('Someone new')).toBeNull();
});

test("one profile's sign-in takes nothing from another", async () => {
  const { backend } = await renderFirstLearner();
  await addLearner('Rafiq');

  await signInFromLeague('rafiq@example.com');

  expect(backend.requests.filter(({ body }) => body?.includes('u01-l1'))).toEqual([]);
});

test('an account that another profile holds is refused', async () => {
  await renderFirstLearner();
  await signInFromLeague('rina@example.com');
  await press('Home');
  await addLearner('Rafiq');
  await press('League');
  await press('Sign in');

  await typeText('Email address', 'Rina@example.com');
  await press('Send code');

  expect(screen.getByText(/already on this phone, in another profile/)).toBeOnTheScreen();
});

test('removing a guest says what will be lost', async () => {
  await renderFirstLearner();
  await addLearner('Rafiq');
  await switchTo('First learner');

  await openRemovalDialog();

  expect(screen.getByText(/^25 XP, the streak/)).toBeOnTheScreen();
});

test('a removed profile leaves no row on the phone', async () => {
  const { services, readStoredState } = await renderFirstLearner();
  await addLearner('Rafiq');
  const { profileId } = (await readStoredState()).owner;

  await openRemovalDialog();
  await press('Yes, remove');

  expect(JSON.stringify([...services.storage.rows])).not.toContain(profileId);
});

test("deleting one learner's account opens the other learner, whole", async () => {
  await renderFirstLearner();
  await addLearner('Rafiq');
  await signInFromLeague('rafiq@example.com');
  await press('Profile');
  await press('Settings');

  await press('Delete account');
  await press('Delete for good');

  expect(screen.getByLabelText('2 hearts')).toBeOnTheScreen();
});

const renderWithReminder = () =>
  renderApp({ slices: { settings: { uiLanguage: 'en', reminderTime: '07:30' } } });

test("opening a profile without a reminder keeps another profile's reminder", async () => {
  const { services } = await renderWithReminder();

  await addLearner('Rafiq');

  expect(services.notifier.cancel.mock.calls).toEqual([[expect.stringMatching(/^guest-/)]]);
});

test('removing a profile cancels its reminder', async () => {
  const { services } = await renderWithReminder();
  await addLearner('Rafiq');
  await switchTo('First learner');

  await openRemovalDialog();
  await press('Yes, remove');

  expect(services.notifier.cancel).toHaveBeenCalledWith('guest');
});

test('on a shared phone, the reminder names its learner', async () => {
  const { services } = await renderWithReminder();
  await signInFromLeague();
  await press('Home');
  await addLearner('Rafiq');

  await switchTo('Rina');

  expect(services.notifier.schedule.mock.lastCall[1].title).toBe('Rina: Word of the Day');
});
