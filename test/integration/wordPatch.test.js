import { setTimeout as sleep } from 'node:timers/promises';

import { requestSignInCode, verifySignInCode } from '../../api/account';
import { createApiClient } from '../../api/client';
import { LINK_PROFILES, startThrottlingProxy } from '../../dev/network/throttlingProxy';
import { markContentRefreshed } from '../../src/content/contentSlices';
import { refreshContent } from '../../src/content/refreshContent';
import { listWordChunks } from '../../src/dictionary/dictionaryChunks';
import { updateEnvironment } from '../../src/environment/environmentSlice';
import { createPhone, launchRuntime } from './launchRuntime';
import { startRealServer } from './realServer';

const EDITOR_EMAIL = 'editor@moyna.test';
const POLL_INTERVAL_MS = 200;
const HEADER =
  'headword pos cefr ipa meaning_bn example_1_en example_1_bn example_2_en example_2_bn inflected_forms american_spelling';

let server;
let proxy;
let editorToken;
let phone;

const callAsEditor = async (path, options) => {
  const response = await fetch(server.apiUrl + path, {
    ...options,
    headers: { Authorization: `Bearer ${editorToken}`, ...options?.headers },
  });
  if (!response.ok) throw new Error(`path=${path} returned ${await response.text()}`);
  return response.json();
};

const formatRow = ({ examples: [first, second], ...word }) =>
  [
    ...[word.headword, word.pos, word.cefr, word.ipa, word.meaningBn],
    ...[first.textEn, first.textBn, second?.textEn, second?.textBn],
    ...[word.inflectedForms.join(), word.americanSpelling],
  ]
    .map((cell = '') => `"${cell.replaceAll('"', '""')}"`)
    .join();

const waitForImport = async ({ id, stage, preview, error }) => {
  if (stage === 'failed') throw new Error(`import id=${id} failed: ${error.message}`);
  if (stage === 'done') return preview;
  await sleep(POLL_INTERVAL_MS);
  return waitForImport(await callAsEditor(`/editor/dictionary/import-job?id=${id}`));
};

const publishWords = async (words) => {
  const file = new Blob([[HEADER.replaceAll(' ', ','), ...words.map(formatRow)].join('\n')]);
  const sendFile = async (previewHash) => {
    const body = new FormData();
    body.append('file', file, 'words.csv');
    body.append('previewHash', previewHash);
    const headers = { Prefer: 'respond-async' };
    return waitForImport(
      await callAsEditor('/editor/dictionary/import', { method: 'POST', headers, body }),
    );
  };
  await sendFile((await sendFile('')).hash);
};

const unpublishWord = async (id) => {
  const { revision } = await callAsEditor(`/editor/item?kind=word&id=${id}`);
  await callAsEditor('/editor/item/unpublish', {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ kind: 'word', id, revision }),
  });
};

const fetchAllWords = async () => (await fetch(`${server.apiUrl}/content/words`)).json();

const addMeaning = (words, count, meaningBn) =>
  Array.from({ length: count }, (_, index) => {
    const word = words[Math.floor((index * words.length) / count)];
    return { ...word, meaningBn: `${word.meaningBn}; ${meaningBn}` };
  });

/** Launches the phone on mobile data and runs its daily refresh. `byteCount` counts both directions. */
const refreshOnMobileData = async () => {
  const runtime = await launchRuntime(phone);
  const previousByteCount = proxy.counts.byteCount;
  runtime.store.dispatch(updateEnvironment({ isMetered: true }));
  runtime.store.dispatch(markContentRefreshed(0));
  await refreshContent(runtime);
  const index = await runtime.dictionary.loadCurrentIndex();
  return { ...runtime, index, byteCount: proxy.counts.byteCount - previousByteCount };
};

beforeAll(async () => {
  server = await startRealServer();
  const targetPort = Number(new URL(server.apiUrl).port);
  proxy = await startThrottlingProxy({ targetPort, profile: LINK_PROFILES.unlimited });
  const client = createApiClient(server.apiUrl);
  await requestSignInCode(client, EDITOR_EMAIL);
  const code = await server.readSignInCode(EDITOR_EMAIL);
  editorToken = (await verifySignInCode(client, { email: EDITOR_EMAIL, code })).token;

  phone = { ...createPhone(server), apiUrl: proxy.url };
  const runtime = await launchRuntime(phone);
  runtime.store.dispatch(updateEnvironment({ isMetered: false }));
  await refreshContent(runtime);
  await runtime.dictionary.loadCurrentIndex();
}, 600_000);

afterAll(async () => {
  await proxy.close();
  await server.close();
});

test('100 edited words bring every chunk up to date for under 60 KB', async () => {
  await publishWords(addMeaning(await fetchAllWords(), 100, 'পরীক্ষামূলক'));

  const { byteCount, content } = await refreshOnMobileData();

  expect(byteCount).toBeLessThan(60_000);
  expect(content.measureChunks(() => true).missingChunkIds).toEqual([]);
});

test('a patch of several pages reaches search', async () => {
  await publishWords(addMeaning(await fetchAllWords(), 250, 'নতুনতম'));

  const { index } = await refreshOnMobileData();

  expect(index.search('নতুনতম', { limit: 300 }).entries).toHaveLength(250);
});

test('a new word is found and an unpublished one is gone', async () => {
  const word = (await fetchAllWords()).find(({ id }) => id === 'book:noun');
  const examples = [{ textEn: 'We drove past zzyzx.', textBn: 'আমরা পাশ দিয়ে গেলাম।' }];
  await publishWords([{ ...word, headword: 'zzyzx', cefr: 'C2', inflectedForms: [], examples }]);
  await unpublishWord('umbrella:noun');

  const { index } = await refreshOnMobileData();

  expect(index.search('zzyzx').entries[0].id).toBe('zzyzx:noun');
  expect(index.findById('umbrella:noun')).toBeNull();
});

test('a chunk that outgrows its limit reaches the phone as two', async () => {
  const { content: contentBefore } = await refreshOnMobileData();
  const words = await contentBefore.readChunk('words-0');
  await publishWords(addMeaning(words, 100, `বিভাজিত ${'ক'.repeat(500)}`));

  const { content, index } = await refreshOnMobileData();

  expect(listWordChunks(content).filter(content.isCurrent)).toHaveLength(
    listWordChunks(contentBefore).length + 1,
  );
  expect(words.filter(({ id }) => !index.findById(id))).toEqual([]);
});

test('more edits than a patch holds wait for Wi-Fi, and search keeps answering', async () => {
  await publishWords(addMeaning(await fetchAllWords(), 1600, 'বিলম্বিত'));

  const { content, index } = await refreshOnMobileData();

  expect(listWordChunks(content).filter(content.isCurrent)).toEqual([]);
  expect(index.search('went').entries[0].headword).toBe('go');
});
