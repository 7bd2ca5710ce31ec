import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { buildContent } from '../fakes/content';
import { press, renderApp, submitChoice, waitUntilIdle } from '../renderApp';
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
