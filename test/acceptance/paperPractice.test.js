import { fireEvent, screen } from '@testing-library/react-native';

import { findControl, waitUntilIdle } from '../renderApp';
import { renderHub } from '../renderPaper';
import { pressAll } from '../renderQuiz';

const startPractice = async () => {
  const app = await renderHub();
  await pressAll(['Gaps with clues', 'Start practising']);
  return app;
};

describe('practice by type', () => {
  test('gives feedback at once', async () => {
    await startPractice();

    await pressAll(['under', 'Check']);

    expect(screen.getByText('(a) Wrong')).toBeOnTheScreen();
  });

  test("goes on to the next paper's question", async () => {
    await startPractice();

    await pressAll(['of', 'Check', 'Next']);

    expect(screen.getByRole('heading', { name: 'Model test 2' })).toBeOnTheScreen();
  });

  test('marks the weak type in the hub, also when left by Back', async () => {
    await startPractice();

    await pressAll(['under', 'Check', 'Back', 'Back']);

    expect(findControl('Gaps with clues')).toHaveTextContent(/Weak0 \/ 3/);
  });

  test('explains a tapped word', async () => {
    await startPractice();

    fireEvent.press(screen.getByText('Bangladesh'));
    await waitUntilIdle();

    expect(screen.getAllByRole('button', { name: 'Close' }).length).toBeGreaterThan(0);
    expect(screen.queryByText('Instruction q2')).toBeNull();
  });
});
