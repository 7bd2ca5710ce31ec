import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { openDatabase } from './database';
import { migrateDatabase } from './migrateDatabase';

const open = (storage) => openDatabase({ storage, freeSpace: () => {} });

const writeTexts = (database, textsByName) =>
  database.runTransaction((transaction) =>
    Object.entries(textsByName).forEach(([name, text]) => transaction.writeText(name, text)),
  );

const openWithTwoDocuments = async () => {
  const storage = createMemoryStorage();
  const database = await open(storage);
  await writeTexts(database, { first: 'old', second: 'old' });
  return { storage, database };
};

const readAfterRelaunch = async (storage) => (await open(storage)).readTexts(['first', 'second']);

const replaceFirstAndRemoveSecond = (transaction) => {
  transaction.writeText('first', 'new');
  transaction.removeDocument('second');
};

const LARGE_TEXT = 'বই😀'.repeat(200_001);

test('a document larger than a row is read back whole', async () => {
  const storage = createMemoryStorage();

  await writeTexts(await open(storage), { large: LARGE_TEXT });

  expect(await (await open(storage)).readText('large')).toBe(LARGE_TEXT);
});

test('no row ends inside a surrogate pair', async () => {
  const storage = createMemoryStorage();

  await writeTexts(await open(storage), { large: LARGE_TEXT });

  expect([...storage.rows.values()].filter((row) => !row.isWellFormed())).toEqual([]);
});

test('a transaction that fails before its head row changes no document', async () => {
  const { storage, database } = await openWithTwoDocuments();
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('killed'));

  await expect(database.runTransaction(replaceFirstAndRemoveSecond)).rejects.toThrow('killed');

  expect(await readAfterRelaunch(storage)).toEqual(['old', 'old']);
});

test('a transaction whose old rows were never removed is read as committed', async () => {
  const { storage, database } = await openWithTwoDocuments();
  jest.spyOn(storage, 'multiRemove').mockRejectedValueOnce(new Error('killed'));

  await database.runTransaction(replaceFirstAndRemoveSecond);

  expect(await readAfterRelaunch(storage)).toEqual(['new', undefined]);
});

test('the rows of a failed transaction do not join the next one', async () => {
  const { storage, database } = await openWithTwoDocuments();
  const { setItem, multiRemove } = storage;
  storage.setItem = storage.multiRemove = () => Promise.reject(new Error('disk is full'));
  await writeTexts(database, { first: 'failed' }).catch(() => {});
  storage.setItem = setItem;

  await writeTexts(database, { second: 'new' });

  expect(await readAfterRelaunch({ ...storage, multiRemove })).toEqual(['old', 'new']);
});

describe('migrateDatabase', () => {
  const buildMigration = (version) => ({
    version,
    prepare: async ({ database }) => {
      const text = await database.readText('first');
      return (transaction) => transaction.writeText('first', `${text} ${version}`);
    },
  });

  test('applies each newer migration once, in order', async () => {
    const { storage, database } = await openWithTwoDocuments();
    await migrateDatabase({ database }, [2].map(buildMigration));

    await migrateDatabase({ database: await open(storage) }, [2, 3, 4].map(buildMigration));

    expect(await (await open(storage)).readText('first')).toBe('old 2 3 4');
  });

  test('refuses, and does not overwrite, state from a later schema version', async () => {
    const { database } = await openWithTwoDocuments();
    await migrateDatabase({ database }, [2, 3].map(buildMigration));

    await expect(migrateDatabase({ database }, [2].map(buildMigration))).rejects.toThrow(
      'schemaVersion=3',
    );
  });
});
