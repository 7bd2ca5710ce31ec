import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { fetchDailyWords, fetchWordRequests, postWordRequest } from '../../api/words';
import { refreshContent } from '../../src/content/refreshContent';
import { loadDictionaryIndex } from '../../src/dictionary/loadDictionaryIndex';
import { updateEnvironment } from '../../src/environment/environmentSlice';
import { updateDevice } from '../../src/settings/deviceSlice';
import {
  addExercise,
  fillFields,
  pressButton,
  publishItem,
  saveDraft,
  startConsole,
} from './consoleBrowser';
import { EXERCISE_CASES } from './consoleExerciseCases';
import { createPhone, launchRuntime } from './launchRuntime';

const CLIP_PATH = path.join(__dirname, '../../content/audio/f-p-01.mp3');

let editorConsole;
beforeAll(async () => {
  editorConsole = await startConsole();
  await editorConsole.signInAsEditor();
}, 600_000);
afterAll(() => editorConsole.close());

const launchLearner = () => launchRuntime(createPhone(editorConsole.server));

const launchLearnerWithAllContent = async () => {
  const learner = await launchLearner();
  learner.store.dispatch(updateEnvironment({ isMetered: false }));
  await refreshContent(learner);
  return learner;
};

/** Runs the app's next due refresh, and resolves to the gzipped size of every response that it read. */
const measureRefresh = async (learner) => {
  const request = jest.spyOn(learner.publicClient, 'request');
  learner.store.dispatch(updateDevice({ contentRefreshedMs: 0 }));
  await refreshContent(learner);
  const bodies = await Promise.all(request.mock.results.map(({ value }) => value));
  return bodies
    .map((body) => gzipSync(typeof body === 'string' ? body : JSON.stringify(body)).length)
    .reduce((total, byteCount) => total + byteCount);
};

const fillEntry = (page, headword) =>
  fillFields(page, {
    'Meaning in Bangla': 'মরুভূমির একটি গ্রাম',
    Pronunciation: 'ˈzaɪzɪks',
    'Sentence in English': `We drove past ${headword} before sunrise.`,
    'Sentence in Bangla': 'ভোরের আগে আমরা গ্রামটি পার হলাম।',
  });

test('a requested word reaches the app with its clip in one small refresh', async () => {
  const learner = await launchLearnerWithAllContent();
  await postWordRequest(learner.createOwnerClient(), { word: 'zzyzx', note: 'On a road sign' });

  const page = await editorConsole.openPage('/word-requests');
  await page.getByRole('row', { name: /zzyzx/ }).getByRole('link', { name: 'Add word' }).click();
  await fillEntry(page, 'zzyzx');
  await page.locator('input[type=file]').setInputFiles(CLIP_PATH);
  await page.getByRole('button', { name: 'Replace recording' }).waitFor();
  await publishItem(page);
  const byteCount = await measureRefresh(learner);

  expect(byteCount).toBeLessThanOrEqual(150_000);
  const [entry] = (await loadDictionaryIndex(learner)).search('zzyzx').entries;
  expect(entry).toMatchObject({ id: 'zzyzx:noun', meaningBn: 'মরুভূমির একটি গ্রাম' });
  const { audioUrl } = (await learner.content.readChunk(entry.chunkId)).find(
    ({ id }) => id === entry.id,
  );
  const clip = await (await fetch(editorConsole.server.apiUrl + audioUrl)).arrayBuffer();
  expect(Buffer.from(clip).equals(readFileSync(CLIP_PATH))).toBe(true);
  expect(await fetchWordRequests(learner.createOwnerClient())).toMatchObject([
    { word: 'zzyzx', status: 'added' },
  ]);
});

test('a draft never reaches the app', async () => {
  const page = await editorConsole.openPage('/word/edit?headword=qwyjibo');
  await fillEntry(page, 'qwyjibo');
  await saveDraft(page);

  const index = await loadDictionaryIndex(await launchLearnerWithAllContent());

  expect(index.findByHeadword('qwyjibo')).toEqual([]);
});

test("markup in a learner's note is displayed as text", async () => {
  const note = '<b>bold</b><img src=x onerror="document.title=1">';
  await postWordRequest((await launchLearner()).createOwnerClient(), { word: 'xyzzy', note });

  const row = (await editorConsole.openPage('/word-requests')).getByRole('row', { name: /xyzzy/ });

  expect(await row.innerText()).toContain(note);
  expect(await row.locator('b, img').count()).toBe(0);
});

test('a learner cannot sign in to the console', async () => {
  const page = await editorConsole.signInAs('rina@example.com');

  expect(await page.getByRole('alert').innerText()).toContain('does not belong to an editor');
});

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

test("a chosen word becomes tomorrow's Word of the Day", async () => {
  const page = await editorConsole.openPage('/daily-words');
  await pressButton(page, 'Choose a word');
  await page.getByLabel('Dictionary entry').fill('language');
  await page.getByRole('option', { name: /^language \(noun\)/ }).click();

  await pressButton(page, 'Save');

  await page.getByText('Word of the Day set.').waitFor();
  const [, tomorrow] = await fetchDailyWords((await launchLearner()).publicClient);
  expect(tomorrow.word.id).toBe('language:noun');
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
  const result = await postWordRequest((await launchLearner()).createOwnerClient(), {
    word: 'plugh',
  });
  expect(result).toEqual({ wordId: 'plugh:noun' });
});

test.each(EXERCISE_CASES)(
  'a “$typeLabel” exercise written in its form reaches the app',
  async ({ unitId, typeLabel, pairCount = 0, texts, checkedOption, expected }) => {
    const page = await editorConsole.openPage(`/unit/edit?id=${unitId}`);
    const exercise = await addExercise(page);
    await exercise.getByRole('combobox', { name: 'Type' }).click();
    await page.getByRole('option', { name: typeLabel }).click();
    for (let index = 0; index < pairCount; index += 1) await pressButton(exercise, 'Add pair');
    await fillFields(exercise, { 'Prompt in Bangla': 'উত্তর দিন', ...texts });
    if (checkedOption) await exercise.getByRole('checkbox', { name: checkedOption }).check();

    await publishItem(page);

    const [unit] = await (await launchLearner()).content.readChunk(`unit-${unitId}`);
    expect(unit.lessons[0].exercises.at(-1)).toMatchObject(expected);
  },
);

test('moving and removing exercises changes nothing but their order', async () => {
  const readExercises = async () =>
    (await (await launchLearner()).content.readChunk('grammar-articles'))[0].exercises;
  const [first, second, , ...rest] = await readExercises();
  const page = await editorConsole.openPage('/grammar_topic/edit?id=articles&field=exercises.2');

  await pressButton(page, 'Remove exercise 3');
  await pressButton(page.getByRole('dialog'), 'Remove');
  await page.getByRole('button', { name: /^Exercise 1 / }).click();
  await pressButton(page, 'Move exercise 1 down');
  await page.getByRole('button', { name: /^Exercise 1 / }).click();
  await publishItem(page);

  expect(await readExercises()).toEqual([second, first, ...rest]);
});

test('an entry added in place of a removed one starts empty', async () => {
  const page = await editorConsole.openPage('/word/edit?id=book:noun');
  await pressButton(page, 'Remove example 2');
  await pressButton(page.getByRole('dialog'), 'Remove');

  await pressButton(page, 'Add example');

  expect(await page.getByLabel('Sentence in English').nth(1).inputValue()).toBe('');
});
