import { zItemKind } from '../../../api/generated/schemas';
import {
  CLIP_PATH,
  fillEntry,
  fillFields,
  pressButton,
  publishItem,
  saveDraft,
  setUpConsole,
} from './consoleBrowser';

const editorConsole = setUpConsole();

const openEditedEntry = async (id) => {
  const page = await editorConsole.openPage(`/word/edit?id=${id}`);
  await fillFields(page, { 'Meaning in Bangla': 'নতুন অর্থ' });
  return page;
};

const readAdEnd = async (id) =>
  (await editorConsole.callApi('/content/ads')).find((ad) => ad.id === id).endsAt;

const openFirstAd = async () => {
  const [{ id }] = await editorConsole.callApi('/content/ads');
  return { id, page: await editorConsole.openPage(`/ad_campaign/edit?id=${id}`) };
};

test('a problem is shown beside its field', async () => {
  const page = await editorConsole.openPage('/word/edit?id=book:noun');
  await fillFields(page, { 'Meaning in Bangla': 'boi' });

  await pressButton(page, 'Publish');

  const helperText = page.getByText('Has no Bangla: "boi"', { exact: true });
  expect(await helperText.getAttribute('id')).toBe(
    await page.getByLabel('Meaning in Bangla').getAttribute('aria-describedby'),
  );
});

test('a concurrent edit gets a conflict message and keeps its text', async () => {
  const [firstPage, secondPage] = [
    await editorConsole.openPage('/word/edit?id=water:noun'),
    await editorConsole.openPage('/word/edit?id=water:noun'),
  ];
  await fillFields(secondPage, { 'Meaning in Bangla': 'জলধারা' });
  await fillFields(firstPage, { 'Meaning in Bangla': 'জলরাশি' });
  await saveDraft(firstPage);

  await pressButton(secondPage, 'Save draft');

  expect(await secondPage.getByRole('alert').innerText()).toContain('Someone else changed this');
  expect(await secondPage.getByLabel('Meaning in Bangla').inputValue()).toBe('জলধারা');
});

test('leaving an edited form asks first', async () => {
  const page = await editorConsole.openPage('/word/edit?id=book:noun');
  await fillFields(page, { 'Meaning in Bangla': 'গ্রন্থ' });

  await page.getByRole('menuitem', { name: 'Reports' }).click();
  await pressButton(page, 'Keep editing');

  expect(await page.getByLabel('Meaning in Bangla').inputValue()).toBe('গ্রন্থ');
});

test('reverting a publication restores the earlier text', async () => {
  const page = await editorConsole.openPage('/word/edit?id=river:noun');
  const earlierMeaning = await page.getByLabel('Meaning in Bangla').inputValue();
  await fillFields(page, { 'Meaning in Bangla': 'তটিনী' });
  await publishItem(page);

  await pressButton(page, 'Revert');
  await pressButton(page.getByRole('dialog'), 'Revert');

  await page.getByRole('heading', { name: 'Reverted' }).waitFor();
  expect(await page.getByLabel('Meaning in Bangla').inputValue()).toBe(earlierMeaning);
});

test('an entry added in place of a removed one starts empty', async () => {
  const page = await editorConsole.openPage('/word/edit?id=book:noun');
  await pressButton(page, 'Remove example 2');
  await pressButton(page.getByRole('dialog'), 'Remove');

  await pressButton(page, 'Add example');

  expect(await page.getByLabel('Sentence in English').nth(1).inputValue()).toBe('');
});

test('every kind opens its form and its preview', async () => {
  const page = await editorConsole.openPage('/');
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));

  for (const kind of zItemKind.options) {
    await page.goto(`${editorConsole.server.apiUrl}/console/#/${kind}`);
    await page.getByRole('row').nth(1).getByRole('link').click();
    await pressButton(page, 'Preview');
    await pressButton(page.getByRole('dialog'), 'Close');
  }

  expect(errors).toEqual([]);
});

test('a draft shows what publishing would change', async () => {
  const page = await openEditedEntry('pen:noun');

  await saveDraft(page);

  expect(await page.locator('ins').allInnerTexts()).toEqual(['নতুন অর্থ']);
});

test('a retry after a lost response succeeds, and publishes once', async () => {
  const page = await openEditedEntry('tree:noun');
  await page.route('**/editor/item/publish', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await pressButton(page, 'Publish');
  await page.getByText('The server did not confirm this change').waitFor();

  await pressButton(page, 'Try again');

  await page.getByText('Phones receive it at their next refresh').waitFor();
  expect(await page.getByRole('button', { name: 'Revert' }).count()).toBe(1);
});

test('a save that hangs ends, and keeps its text', async () => {
  const page = await openEditedEntry('fish:noun');
  await page.clock.install();
  await page.route('**/editor/item/save', () => {});
  await Promise.all([page.waitForRequest('**/editor/item/save'), pressButton(page, 'Save draft')]);

  await page.clock.runFor(21_000);

  await page.getByText('The server did not confirm this change').waitFor();
  expect(await page.getByLabel('Meaning in Bangla').inputValue()).toBe('নতুন অর্থ');
});

test('publishing waits for a clip that is uploading', async () => {
  const page = await editorConsole.openPage('/word/edit?headword=zzyzx');
  await fillEntry(page, 'zzyzx');
  await page.route('**/editor/media', () => {});

  await page.locator('input[type=file]').setInputFiles(CLIP_PATH);

  await page.getByText('Waiting for the upload').waitFor();
  expect(await page.getByRole('button', { name: 'Publish' }).isDisabled()).toBe(true);
});

test('signing out of an edited form asks first', async () => {
  const page = await openEditedEntry('milk:noun');
  await pressButton(page, 'Profile');

  await page.getByRole('menuitem', { name: 'Sign out' }).click();
  await pressButton(page, 'Keep editing');

  expect(await page.getByLabel('Meaning in Bangla').inputValue()).toBe('নতুন অর্থ');
});

test('an unsaved edit survives a reload', async () => {
  const page = await openEditedEntry('rice:noun');
  page.on('dialog', (dialog) => dialog.accept());

  await page.reload();

  await page.getByText('Your unsaved changes from earlier are restored').waitFor();
  expect(await page.getByLabel('Meaning in Bangla').inputValue()).toBe('নতুন অর্থ');
});

test("an ad's end date without a time ends with that Dhaka day", async () => {
  const { id, page } = await openFirstAd();
  await fillFields(page, { 'End date': '2099-03-26', 'End time': '' });

  await publishItem(page);

  expect(await readAdEnd(id)).toBe('2099-03-26T17:59:00Z');
});

test('a half-typed date stops publishing', async () => {
  const { page } = await openFirstAd();
  await fillFields(page, { Sponsor: 'Another sponsor' });
  await page.getByLabel('Start date').pressSequentially('0326');

  await pressButton(page, 'Publish');

  expect(await page.locator('input:focus:invalid').count()).toBe(1);
});
