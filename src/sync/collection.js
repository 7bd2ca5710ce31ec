import { isSameValue } from './syncedRecord';

const SINGLE_RECORD_KEY = 'current';

const filterFields = (record, isKept) =>
  Object.fromEntries(Object.entries(record).filter(([name]) => isKept(name)));

/** Returns the pure operations that sync applies to one slice's state. */
export const createCollection = ({ merge, isSingleRecord, localFields, initialState }) => {
  const getRecords = (state) => (isSingleRecord ? { [SINGLE_RECORD_KEY]: state } : state);

  /** `entries` are [key, record] pairs. Returns `state` itself if there are none. */
  const putRecords = (state, entries) => {
    if (entries.length === 0) return state;
    // An older app's copy lacks the fields that were added since.
    if (isSingleRecord) return { ...initialState, ...entries[0][1] };
    return { ...state, ...Object.fromEntries(entries) };
  };

  const getValue = (record) =>
    filterFields(record, (name) => name !== 'isDirty' && !localFields.includes(name));

  const buildRecord = (value, localRecord, isDirty) => ({
    ...filterFields(localRecord ?? {}, (name) => localFields.includes(name)),
    ...value,
    ...(isDirty && { isDirty }),
  });

  const listDirtyEntries = (state) =>
    Object.entries(getRecords(state)).filter(([, { isDirty }]) => isDirty);

  /** A record without an unsent change is already part of the server's, so it is replaced. */
  const mergeRemoteValues = (state, remoteRecords) =>
    putRecords(
      state,
      remoteRecords.map(({ key, value }) => {
        const localRecord = getRecords(state)[key];
        if (!localRecord?.isDirty) return [key, buildRecord(value, localRecord, false)];
        const merged = merge(getValue(localRecord), value);
        return [key, buildRecord(merged, localRecord, !isSameValue(merged, value))];
      }),
    );

  /** A record that changed while the request was in flight stays dirty. */
  const markStored = (state, sentRecords) => {
    const records = getRecords(state);
    return putRecords(
      state,
      sentRecords
        .filter(({ key, value }) => records[key] && isSameValue(getValue(records[key]), value))
        .map(({ key, value }) => [key, buildRecord(value, records[key], false)]),
    );
  };

  const markAllDirty = (state) =>
    putRecords(
      state,
      Object.entries(getRecords(state)).map(([key, record]) => [key, { ...record, isDirty: true }]),
    );

  /** Merges the guest's changes as if they had been made on another of the account's phones. */
  const mergeGuest = (account, guest) =>
    putRecords(
      account,
      Object.entries(getRecords(guest)).map(([key, guestRecord]) => {
        const accountRecord = getRecords(account)[key];
        if (!accountRecord) return [key, { ...guestRecord, isDirty: true }];
        const merged = merge(getValue(accountRecord), getValue(guestRecord));
        return [key, buildRecord(merged, accountRecord, true)];
      }),
    );

  return { getValue, listDirtyEntries, mergeRemoteValues, markStored, markAllDirty, mergeGuest };
};
