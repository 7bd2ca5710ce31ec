import { configureStore } from '@reduxjs/toolkit';

import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { openDatabase } from './database';
import { createRootReducer, defineSlice } from './defineSlice';
import { createPersistence, readStoredState } from './persistence';
import { createSliceStore } from './sliceStore';

const selectOwnerId = () => 'guest';

const defineNotesSlice = (options) =>
  defineSlice({
    name: 'notes',
    scope: 'learner',
    initialState: {},
    mergeGuest: (account) => account,
    reducers: {
      setFields: (state, { payload }) => ({ ...state, ...payload }),
      removeField: (state, { payload: key }) => void delete state[key],
    },
    ...options,
  });

const launch = async (storage, slice) => {
  const slices = [slice];
  const database = await openDatabase({ storage, freeSpace: () => {} });
  const sliceStore = createSliceStore(database);
  const store = configureStore({
    reducer: createRootReducer(slices),
    preloadedState: await readStoredState({ sliceStore, slices, selectOwnerId }),
  });
  const persistence = createPersistence({
    store,
    database,
    sliceStore,
    slices,
    selectOwnerId,
    onSaveResult: () => {},
  });
  return {
    store,
    persistence,
    getNotes: () => store.getState().notes,
    save: (action) => persistence.runTransaction(() => store.dispatch(action)),
  };
};

const { setFields, removeField } = defineNotesSlice().actions;

const storeNotes = async (fields, options) => {
  const storage = createMemoryStorage();
  await (await launch(storage, defineNotesSlice(options))).save(setFields(fields));
  return storage;
};

test('a field that was added after the state was stored has its default', async () => {
  const storage = await storeNotes({ text: 'বই', display: { size: 2 } });
  const initialState = { text: '', isPinned: false, display: { size: 1, color: 'navy' } };

  const { getNotes } = await launch(storage, defineNotesSlice({ initialState }));

  expect(getNotes()).toEqual({ text: 'বই', isPinned: false, display: { size: 2, color: 'navy' } });
});

test("a slice's newer migrations apply once, in order", async () => {
  const appendText = (suffix) => (notes) => ({ text: notes.text + suffix });
  const storage = await storeNotes({ text: 'a' }, { migrations: [appendText('1')] });

  const { getNotes } = await launch(
    storage,
    defineNotesSlice({ migrations: ['1', '2', '3'].map(appendText) }),
  );

  expect(getNotes()).toEqual({ text: 'a23' });
});

test('a slice that a later release stored is refused', async () => {
  const storage = await storeNotes({ text: 'a' }, { migrations: [(notes) => notes] });

  await expect(launch(storage, defineNotesSlice())).rejects.toThrow(
    'name=notes has stored version=1',
  );
});

test('a learner slice must say how a guest merges', () => {
  expect(() => defineNotesSlice({ mergeGuest: undefined })).toThrow('has no mergeGuest');
});

test('a transaction that throws changes nothing', async () => {
  const storage = await storeNotes({ text: 'old' });
  const { store, persistence } = await launch(storage, defineNotesSlice());

  expect(() =>
    persistence.runTransaction(() => {
      store.dispatch(setFields({ text: 'new' }));
      throw new Error('failed');
    }),
  ).toThrow('failed');
  await persistence.flushChanges();

  expect((await launch(storage, defineNotesSlice())).getNotes()).toEqual({ text: 'old' });
});

test('an asynchronous transaction is refused', async () => {
  const { persistence } = await launch(createMemoryStorage(), defineNotesSlice());

  expect(() => persistence.runTransaction(async () => {})).toThrow('synchronous');
});

describe('a slice in segments', () => {
  const options = { recordsPerSegment: 10 };
  const records = Object.fromEntries(
    Array.from({ length: 95 }, (_, index) => [`key-${index}`, { index }]),
  );

  const launchWithRecords = async () => {
    const storage = await storeNotes(records, options);
    return { storage, ...(await launch(storage, defineNotesSlice(options))) };
  };

  test.each(['key-42', 'new-key'])('writes one row for a change to %s', async (key) => {
    const { storage, save } = await launchWithRecords();
    const multiSet = jest.spyOn(storage, 'multiSet');

    await save(setFields({ [key]: { index: -1 } }));

    expect(multiSet.mock.calls.flat(2)).toHaveLength(1);
  });

  test('leaves no document behind for its last records once they are removed', async () => {
    const { storage, save } = await launchWithRecords();
    const rowCount = storage.rows.size;

    for (let index = 90; index < 95; index += 1) await save(removeField(`key-${index}`));

    expect(storage.rows.size).toBe(rowCount - 1);
  });

  test('reopens with its changed, added and removed records', async () => {
    const { storage, save } = await launchWithRecords();
    await save(setFields({ 'key-42': { index: -1 }, 'new-key': { index: -2 } }));
    await save(removeField('key-7'));

    const { getNotes } = await launch(storage, defineNotesSlice(options));

    const { 'key-7': removedRecord, ...remainingRecords } = records;
    expect(getNotes()).toEqual({
      ...remainingRecords,
      'key-42': { index: -1 },
      'new-key': { index: -2 },
    });
  });
});
