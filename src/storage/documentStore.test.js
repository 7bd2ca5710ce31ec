import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { openDocumentStore } from './documentStore';

test('a document larger than a row is read back whole', async () => {
  const storage = createMemoryStorage();
  const text = 'বই😀'.repeat(200_001);

  await (await openDocumentStore(storage)).commitDocuments([['large', text]]);

  expect(await (await openDocumentStore(storage)).readDocument('large')).toBe(text);
  expect([...storage.rows.values()].every((row) => row.isWellFormed())).toBe(true);
});

test('a commit that fails before its head row changes no document', async () => {
  const storage = createMemoryStorage();
  const documents = await openDocumentStore(storage);
  await documents.commitDocuments([
    ['first', 1],
    ['second', 1],
  ]);
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('killed'));

  await expect(
    documents.commitDocuments([
      ['first', 2],
      ['second', null],
    ]),
  ).rejects.toThrow('killed');

  const { readDocument } = await openDocumentStore(storage);
  expect([await readDocument('first'), await readDocument('second')]).toEqual([1, 1]);
});

test('state from a later schema version is refused, not overwritten', async () => {
  const storage = createMemoryStorage([['moyna:state:head', '{"schemaVersion":2}']]);

  await expect(openDocumentStore(storage)).rejects.toThrow('schemaVersion=2');
});
