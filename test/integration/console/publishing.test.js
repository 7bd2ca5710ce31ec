import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import { fetchDailyWords, fetchWordRequests, postWordRequest } from '../../../api/words';
import { markContentRefreshed } from '../../../src/content/contentSlices';
import { refreshContent } from '../../../src/content/refreshContent';
import { updateEnvironment } from '../../../src/environment/environmentSlice';
import {
  CLIP_PATH,
  fillEntry,
  pressButton,
  publishItem,
  saveDraft,
  setUpConsole,
} from './consoleBrowser';
import { createPhone, launchRuntime } from '../launchRuntime';

const editorConsole = setUpConsole();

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
  learner.store.dispatch(markContentRefreshed(0));
  await refreshContent(learner);
  const bodies = await Promise.all(request.mock.results.map(({ value }) => value));
  return bodies
    .map((body) => gzipSync(typeof body === 'string' ? body : JSON.stringify(body)).length)
    .reduce((total, byteCount) => total + byteCount);
};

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
  const [entry] = (await learner.dictionary.loadCurrentIndex()).search('zzyzx').entries;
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

  const index = await (await launchLearnerWithAllContent()).dictionary.loadCurrentIndex();

  expect(index.findByHeadword('qwyjibo')).toEqual([]);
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
