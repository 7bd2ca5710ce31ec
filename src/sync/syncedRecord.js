import { createAction } from '@reduxjs/toolkit';

import { formatTimestamp } from '../../utils/dhakaTime';

/** Takes {sent, response}: the request and the response of one `POST /sync`. */
export const receiveRecords = createAction('sync/receiveRecords');

/** Stamps a local change. `updatedAt` always advances, even after the clock has moved back. */
export const markChanged = (record, previousRecord, nowMs) => {
  const previousMs = previousRecord ? Date.parse(previousRecord.updatedAt) : 0;
  return { ...record, updatedAt: formatTimestamp(Math.max(nowMs, previousMs + 1)), isDirty: true };
};

/** The server's record wins, unless the local one changed while the request was in flight. */
export const resolveRecord = (localRecord, sentRecord, serverRecord) => {
  const hasUnsentChange = localRecord?.isDirty && localRecord.updatedAt !== sentRecord?.updatedAt;
  return hasUnsentChange || !serverRecord ? localRecord : serverRecord;
};

export const resolveRecordMap = (recordsByKey, sentRecords, serverRecords, getKey) => {
  const sentRecordsByKey = new Map(sentRecords.map((record) => [getKey(record), record]));
  for (const serverRecord of serverRecords) {
    const key = getKey(serverRecord);
    recordsByKey[key] = resolveRecord(recordsByKey[key], sentRecordsByKey.get(key), serverRecord);
  }
};

export const MAX_RECORDS_PER_KIND = 250;

const removeLocalFields = ({ isDirty, isNew, ...record }) => record;

export const pickDirtyRecord = (record) => (record.isDirty ? removeLocalFields(record) : undefined);

export const listDirtyRecords = (recordsByKey) =>
  Object.values(recordsByKey)
    .filter(({ isDirty }) => isDirty)
    .slice(0, MAX_RECORDS_PER_KIND)
    .map(removeLocalFields);

export const pickLaterRecord = (record, otherRecord) =>
  record && Date.parse(record.updatedAt) >= Date.parse(otherRecord.updatedAt)
    ? record
    : otherRecord;

export const mergeRecordMaps = (records, otherRecords) => ({
  ...records,
  ...Object.fromEntries(
    Object.entries(otherRecords).map(([key, record]) => [
      key,
      pickLaterRecord(records[key], record),
    ]),
  ),
});
