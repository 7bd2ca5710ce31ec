import { DEVICE_SLICE_NAMES, OWNER_SLICE_NAMES } from '../runtime/createStore';
import { selectOwnerId } from '../settings/deviceSlice';

export const buildDocumentName = (ownerId, sliceName) =>
  DEVICE_SLICE_NAMES.includes(sliceName) ? sliceName : `${ownerId}/${sliceName}`;

const readSlices = async (documents, ownerId, sliceNames) => {
  const entries = await Promise.all(
    sliceNames.map(async (name) => [
      name,
      await documents.readDocument(buildDocumentName(ownerId, name)),
    ]),
  );
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
};

export const readStoredState = async (documents) => {
  const deviceSlices = await readSlices(documents, null, DEVICE_SLICE_NAMES);
  const ownerId = selectOwnerId({ device: {}, ...deviceSlices });
  return { ...deviceSlices, ...(await readSlices(documents, ownerId, OWNER_SLICE_NAMES)) };
};

/**
 * Saves each changed slice. All the changes made in one synchronous block, including those of
 * `stageDocument`, reach storage in one atomic commit.
 */
export const createPersistence = ({ store, documents, freeSpace, onSaveResult }) => {
  const unsavedDocuments = new Map();
  let isClosed = false;
  let observedState = store.getState();
  let lastOperation = Promise.resolve();

  const enqueueOperation = (operation) => {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => {});
    return result;
  };

  const commitUnsavedDocuments = async () => {
    if (unsavedDocuments.size === 0) return true;
    const changes = new Map(unsavedDocuments);
    try {
      await documents.commitDocuments(changes).catch(async () => {
        await freeSpace();
        await documents.commitDocuments(changes);
      });
    } catch (error) {
      onSaveResult(error);
      return false;
    }
    changes.forEach(
      (value, name) => unsavedDocuments.get(name) === value && unsavedDocuments.delete(name),
    );
    onSaveResult(null);
    return true;
  };

  /** Resolves to whether every change so far is in storage. Unsaved changes join the next commit. */
  const flushChanges = () => enqueueOperation(commitUnsavedDocuments);

  const stageDocument = (name, value) => {
    if (isClosed) return;
    unsavedDocuments.set(name, value);
    flushChanges();
  };

  const readDocument = (name) =>
    enqueueOperation(() =>
      unsavedDocuments.has(name)
        ? (unsavedDocuments.get(name) ?? undefined)
        : documents.readDocument(name),
    );

  store.subscribe(() => {
    const state = store.getState();
    for (const name of [...DEVICE_SLICE_NAMES, ...OWNER_SLICE_NAMES]) {
      if (state[name] !== observedState[name])
        stageDocument(buildDocumentName(selectOwnerId(state), name), state[name]);
    }
    observedState = state;
  });

  /** Saves what is pending and ignores later changes, so that another runtime can open the storage. */
  const close = async () => {
    isClosed = true;
    await flushChanges();
    unsavedDocuments.clear();
  };

  return {
    close,
    flushChanges,
    stageDocument,
    readDocument,
    readOwnerSlices: (ownerId) => readSlices({ readDocument }, ownerId, OWNER_SLICE_NAMES),
    deleteOwnerSlices: (ownerId) =>
      OWNER_SLICE_NAMES.forEach((name) => stageDocument(buildDocumentName(ownerId, name), null)),
  };
};
