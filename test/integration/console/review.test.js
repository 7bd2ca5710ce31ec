import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { pressButton, publishItem, setUpConsole } from './consoleBrowser';

const editorConsole = setUpConsole();

const createGuest = () => editorConsole.callApi('/auth/guest', { method: 'POST' });

const postAsGuest = async (path, body) =>
  editorConsole.callApi(path, { token: (await createGuest()).token, body });

const sendReport = (fields) =>
  postAsGuest('/reports', { id: randomUUID(), reason: 'incorrect', ...fields });

const createNamedLearner = async (email, displayName) => {
  const { callApi, server } = editorConsole;
  await callApi('/auth/code', { body: { email } });
  const { token } = await callApi('/auth/verify', {
    body: { email, code: await server.readSignInCode(email) },
  });
  await callApi('/account', { token, method: 'PATCH', body: { displayName } });
};

test("markup in a learner's note is displayed as text", async () => {
  const note = '<b>bold</b><img src=x onerror="document.title=1">';
  await postAsGuest('/word-requests', { word: 'xyzzy', note });

  const row = (await editorConsole.openPage('/word-requests')).getByRole('row', { name: /xyzzy/ });

  expect(await row.innerText()).toContain(note);
  expect(await row.locator('b, img').count()).toBe(0);
});

test('a learner cannot sign in to the console', async () => {
  const page = await editorConsole.signInAs('rina@example.com');

  expect(await page.getByRole('alert').innerText()).toContain('does not belong to an editor');
});

test('a request can be marked added by its base word', async () => {
  const { token } = await createGuest();
  await editorConsole.callApi('/word-requests', { token, body: { word: 'boooks' } });
  const page = await editorConsole.openPage('/word-requests');
  await pressButton(page.getByRole('row', { name: /boooks/ }), 'Use an entry');
  await page.getByLabel('Dictionary entry').fill('book');
  await page.getByRole('option', { name: /^book \(noun\)/ }).click();

  await pressButton(page, 'Mark as added');

  await page.getByText('Request marked as added.').waitFor();
  expect(await editorConsole.callApi('/word-requests', { token })).toMatchObject([
    { status: 'added', wordId: 'book:noun' },
  ]);
});

test("an accepted answer's report stays until the draft is published", async () => {
  const [unit] = await editorConsole.callApi('/content/units?chunk=unit-20');
  const { id, answer } = unit.testExercises.find(({ type }) => type === 'translate');
  const answerText = answer[0].split(' ').reverse().join(' ');
  await sendReport({ targetType: 'exercise', targetId: id, answerText });
  const page = await editorConsole.openPage('/reports');
  await pressButton(page, 'Accept answer');

  await page.getByRole('link', { name: 'Open draft' }).click();
  await publishItem(page);

  await page.getByRole('menuitem', { name: 'Reports' }).click();
  await page.getByRole('tab', { name: 'Closed' }).click();
  expect(
    await page.getByRole('article').filter({ hasText: 'Reopen reports' }).innerText(),
  ).toContain(answerText);
});

test("an ad's closed reports can be reopened", async () => {
  const [{ id, titleEn }] = await editorConsole.callApi('/content/ads');
  await sendReport({ targetType: 'ad', targetId: id, reason: 'misleading_ad' });
  const page = await editorConsole.openPage('/reports');
  const group = page.getByRole('article').filter({ hasText: titleEn });
  await pressButton(group, 'Close reports');
  await group.waitFor({ state: 'detached' });

  await page.getByRole('tab', { name: 'Closed' }).click();
  await pressButton(group, 'Reopen reports');

  await group.waitFor({ state: 'detached' });
  await page.getByRole('tab', { name: 'Open' }).click();
  expect(await group.innerText()).toContain('Misleading ad');
});

test('a reported name leads to its learner, who can be excluded from the League', async () => {
  await createNamedLearner('rude@example.com', 'Rude Name');
  await sendReport({ targetType: 'display_name', targetId: 'Rude Name' });
  const page = await editorConsole.openPage('/reports');
  await page.getByRole('link', { name: /Rude Name/ }).click();

  await pressButton(page, 'Exclude from League');
  await pressButton(page.getByRole('dialog'), 'Exclude from League');

  await page.getByRole('button', { name: 'Return to League' }).waitFor();
  expect(await page.getByRole('row', { name: /Rude Name/ }).innerText()).toContain('Excluded');
});

test('an edited export is previewed, then published', async () => {
  const page = await editorConsole.openPage('/spreadsheet');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Download CSV'),
  ]);
  const text = `${readFileSync(await download.path(), 'utf8')}plugh,noun,C2,plʌg,জাদুর শব্দ,Say plugh in the cave.,গুহায় শব্দটি বলুন।,,,,`;
  await page
    .locator('input[type=file]')
    .setInputFiles({ name: 'words.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });

  await pressButton(page, 'Publish 1 row');

  await page.getByText('Published 1 row').waitFor();
  const result = await postAsGuest('/word-requests', { word: 'plugh' });
  expect(result).toEqual({ wordId: 'plugh:noun' });
});

test("a report on a paper's gap shows the learner's answer", async () => {
  await sendReport({
    targetType: 'exam_paper',
    targetId: 'ssc-2-03#q7-a',
    reason: 'answer_was_right',
    answerText: 'underneath',
  });

  const page = await editorConsole.openPage('/reports');

  expect(
    await page.getByRole('article').filter({ hasText: 'SSC-2, paper 3' }).innerText(),
  ).toContain('underneath');
});
