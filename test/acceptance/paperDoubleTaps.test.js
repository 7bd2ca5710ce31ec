import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, findControl, press, typeText } from '../renderApp';
import { handInPaper, startPaper } from '../renderPaper';
import { doubleTap } from '../renderQuiz';

test('a double tap on Next moves on by one question', async () => {
  await startPaper();

  await doubleTap('Next', 'Next');

  expect(screen.getByText('Instruction q2')).toBeOnTheScreen();
});

test('the second tap on a question number is absorbed, since the strip has scrolled', async () => {
  await startPaper();
  await advanceTime(500);

  fireEvent.press(findControl(/^Question 5,/));
  await advanceTime(400);

  expect(screen.getByTestId('double-tap-overlay')).toBeOnTheScreen();
});

test('a double tap on Flag flags the question', async () => {
  await startPaper();

  await doubleTap('Flag', 'Flag');

  expect(findControl('Flag')).toBeSelected();
});

test('a double tap on a word fills one gap', async () => {
  await startPaper(2);

  await doubleTap('of', 'of, already used');

  expect(findControl('Gap (b): empty')).toBeOnTheScreen();
});

test('a double tap on Next gap moves on by one gap', async () => {
  await startPaper(2);

  await doubleTap('Next gap', 'Next gap');

  expect(screen.getByLabelText('Answer (b)')).toBeOnTheScreen();
});

test('a double tap on a punctuation mark adds it', async () => {
  await startPaper(8);
  await press('know');

  await doubleTap('Full stop', 'Full stop');

  expect(screen.getByDisplayValue('know.')).toBeOnTheScreen();
});

test('a double tap folds the passage away', async () => {
  await startPaper();

  await doubleTap('Hide the text', 'Show the text');

  expect(findControl('Show the text')).toBeOnTheScreen();
});

test('a double tap on a key point ticks it', async () => {
  await startPaper(10);
  await typeText('Answer (a)', 'Because of the river.');
  await handInPaper();
  const findKeyPoint = () => screen.getAllByRole('checkbox')[0];

  fireEvent.press(findKeyPoint());
  await advanceTime(200);
  fireEvent.press(findKeyPoint());

  expect(findKeyPoint()).toBeChecked();
});
