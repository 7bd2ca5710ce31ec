import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '../renderApp';
import { startPaper } from '../renderPaper';
import { doubleTap, pressAll } from '../renderQuiz';

const ROW_HEIGHT = 60;

const listSentences = () =>
  screen.getAllByLabelText(/^\d\. He/).map(({ props }) => props.accessibilityLabel);

const findHandle = (letter) => screen.getByTestId(`handle-${letter}`);

const findScrollView = () => screen.getByTestId('question-scroll');

const fireLayout = (element, height) =>
  fireEvent(element, 'layout', { nativeEvent: { layout: { y: 0, height } } });

/** Opens three sentences in a viewport that shows `visibleRowCount` of them. */
const openSentences = async (visibleRowCount) => {
  await startPaper(7);
  for (const letter of 'abc') fireLayout(findHandle(letter), ROW_HEIGHT);
  fireLayout(findScrollView(), visibleRowCount * ROW_HEIGHT);
};

/** Drags a sentence by `distance`, and holds it there for a second. */
const dragSentence = async (letter, distance) => {
  fireEvent(findHandle(letter), 'responderGrant', { nativeEvent: { pageY: 200 } });
  fireEvent(findHandle(letter), 'responderMove', { nativeEvent: { pageY: 200 + distance } });
  await advanceTime(1000);
  fireEvent(findHandle(letter), 'responderRelease');
};

test('tapping two sentences swaps them', async () => {
  await startPaper(7);

  await pressAll(['1. He ate.', '3. He washed.']);

  expect(listSentences()).toEqual(['1. He washed.', '2. He woke.', '3. He ate.']);
});

test('a double tap that swaps two sentences leaves neither selected', async () => {
  await startPaper(7);
  await pressAll(['1. He ate.']);

  await doubleTap('3. He washed.', '3. He ate.');

  expect(screen.queryByRole('button', { name: /^\d\. He/, selected: true })).toBeNull();
});

test('dragging a sentence moves it past the others', async () => {
  await openSentences(3);

  await dragSentence('a', 110);

  expect(listSentences()).toEqual(['1. He woke.', '2. He washed.', '3. He ate.']);
});

test('a sentence held inside the viewport stays where it is held', async () => {
  await openSentences(2);

  await dragSentence('a', 50);

  expect(listSentences()).toEqual(['1. He woke.', '2. He ate.', '3. He washed.']);
});

test('a sentence held past the bottom edge scrolls to the last position', async () => {
  await openSentences(2);

  await dragSentence('a', 70);

  expect(listSentences()).toEqual(['1. He woke.', '2. He washed.', '3. He ate.']);
});

test('on a scrolled page, a sentence held past the top edge scrolls to the first position', async () => {
  await openSentences(2);
  fireEvent.scroll(findScrollView(), { nativeEvent: { contentOffset: { y: ROW_HEIGHT } } });

  await dragSentence('c', -70);

  expect(listSentences()).toEqual(['1. He washed.', '2. He ate.', '3. He woke.']);
});
