import { act, fireEvent, screen } from '@testing-library/react-native';

import { press, renderApp, typeText, waitUntilIdle } from '../renderApp';
import { pressAll } from '../renderQuiz';

const getLastUtterance = ({ speech }) => speech.speak.mock.lastCall[0];

const shareText = async ({ SharedTextReceiver }, text) => {
  await act(async () => SharedTextReceiver.mock.lastCall[0].onText(text));
  await waitUntilIdle();
};

const tapText = async (text) => {
  fireEvent.press(screen.getAllByText(text).at(-1));
  await waitUntilIdle();
};

const pasteText = async (text, options) => {
  const app = await renderApp(options);
  await press('Read anything');
  await typeText('English text', text);
  return app;
};

test("lists the words above the learner's level", async () => {
  await pasteText('A book about courage.', { isMetered: false });

  await pressAll(['Read it', 'Hard words']);

  expect(screen.getByText('সাহস')).toBeOnTheScreen();
  expect(screen.queryByText('বই')).toBeNull();
});

describe('is not spoken by a voice that sends it to a server', () => {
  const localVoice = { identifier: 'en-gb-x-gba-local', language: 'en-GB' };
  const networkVoice = { identifier: 'en-us-x-sfg-network', language: 'en-US' };

  test.each([
    ['as a whole', async () => {}],
    ['as a tapped word', () => tapText('courage')],
    ['as a hard word', () => press('Hard words')],
  ])('%s', async (_, openView) => {
    const options = { voices: [networkVoice, localVoice], isMetered: false };
    const { services } = await pasteText('A book about courage.', options);
    await press('Read it');
    await openView();

    await press('Read aloud');

    expect(getLastUtterance(services).voice).toEqual(localVoice);
  });
});

test('is explained without a question or a request, with the dictionary', async () => {
  const { backend } = await pasteText('A book about courage.', { isMetered: false });
  const earlierCount = backend.requests.length;
  await press('Read it');

  await tapText('book');
  await press('book, noun, বই');

  expect(screen.getByRole('heading', { name: 'book' })).toBeOnTheScreen();
  expect(backend.requests.slice(earlierCount)).toEqual([]);
});

describe('without the dictionary', () => {
  const allowOnlineLookup = async () => {
    const app = await pasteText('A book about courage.');
    await press('Read it');
    await tapText('book');
    await press(/^Look up online/);
    return app;
  };

  test('sends nothing when its hard words are opened or a word is tapped', async () => {
    const { backend } = await pasteText('A book about courage.');
    const earlierCount = backend.requests.length;

    await pressAll(['Read it', 'Hard words', 'Text']);
    await tapText('book');

    expect(screen.getByText(/^Every word and phrase · \d+ KB$/)).toBeOnTheScreen();
    expect(backend.requests.slice(earlierCount)).toEqual([]);
  });

  test('explains the tapped word once the dictionary is downloaded from the sheet', async () => {
    await pasteText('A book about courage.');
    await press('Read it');
    await tapText('book');

    await press(/^The whole dictionary, offline/);

    expect(screen.getByText('বই')).toBeOnTheScreen();
  });

  test('does not take the second tap of a double tap as consent', async () => {
    await pasteText('A book about courage.');
    await press('Read it');

    await act(async () => fireEvent.press(screen.getByText('book')));
    await act(async () => fireEvent.press(screen.getByText('Look up online')));
    await waitUntilIdle();

    expect(screen.getByText('How shall we look up “book”?')).toBeOnTheScreen();
  });

  test('looks a word up online when the learner chooses so', async () => {
    await allowOnlineLookup();

    expect(screen.getByText('বই')).toBeOnTheScreen();
  });

  test('remembers that choice for the same text', async () => {
    const { restartApp } = await allowOnlineLookup();
    await restartApp();
    await pressAll(['Read anything', 'Read it']);

    await tapText('book');

    expect(screen.getByText('বই')).toBeOnTheScreen();
  });

  test('asks again for another text', async () => {
    const { services } = await allowOnlineLookup();
    await press('Close');
    await shareText(services, 'A private letter.');

    await tapText('private');

    expect(screen.getByText('How shall we look up “private”?')).toBeOnTheScreen();
  });

  test('asks again after the learner stops online lookups', async () => {
    await allowOnlineLookup();

    await press('Stop looking up online');

    expect(screen.getByText('How shall we look up “book”?')).toBeOnTheScreen();
  });
});

test('is kept, with the reason, when it is too long', async () => {
  await pasteText('a'.repeat(10_001));

  await press('Read it');

  expect(screen.getByRole('alert')).toHaveTextContent(/the limit is 10,?000/);
  expect(screen.getByLabelText('English text')).toHaveDisplayValue('a'.repeat(10_001));
});

test('is still there after a restart', async () => {
  const { restartApp } = await pasteText('The river rose.');

  await restartApp();
  await press('Read anything');

  expect(screen.getByLabelText('English text')).toHaveDisplayValue('The river rose.');
});

test('opens in the reader when another app shares it', async () => {
  const { services } = await renderApp();

  await shareText(services, 'The river rose.');

  expect(screen.getByText('river')).toBeOnTheScreen();
});

test('is refused with the reason when another app shares only a link', async () => {
  const { services } = await renderApp();

  await shareText(services, 'https://example.com/news');

  expect(screen.getByRole('alert')).toHaveTextContent(/only a link/);
});
