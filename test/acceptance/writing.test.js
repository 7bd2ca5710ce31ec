import { fireEvent, screen } from '@testing-library/react-native';

import { buildContent } from '../fakes/content';
import { advanceTime, press, renderApp, setAppState, typeText } from '../renderApp';
import {
  INPUT_LABEL,
  pressAll,
  renderEditor,
  renderModelAnswer,
  reopenDraft,
  TEXT,
} from '../renderWriting';

const getInput = () => screen.getByLabelText(INPUT_LABEL);

const listStoredTexts = async ({ readStoredState }) =>
  Object.values((await readStoredState()).writingDrafts).map(({ text }) => text);

describe('a model answer', () => {
  test('hides its translation at first', async () => {
    await renderModelAnswer();

    expect(screen.queryByText('বৃষ্টি হলে আমি বই পড়ি।')).toBeNull();
  });

  test('shows its translation when asked', async () => {
    await renderModelAnswer();

    fireEvent.press(screen.getByRole('switch', { name: 'Bangla' }));

    expect(screen.getByText('বৃষ্টি হলে আমি বই পড়ি।')).toBeOnTheScreen();
  });

  test('with a form is listed in its category', async () => {
    const content = buildContent();
    const [answer] = content.modelAnswers;
    content.modelAnswers.push({
      ...answer,
      id: 'paragraph-graph-a',
      form: 'graph',
      title: 'A Graph',
    });
    await renderApp({ content });

    await pressAll('Writing', 'Paragraph');

    expect(screen.getByText('A Graph')).toBeOnTheScreen();
  });
});

describe('a draft', () => {
  test('is stored within a second of typing', async () => {
    const app = await renderEditor();

    await advanceTime(300);

    expect(await listStoredTexts(app)).toEqual([TEXT]);
  });

  test('is stored at once when the app goes to the background', async () => {
    const app = await renderEditor();

    await setAppState('background');

    expect(await listStoredTexts(app)).toEqual([TEXT]);
  });

  test('opens again from its model answer', async () => {
    await renderEditor();

    await pressAll('Back', 'Open your writing');

    expect(getInput()).toHaveDisplayValue(TEXT);
  });

  test('opens offline after a restart', async () => {
    const app = await renderEditor();
    await press('Back');
    await app.setOnline(false);

    await reopenDraft(app);

    expect(getInput()).toHaveDisplayValue(TEXT);
  });

  test('on a blank page is deleted after a confirmation', async () => {
    await renderApp();
    await pressAll('Writing', 'Blank page');
    await typeText(INPUT_LABEL, 'Hello.');

    await pressAll('Back', 'My writing', 'Delete this writing', 'Delete');

    expect(screen.getByText('Nothing written yet')).toBeOnTheScreen();
  });

  test('takes a useful phrase', async () => {
    await renderEditor('');

    await pressAll('Hints', 'Phrases', 'I love to …');

    expect(getInput()).toHaveDisplayValue('I love to ', {
      exact: true,
      normalizer: (text) => text,
    });
  });

  test('over the limit is kept whole, with a message', async () => {
    const app = await renderEditor('rain '.repeat(801));
    await advanceTime(300);

    expect(screen.getByRole('alert')).toHaveTextContent(/up to 4,000 characters. Remove 5/);
    expect((await listStoredTexts(app))[0]).toHaveLength(4005);
  });
});
