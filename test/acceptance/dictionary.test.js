import { act, fireEvent, screen } from '@testing-library/react-native';

import { BANGLA_VOICE, ENGLISH_VOICE } from '../fakes/createServices';
import { findControl, press, renderApp, returnAfter, typeText, waitUntilIdle } from '../renderApp';

const SEARCH_LABEL = 'Search in Bangla or English';

const renderDictionary = async (options) => {
  const app = await renderApp({ isMetered: false, ...options });
  await press('Dictionary');
  return app;
};

const listWordRows = () =>
  screen.getAllByTestId('word-row').map(({ props }) => props.accessibilityLabel);

const openEntry = async (headword) => {
  await typeText(SEARCH_LABEL, headword);
  await press(new RegExp(`^${headword}, noun`));
};

const openWordRequest = async () => {
  await typeText(SEARCH_LABEL, 'zzyzx');
  await press('Ask us to add this word');
};

const setReminderSwitch = async (isOn) => {
  await press('Profile');
  await press('Settings');
  fireEvent(screen.getByLabelText('Word of the Day reminder'), 'valueChange', isOn);
  await waitUntilIdle();
};

test('two visits to the Dictionary show different sets of 20 words', async () => {
  await renderDictionary();
  const firstRows = listWordRows();

  await press('Home');
  await press('Dictionary');

  expect(new Set([...firstRows, ...listWordRows()]).size).toBe(40);
});

test('a request for a word without a match is listed as pending in Profile', async () => {
  await renderDictionary();
  await openWordRequest();

  await press('Send request');
  await press('Done');
  await press('Profile');

  expect(screen.getByText('zzyzx')).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

test('a request for an existing word opens its entry and creates no request', async () => {
  const { backend } = await renderDictionary();
  await openWordRequest();

  await typeText('Word', ' Courage ');
  await press('Send request');

  expect(screen.getByRole('heading', { name: 'courage' })).toBeOnTheScreen();
  expect(backend.database.accounts.flatMap(({ wordRequests }) => wordRequests)).toEqual([]);
});

test('a 429 on a word request shows the daily-limit message', async () => {
  const { backend } = await renderDictionary();
  await openWordRequest();
  backend.intercept = ({ url }, send) =>
    url === '/word-requests' ? { status: 429, text: '{}' } : send();

  await press('Send request');

  expect(screen.getByRole('alert')).toHaveTextContent(/today's 10 requests/);
});

test('the speaker button is hidden for Bangla text on a phone without a Bangla voice', async () => {
  await renderDictionary({ voices: [ENGLISH_VOICE] });

  await openEntry('courage');

  expect(screen.getByText('সাহস')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Read the meaning aloud')).toBeNull();
});

test('the Bangla speaker button appears once the voice list has a Bangla voice', async () => {
  const { services } = await renderDictionary({ voices: [] });
  await openEntry('courage');

  services.speech.listVoices.mockResolvedValue([BANGLA_VOICE]);
  await returnAfter(1_000);

  expect(findControl('Read the meaning aloud')).toBeOnTheScreen();
});

test('the dictionary works after a restart with the server stopped', async () => {
  const { backend, restartApp } = await renderDictionary();
  backend.isReachable = false;
  await restartApp();

  await press('Dictionary');
  await openEntry('book');

  expect(screen.getByText('আমি দেখেছি।')).toBeOnTheScreen();
});

test('on mobile data the dictionary shows its size and downloads only when asked', async () => {
  await renderDictionary({ isMetered: true });

  await press(/^Download \(\d+ KB\)$/);

  expect(listWordRows()).toHaveLength(20);
});

test('a romanised search names the Bangla word that it assumed', async () => {
  await renderDictionary();

  await typeText(SEARCH_LABEL, 'shahosh');

  expect(screen.getByText('Searched as “সাহস”')).toBeOnTheScreen();
});

test('a bookmarked word is listed in Bookmarks', async () => {
  await renderDictionary();
  await openEntry('courage');

  await press('Bookmark');
  await press('Back');
  await press('Bookmarks');

  expect(listWordRows()).toEqual(['courage, noun, সাহস']);
});

test('an empty list of bookmarked words leads to the dictionary', async () => {
  await renderDictionary();
  await press('Bookmarks');

  await press('Open the dictionary');

  expect(screen.queryByText('Nothing saved yet')).not.toBeOnTheScreen();
  expect(findControl('Bookmarks')).toBeOnTheScreen();
});

test('tapping a word in an example shows its meaning', async () => {
  await renderDictionary();
  await openEntry('courage');

  fireEvent.press(screen.getByText('book'));
  await waitUntilIdle();

  expect(findControl('book, noun, বই')).toBeOnTheScreen();
});

test('switching the reminder on schedules it', async () => {
  const { services } = await renderApp();

  await setReminderSwitch(true);

  expect(services.notifier.schedule).toHaveBeenCalledWith(
    '19:00',
    expect.objectContaining({ title: 'Word of the Day' }),
  );
});

test('a denied notification permission shows the hint', async () => {
  const { services } = await renderApp();
  services.notifier.promptResult = 'denied';

  await setReminderSwitch(true);

  expect(screen.getByText('Reminders off — allow notifications')).toBeOnTheScreen();
  expect(services.notifier.schedule).not.toHaveBeenCalled();
});

test('tapping the reminder opens the Word of the Day without the dictionary download', async () => {
  const { services } = await renderApp();

  await act(async () => services.notifier.tapReminder());
  await waitUntilIdle();

  expect(screen.getByRole('heading', { name: 'courage' })).toBeOnTheScreen();
});
