import { fireEvent, screen } from '@testing-library/react-native';

import { buildContent } from '../fakes/content';
import {
  advanceTime,
  findControl,
  press,
  renderApp,
  setAppState,
  typeText,
  waitUntilIdle,
} from '../renderApp';

const INPUT_LABEL = 'Your writing';
const TEXT = 'My father are a farmar.';

const buildWritingContent = () => {
  const content = buildContent();
  Object.assign(content.modelAnswers[0], {
    bodyBn: 'বৃষ্টি হলে আমি বই পড়ি।',
    task: {
      promptEn: 'Write about a rainy day.',
      promptBn: 'বৃষ্টির দিন নিয়ে লিখুন।',
      targetWordCount: 5,
      questions: [{ textEn: 'Who suffers most?', meaningBn: 'কাদের কষ্ট হয়?' }],
      phrases: [{ textEn: 'I love to …', meaningBn: 'আমার … ভালো লাগে' }],
    },
  });
  Object.assign(content.grammarTopics[1], { id: 'subject-verb-agreement', titleEn: 'Agreement' });
  return content;
};

const pressAll = async (...names) => {
  for (const name of names) await press(name);
};

const renderModelAnswer = async () => {
  const app = await renderApp({ content: buildWritingContent() });
  await pressAll('Writing', 'Paragraph', 'A Rainy Day');
  return app;
};

const renderEditor = async (text = TEXT) => {
  const app = await renderModelAnswer();
  await press('Write it yourself');
  await typeText(INPUT_LABEL, text);
  return app;
};

const renderChecked = async (text) => {
  const app = await renderEditor(text);
  await press('Check');
  return app;
};

const getInput = () => screen.getByLabelText(INPUT_LABEL);

const listMarkedTexts = () => screen.getAllByRole('link').map(({ props }) => props.children);

const listStoredTexts = async ({ readStoredState }) =>
  Object.values((await readStoredState()).writingDrafts).map(({ text }) => text);

const reopenDraft = async ({ restartApp }) => {
  await restartApp();
  await pressAll('Writing', 'My writing', 'A Rainy Day');
};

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

describe('a check', () => {
  test('underlines each finding, also after an emoji', async () => {
    await renderChecked(`😀 ${TEXT}`);

    expect(listMarkedTexts()).toEqual(['are', 'farmar']);
  });

  test("shows the first finding's reason", async () => {
    await renderChecked();

    expect(screen.getByText(/কর্তা একবচন/)).toBeOnTheScreen();
  });

  test('applies our fix', async () => {
    await renderChecked();

    await press('Fix it for me');

    expect(screen.getByText('My father is a farmar.')).toBeOnTheScreen();
  });

  test('undoes a fix', async () => {
    await renderChecked();

    await pressAll('Fix it for me', 'Undo');

    expect(screen.getByText(TEXT)).toBeOnTheScreen();
  });

  test.each([
    ['is', 'This one is fixed.'],
    ['was', "You changed this. I can't judge it until you check again."],
  ])("answers the learner's own fix %s with: %s", async (attempt, expectedNote) => {
    await renderChecked();
    await press('Try a fix');
    await typeText('What should replace “are”?', attempt);

    await press('Use this');

    expect(screen.getByText(expectedNote)).toBeOnTheScreen();
  });

  test('offers no fix where none is certain', async () => {
    await renderChecked('I like zorb.');

    expect(screen.queryByText('Fix it for me')).toBeNull();
  });

  test('withdraws our fix after its sentence has changed', async () => {
    await renderChecked();
    await pressAll('Close', 'Edit');
    await typeText(INPUT_LABEL, 'My uncle and my father are a farmar.');

    await press('2 mistakes');

    expect(screen.queryByText('Fix it for me')).toBeNull();
    expect(findControl('Check again')).toBeOnTheScreen();
  });

  test('follows the edits that were made while it ran', async () => {
    const { backend } = await renderEditor();
    backend.intercept = (request, send) =>
      new Promise((resolve) => setTimeout(() => resolve(send()), 3000));
    await press('Check');
    await typeText(INPUT_LABEL, `Hello. ${TEXT}`);
    await typeText(INPUT_LABEL, `Hello. ${TEXT} Bye.`);
    await advanceTime(6000);

    await press('2 mistakes');

    expect(listMarkedTexts()).toEqual(['are', 'farmar']);
  });

  test('without findings does not call the text correct, and states the daily limit', async () => {
    await renderChecked('I like rain.');

    expect(screen.getByText("I found no mistakes, but I can't find every kind.")).toBeOnTheScreen();
    expect(screen.getByText('199 of 200 checks left today.')).toBeOnTheScreen();
  });

  test('has its daily limit stated before the first one', async () => {
    await renderEditor();

    expect(screen.getByText('You can check 200 times a day.')).toBeOnTheScreen();
  });

  test('keeps its findings after the editor closes', async () => {
    const app = await renderChecked();
    await press('Back');
    await app.setOnline(false);
    await reopenDraft(app);

    await press('2 mistakes');

    expect(listMarkedTexts()).toEqual(['are', 'farmar']);
  });

  test('past the daily limit says so', async () => {
    const { backend } = await renderEditor();
    const text = JSON.stringify({ error: { code: 'quota_exceeded', message: 'limit' } });
    backend.intercept = ({ url }, send) =>
      url === '/writing/check' ? { status: 429, text } : send();

    await press('Check');

    expect(screen.getByRole('alert')).toHaveTextContent(/all of today's checks/);
  });

  test('waits offline and runs when the network returns', async () => {
    const { setOnline } = await renderEditor();
    await setOnline(false);
    await press('Check');
    expect(screen.getByRole('alert')).toHaveTextContent(/will run when you are connected/);

    await setOnline(true);
    await waitUntilIdle();

    expect(listMarkedTexts()).toEqual(['are', 'farmar']);
  });

  test('is repeated while the server is unreachable', async () => {
    const { backend } = await renderEditor();
    backend.isReachable = false;
    await press('Check');

    backend.isReachable = true;
    await advanceTime(10_000);

    expect(listMarkedTexts()).toEqual(['are', 'farmar']);
  });

  test('that was waiting runs after a restart', async () => {
    const app = await renderEditor();
    await app.setOnline(false);
    await pressAll('Check', 'Back');
    await app.setOnline(true);

    await reopenDraft(app);

    expect(listMarkedTexts()).toEqual(['are', 'farmar']);
  });
});

describe('the report', () => {
  const renderReport = async (text) => {
    await renderChecked(text);
    await pressAll('Close', 'Finish');
  };

  test('gives 10 XP for a finished text', async () => {
    await renderReport();

    expect(screen.getByText('+10 XP')).toBeOnTheScreen();
  });

  test('says how many words a short text lacks', async () => {
    await renderReport('i read.');

    expect(screen.getByText('It counts as finished with 2 more words.')).toBeOnTheScreen();
  });

  test("names the findings' grammar topic", async () => {
    await renderReport();

    expect(findControl('Agreement')).toHaveTextContent(/1 mistake/);
  });

  test("has the model beside the learner's text", async () => {
    await renderReport();

    expect(screen.getByText(TEXT)).toBeOnTheScreen();
    expect(screen.getByText('I read books when it rains.')).toBeOnTheScreen();
  });

  test('opens offline, and says that nothing was checked', async () => {
    const { setOnline } = await renderEditor();
    await setOnline(false);

    await pressAll('Check', 'Finish');

    expect(screen.getByText('Spelling and grammar were not checked this time.')).toBeOnTheScreen();
  });

  test('is followed by the first writing badge', async () => {
    await renderReport();

    await pressAll('Done', 'Back', 'Back', 'Back');

    expect(screen.getByText('First page')).toBeOnTheScreen();
  });
});
