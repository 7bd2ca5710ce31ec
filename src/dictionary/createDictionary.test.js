import { buildContent, buildWord } from '../../test/fakes/content';
import { connectFixtureBackend } from '../../test/fakes/fixtureBackend';
import { launchPhone } from '../../test/fixturePhone';
import { markContentRefreshed } from '../content/contentSlices';
import { refreshContent } from '../content/refreshContent';
import { updateEnvironment } from '../environment/environmentSlice';
import { createDictionary } from './createDictionary';

let backend;
let runtime;

const downloadWords = async (changeWords) => {
  const content = buildContent();
  backend.publishContent({ ...content, words: changeWords(content.words) });
  runtime.store.dispatch(markContentRefreshed(0));
  await refreshContent(runtime);
};

const editBook = ([book, ...words]) => [{ ...book, meaningBn: 'পুস্তক' }, ...words];

const addManyWords = (words) => [
  ...words,
  ...Array.from({ length: 501 }, (_, number) => buildWord(`word${number}`, 'শব্দ')),
];

/** Stands for the next launch, which has only what was stored. */
const reopenDictionary = () => createDictionary(runtime);

const readStoredParts = ({ database }) =>
  database.readTexts(database.listNames('index/').filter((name) => name !== 'index/head'));

beforeEach(async () => {
  // Building the index yields through setTimeout.
  jest.useFakeTimers({ doNotFake: ['setTimeout', 'clearTimeout'] });
  backend = connectFixtureBackend();
  runtime = await launchPhone();
  runtime.store.dispatch(updateEnvironment({ isMetered: false }));
  await downloadWords((words) => words);
  await runtime.dictionary.loadCurrentIndex();
});

test('an edit reaches search without rewriting the stored index', async () => {
  const parts = await readStoredParts(runtime);
  await downloadWords(editBook);

  const index = await runtime.dictionary.loadCurrentIndex();

  expect(index.search('পুস্তক').entries[0].id).toBe('book:noun');
  expect(await readStoredParts(runtime)).toEqual(parts);
});

test('an edit is still found at the next launch', async () => {
  await downloadWords(editBook);
  await runtime.dictionary.loadCurrentIndex();

  const index = await reopenDictionary().loadIndex();

  expect(index.findById('book:noun').meaningBn).toBe('পুস্তক');
});

test('a word that is unpublished and published again is found', async () => {
  await downloadWords((words) => words.slice(1));
  expect((await runtime.dictionary.loadCurrentIndex()).findById('book:noun')).toBeNull();

  await downloadWords((words) => words);

  expect((await runtime.dictionary.loadCurrentIndex()).search('book').hasExactMatch).toBe(true);
});

test('many changes are folded into a new index', async () => {
  await downloadWords(addManyWords);

  const index = await runtime.dictionary.loadCurrentIndex();

  expect(index.findById('word500:noun')).not.toBeNull();
  expect(await runtime.database.readJson('index/head')).not.toHaveProperty('patch');
});

test('the stored index answers while a new one is built', async () => {
  await downloadWords(addManyWords);
  const dictionary = reopenDictionary();

  const index = await dictionary.loadIndex();

  expect(index.findById('word500:noun')).toBeNull();
  expect(index.search('book').hasExactMatch).toBe(true);
  await dictionary.loadCurrentIndex();
});

test('the stored index answers while a new chunk is not downloaded', async () => {
  backend.publishContent({ ...buildContent(), words: addManyWords(buildContent().words) });
  await runtime.content.refreshManifest();

  const index = await reopenDictionary().loadCurrentIndex();

  expect(index.search('book').hasExactMatch).toBe(true);
});

test('an index that an earlier release stored, without hashes, is replaced', async () => {
  const { partLengths } = await runtime.database.readJson('index/head');
  await runtime.database.runTransaction(({ writeJson }) =>
    writeJson('index/head', { signature: 'earlier', partLengths }),
  );
  await downloadWords(editBook);

  const index = await reopenDictionary().loadCurrentIndex();

  expect(index.findById('book:noun').meaningBn).toBe('পুস্তক');
});
