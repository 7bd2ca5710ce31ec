import { fireEvent, screen } from '@testing-library/react-native';

import { buildPaperContent } from './fakes/paperContent';
import { press, renderApp, waitUntilIdle } from './renderApp';
import { pressAll } from './renderQuiz';

export const renderHub = async (options) => {
  const app = await renderApp({ content: buildPaperContent(), ...options });
  await press('Exam practice');
  return app;
};

export const openQuestion = (number) => press(new RegExp(`^Question ${number},`));

export const startPaper = async (questionNumber, options) => {
  const app = await renderHub(options);
  await pressAll(['Model test 1', /^Download and start/]);
  if (questionNumber) await openQuestion(questionNumber);
  return app;
};

export const handInPaper = () => pressAll(['All questions', 'Hand in', 'Yes, hand in']);

/** Hands in a paper that has nothing for the learner to mark, and opens its result. */
export const finishPaper = async () => {
  await handInPaper();
  await press('See the result');
};

export const tickKeyPoint = async (name) => {
  fireEvent.press(screen.getByRole('checkbox', { name }));
  await waitUntilIdle();
};
