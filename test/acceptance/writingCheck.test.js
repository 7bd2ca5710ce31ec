import { screen } from '@testing-library/react-native';

import { advanceTime, findControl, press, typeText, waitUntilIdle } from '../renderApp';
import { INPUT_LABEL, pressAll, renderEditor, reopenDraft, TEXT } from '../renderWriting';

const renderChecked = async (text) => {
  const app = await renderEditor(text);
  await press('Check');
  return app;
};

const listMarkedTexts = () => screen.getAllByRole('link').map(({ props }) => props.children);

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
