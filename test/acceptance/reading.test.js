import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { buildContent } from '../fakes/content';
import { press, renderApp, submitChoice, typeText, waitUntilIdle } from '../renderApp';
import { pressAll } from '../renderQuiz';

const READING = {
  id: 'reading-01',
  unitId: 1,
  genre: 'story',
  titleEn: 'The Lost Book',
  titleBn: 'হারানো বই',
  bodyEn: 'Mitu has a book. It is red.',
  bodyBn: 'মিতুর একটি বই আছে। সেটি লাল।',
  exercises: [
    {
      id: 'reading-01-1',
      type: 'mcq',
      promptEn: '',
      promptBn: 'বইটি কী রঙের?',
      options: ['Red', 'Blue'],
      answer: ['Red'],
      audioUrl: null,
      explanationBn: 'লেখায় আছে It is red।',
    },
  ],
};

const renderWithReading = (options) =>
  renderApp({ content: { ...buildContent(), readings: [READING] }, ...options });

const openReading = async (options) => {
  const app = await renderWithReading(options);
  await pressAll(['Reading', 'Start']);
  return app;
};

const pressSwitch = async (name) => {
  fireEvent.press(screen.getByRole('switch', { name }));
  await waitUntilIdle();
};

const getLastUtterance = ({ speech }) => speech.speak.mock.lastCall[0];

const finishSentence = (services) => act(async () => getLastUtterance(services).onDone());

const shareText = async ({ SharedTextReceiver }, text) => {
  await act(async () => SharedTextReceiver.mock.lastCall[0].onText(text));
  await waitUntilIdle();
};

describe('a graded reading', () => {
  test('hides its translation until it is asked for', async () => {
    await openReading();
    expect(screen.queryByText(READING.bodyBn)).toBeNull();

    await pressSwitch('Bangla');

    expect(screen.getByText(READING.bodyBn)).toBeOnTheScreen();
  });

  test('highlights the sentence that is being read', async () => {
    const { services } = await openReading();
    await press('Read aloud');

    await finishSentence(services);

    expect(screen.getByText('It is red.')).toHaveStyle({ backgroundColor: '#FBDC6A' });
  });

  test('scrolls to a sentence in the middle of a paragraph that is taller than the screen', async () => {
    const scrollToIndex = jest.spyOn(FlatList.prototype, 'scrollToIndex');
    const { services } = await openReading();
    const layout = { height: READING.bodyEn.length * 100 };
    fireEvent(screen.getByText(READING.bodyEn), 'layout', { nativeEvent: { layout } });
    await press('Read aloud');

    await finishSentence(services);

    const [[firstScroll], [secondScroll]] = scrollToIndex.mock.calls;
    expect(firstScroll.viewOffset - secondScroll.viewOffset).toBeCloseTo(
      'Mitu has a book. '.length * 100,
    );
  });

  test('lets the learner report a question', async () => {
    const { backend } = await openReading();
    await press('Answer the questions');
    await submitChoice('Blue');

    await pressAll(['Report a problem', 'My answer was right']);

    expect(backend.database.reports).toMatchObject([
      { targetId: 'reading-01-1', answerText: 'Blue' },
    ]);
  });

  test('resumes reading aloud with the interrupted sentence', async () => {
    const { services } = await openReading();
    await press('Read aloud');
    await finishSentence(services);

    await pressAll(['Pause', 'Read aloud']);

    expect(getLastUtterance(services).text).toBe('It is red.');
  });

  test('explains a tapped word', async () => {
    await openReading({ isMetered: false });

    fireEvent.press(screen.getByText('book'));
    await waitUntilIdle();

    expect(screen.getByText('বই')).toBeOnTheScreen();
  });

  test('shows no text in the listen-first mode', async () => {
    await renderWithReading();

    await pressAll(['Listening', 'Listen to a whole story', 'Start']);

    expect(screen.getByText('Sentence 1 of 2')).toBeOnTheScreen();
    expect(screen.queryByText('It is red.')).toBeNull();
  });

  test('offers no listening without an English voice', async () => {
    await openReading({ voices: [] });

    expect(screen.queryByText('Listen first')).toBeNull();
  });

  test('can be seen again during its questions', async () => {
    await openReading();

    await pressAll(['Answer the questions', 'Show the text']);

    expect(screen.getByText(READING.bodyEn)).toBeOnTheScreen();
  });

  test('gives 1 XP for a right answer', async () => {
    await openReading();
    await press('Answer the questions');

    await submitChoice('Red');
    await press('Continue');

    expect(screen.getByLabelText('+1 XP')).toBeOnTheScreen();
  });
});

describe("the learner's own text", () => {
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
});
