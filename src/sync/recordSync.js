import { measureJsonBytes, postRecords } from '../../api/progress';
import { advanceClock } from '../environment/environmentSlice';
import { selectUser, updateOwner } from '../owner/ownerSlice';
import { mapSlices, replaceSlices } from '../storage/defineSlice';
import { getDeviceId, receiveServerStatus, updateSync } from './syncSlice';

// Before compression. Even uncompressed, a page takes about 7 s at 35 kbit/s.
const MAX_PAGE_BYTE_COUNT = 32_000;
const MAX_PAGE_RECORD_COUNT = 500;
const MAX_VALUE_BYTE_COUNT = 60_000;

// Records that exceed a limit. They stay on the phone, and are offered again after a change or a restart.
const rejectedRecords = new WeakSet();

const filterSyncedSlices = (slices) => slices.filter(({ sync }) => sync);

const buildItem = ({ name, sync }, key, record) => ({
  collection: name,
  key,
  value: sync.getValue(record),
});

const isRefused = (record, itemByteCount) =>
  rejectedRecords.has(record) || itemByteCount > MAX_VALUE_BYTE_COUNT;

/** Returns the next page to upload, as {record, item} pairs, where `item` is what is sent. */
const listUploads = (slices, state) => {
  const uploads = [];
  let byteCount = 0;
  for (const slice of filterSyncedSlices(slices)) {
    for (const [key, record] of slice.sync.listDirtyEntries(state[slice.name])) {
      const item = buildItem(slice, key, record);
      const itemByteCount = measureJsonBytes(item);
      if (isRefused(record, itemByteCount)) continue;
      byteCount += itemByteCount;
      if (byteCount > MAX_PAGE_BYTE_COUNT && uploads.length > 0) return uploads;
      uploads.push({ record, item });
      if (uploads.length === MAX_PAGE_RECORD_COUNT) return uploads;
    }
  }
  return uploads;
};

export const hasUnsentRecords = (slices, state) => listUploads(slices, state).length > 0;

/** Whether a record exceeds a limit, and so exists only on this phone. */
export const hasRefusedRecords = (slices, state) =>
  filterSyncedSlices(slices).some((slice) =>
    slice.sync
      .listDirtyEntries(state[slice.name])
      .some(([key, record]) => isRefused(record, measureJsonBytes(buildItem(slice, key, record)))),
  );

/** Replaces each synced slice with the result of its operation on its share of `items`. */
const applyToSlices = ({ store, slices }, getOperation, items = []) => {
  const state = store.getState();
  const updateSlice = ({ name, sync }) =>
    getOperation(sync)(
      state[name],
      items.filter(({ collection }) => collection === name),
    );
  store.dispatch(replaceSlices(mapSlices(filterSyncedSlices(slices), updateSlice)));
};

const isDeclared = (slices, collection) =>
  slices.some(({ name, sync }) => sync && name === collection);

const noteSkippedCollections = ({ store, slices }, items) => {
  const { skippedCollections } = store.getState().sync;
  const names = new Set(skippedCollections);
  for (const { collection } of items) if (!isDeclared(slices, collection)) names.add(collection);
  if (names.size > skippedCollections.length)
    store.dispatch(updateSync({ skippedCollections: [...names] }));
};

const applyResponse = (dependencies, uploads, response) => {
  const { status, cursor, records = [], rejectedIndexes = [], hasOtherDevices = false } = response;
  if (status === 'stored') {
    rejectedIndexes.forEach((index) => rejectedRecords.add(uploads[index].record));
    const storedUploads = uploads.filter(({ record }) => !rejectedRecords.has(record));
    const items = storedUploads.map(({ item }) => item);
    applyToSlices(dependencies, (sync) => sync.markStored, items);
  } else if (status === 'behind') {
    applyToSlices(dependencies, (sync) => sync.mergeRemoteValues, records);
    noteSkippedCollections(dependencies, records);
    // Rules that follow the clock, such as refilling hearts, apply to what has arrived.
    dependencies.store.dispatch(advanceClock(Date.now()));
  } else {
    // The download from cursor 0 clears each record that the server still has, and the rest are resent.
    applyToSlices(dependencies, (sync) => sync.markAllDirty);
  }
  dependencies.store.dispatch(updateSync({ cursor, hasOtherDevices }));
};

const applyServerStatus = (store, requestUser, { displayName, totalsCursor, serverTime }) => {
  const user = selectUser(store.getState());
  // A name that was saved during the request is newer than the response's.
  if (user === requestUser && user.displayName !== displayName)
    store.dispatch(updateOwner({ user: { ...user, displayName } }));
  const deviceOffsetMs = Date.parse(serverTime) - Date.now();
  store.dispatch(receiveServerStatus({ totalsCursor, deviceOffsetMs }));
};

/** Downloads and merges every change on the server, then uploads the phone's, a page at a time. */
export const syncRecords = async (dependencies, client) => {
  const { store, slices, persistence } = dependencies;
  if (store.getState().sync.skippedCollections.some((name) => isDeclared(slices, name)))
    store.dispatch(updateSync({ cursor: 0, skippedCollections: [] }));
  // The server stores nothing from a phone that is behind, which one at cursor 0 usually is.
  let isBehind = store.getState().sync.cursor === 0;

  do {
    const deviceId = store.dispatch(getDeviceId());
    const state = store.getState();
    const uploads = isBehind ? [] : listUploads(slices, state);
    const records = uploads.length > 0 ? uploads.map(({ item }) => item) : undefined;
    const response = await postRecords(client, { deviceId, cursor: state.sync.cursor, records });
    await persistence.runTransaction(() => {
      applyResponse(dependencies, uploads, response);
      applyServerStatus(store, selectUser(state), response);
    });
    isBehind = response.status === 'reset' || Boolean(response.hasMore);
  } while (isBehind || hasUnsentRecords(slices, store.getState()));
};
