import { createSerialQueue } from '../../utils/createSerialQueue';
import { filterSlices, replaceSlices } from './defineSlice';
import { buildSlicePrefix, readSlices } from './sliceStore';

/** Resolves to the stored device slices and those of the owner that they name. */
export const readStoredState = async ({ sliceStore: { readSlice }, slices, selectOwnerId }) => {
  const deviceState = await readSlices(readSlice, filterSlices(slices, 'device'));
  const ownerId = selectOwnerId(deviceState);
  return {
    ...deviceState,
    ...(await readSlices(readSlice, filterSlices(slices, 'learner'), ownerId)),
  };
};

/**
 * Saves the changes of every dispatch. Changes that must be stored together, or not at all, go in
 * `runTransaction`. A change that cannot be saved stays in memory and joins the next commit.
 */
export const createPersistence = ({
  store,
  database,
  sliceStore,
  slices,
  selectOwnerId,
  onSaveResult,
}) => {
  const learnerSlices = filterSlices(slices, 'learner');
  const storedSlices = [...filterSlices(slices, 'device'), ...learnerSlices];
  const enqueue = createSerialQueue();
  // Maps a document's name, or a slice's prefix, to {value, slice, ownerId}. A null value deletes it.
  let unsavedChanges = new Map();
  let observedState = store.getState();
  let isClosed = false;

  const commitUnsavedChanges = async () => {
    if (unsavedChanges.size === 0) return true;
    const changes = new Map(unsavedChanges);
    const commitCallbacks = [];
    try {
      await database.runTransaction((transaction) => {
        for (const [name, change] of changes) {
          if (change.slice) commitCallbacks.push(sliceStore.writeSlice(transaction, change));
          else if (change.value) transaction.writeJson(name, change.value);
          else transaction.removeDocument(name);
        }
      });
    } catch (error) {
      onSaveResult(error);
      return false;
    }
    commitCallbacks.forEach((callback) => callback());
    for (const [name, change] of changes)
      if (unsavedChanges.get(name) === change) unsavedChanges.delete(name);
    onSaveResult(null);
    return true;
  };

  /** Resolves to whether every change so far is in storage. */
  const flushChanges = () => enqueue(commitUnsavedChanges);

  const stageChange = (name, change) => {
    if (!isClosed) unsavedChanges.set(name, change);
  };

  const stageSlice = (slice, ownerId, value) =>
    stageChange(buildSlicePrefix(slice, ownerId), { slice, ownerId, value });

  store.subscribe(() => {
    const state = store.getState();
    const ownerId = selectOwnerId(state);
    const hasNewOwner = ownerId !== selectOwnerId(observedState);
    const changedSlices = storedSlices.filter(
      ({ name }) => hasNewOwner || state[name] !== observedState[name],
    );
    observedState = state;
    changedSlices.forEach((slice) => stageSlice(slice, ownerId, state[slice.name]));
    if (changedSlices.length > 0) flushChanges();
  });

  const transaction = {
    writeDocument: (name, value) => stageChange(name, { value }),
    removeDocument: (name) => stageChange(name, { value: null }),
    removeOwner: (ownerId) => learnerSlices.forEach((slice) => stageSlice(slice, ownerId, null)),
  };

  /**
   * Stores everything that the synchronous `change(transaction)` dispatches or writes in one
   * commit, and resolves to whether that succeeded. If `change` throws, all of it is undone.
   */
  const runTransaction = (change) => {
    const previousState = store.getState();
    const previousChanges = new Map(unsavedChanges);
    try {
      if (change(transaction)?.then) throw new Error('runTransaction needs a synchronous change');
    } catch (error) {
      store.dispatch(replaceSlices(previousState));
      unsavedChanges = previousChanges;
      throw error;
    }
    return flushChanges();
  };

  const readLatest = (name, readStored) =>
    enqueue(() => (unsavedChanges.has(name) ? unsavedChanges.get(name).value : readStored()));

  const readLatestSlice = (slice, ownerId) =>
    readLatest(buildSlicePrefix(slice, ownerId), () => sliceStore.readSlice(slice, ownerId));

  /** Saves what is pending and ignores later changes, so that another runtime can open the storage. */
  const close = async () => {
    isClosed = true;
    await flushChanges();
    unsavedChanges.clear();
  };

  return {
    close,
    flushChanges,
    runTransaction,
    readDocument: (name) => readLatest(name, () => database.readJson(name)),
    /** Resolves to the learner slices that are stored for `ownerId`, by name. */
    readOwnerSlices: (ownerId) => readSlices(readLatestSlice, learnerSlices, ownerId),
  };
};
