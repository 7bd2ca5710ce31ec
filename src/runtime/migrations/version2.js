import { nanoid } from '@reduxjs/toolkit';

import { splitIntoGroups } from '../../../utils/arrays';
import { formatTimestamp } from '../../../utils/dhakaTime';
import { convertSessions } from './version2Quizzes';

const OLD_STATE_PREFIX = 'moyna:state:';
const OLD_CHUNK_PREFIX = 'moyna:chunk:';
const OLD_INDEX_PREFIX = 'moyna:index:';
const OLD_MANIFEST_KEY = 'moyna:manifest';
const RECORDS_PER_SEGMENT = 40;

const splitRecords = (records) =>
  splitIntoGroups(Object.entries(records), RECORDS_PER_SEGMENT).map(Object.fromEntries);

const splitDirtyRecords = (entries) =>
  splitRecords(
    Object.fromEntries(entries.map(([key, record]) => [key, { ...record, isDirty: true }])),
  );

// Practice never synced, so each phone's scores count under an id of their own.
const convertPractice = ({ statistics, examResults, missedWordIds }, replicaId = nanoid(8)) => ({
  practiceScores: splitDirtyRecords(
    Object.entries(statistics).map(([sourceId, { count, percentSum }]) => [
      sourceId,
      { count: { [replicaId]: count }, percentSum: { [replicaId]: percentSum } },
    ]),
  ),
  examResults: splitDirtyRecords(examResults.map((result) => [result.id, result])),
  missedWords: splitDirtyRecords(
    missedWordIds.map((wordId, index) => [
      wordId,
      { isDeleted: false, updatedAt: formatTimestamp(index) },
    ]),
  ),
});

/** Maps a version 1 slice to the segments of each slice that now holds its fields. */
const SLICE_CONVERTERS = {
  device: ({ user, isSessionExpired, sessionRenewedMs, contentRefreshedMs, ...device }) => ({
    device: [device],
    owner: [{ user, isSessionExpired, sessionRenewedMs }],
    content: [{ refreshedMs: contentRefreshedMs }],
  }),
  dailyWords: (days) => ({ dailyWords: [{ days }] }),
  dictionary: ({ wordRequests, ...dictionary }) => ({
    dictionary: [dictionary],
    wordRequests: [{ requests: wordRequests }],
  }),
  outbox: ({ reports, adEvents }) => ({
    reports: [{ pendingReports: reports }],
    adEvents: [{ pendingEvents: adEvents }],
  }),
  sessions: ({ lessonsSinceAdCount, ...sessions }) => ({
    ...convertSessions(sessions),
    interstitial: [{ lessonsSinceAdCount }],
  }),
  practice: convertPractice,
  progress: ({ syncCursor, ...progress }) => ({ progress: [progress] }),
  mistakes: (mistakes) => ({ mistakes: splitRecords(mistakes) }),
  bookmarks: (bookmarks) => ({ bookmarks: splitRecords(bookmarks) }),
};

/** Returns the [name, value] of each document that replaces the version 1 document `oldName`. */
const convertDocument = (oldName, oldValue) => {
  if (oldName.startsWith('segment/')) return [[oldName, oldValue]];
  const [ownerId, oldSliceName] = oldName.includes('/') ? oldName.split('/') : ['device', oldName];
  const slices = SLICE_CONVERTERS[oldSliceName]?.(oldValue) ?? { [oldSliceName]: [oldValue] };
  return Object.entries(slices).flatMap(([sliceName, segments]) =>
    segments.map((value, index) => [
      `slice/${ownerId}/${sliceName}/${index}`,
      { version: 0, value },
    ]),
  );
};

const convertState = async (storage) => {
  const head = JSON.parse(await storage.getItem(`${OLD_STATE_PREFIX}head`));
  const documents = [];
  for (const [name, { slot, rowCount }] of Object.entries(head?.documents ?? {})) {
    const rows = await storage.multiGet(
      Array.from({ length: rowCount }, (_, index) => `${OLD_STATE_PREFIX}${name}:${slot}:${index}`),
    );
    documents.push(...convertDocument(name, JSON.parse(rows.map(([, text]) => text).join(''))));
  }
  return documents;
};

// One row per transaction, so that the move needs little memory and little free space.
const moveRow = async ({ database, storage }, key, name) => {
  const text = await storage.getItem(key);
  await database.runTransaction((transaction) => {
    transaction.writeText(name, text);
    transaction.removeRows([key]);
  });
};

/** Version 1 stored state, chunks and the search index under three protocols of their own. */
const prepare = async ({ database, storage }) => {
  const keys = await storage.getAllKeys();
  const listKeys = (prefix) => keys.filter((key) => key.startsWith(prefix));

  // The search index is built again from the chunks, and its space holds the rows in transit.
  const indexKeys = listKeys(OLD_INDEX_PREFIX);
  if (indexKeys.length > 0) await storage.multiRemove(indexKeys);
  for (const key of listKeys(OLD_MANIFEST_KEY))
    await moveRow({ database, storage }, key, 'manifest');
  for (const key of listKeys(OLD_CHUNK_PREFIX)) {
    const [chunkId, hash] = key.slice(OLD_CHUNK_PREFIX.length).split(':');
    await moveRow({ database, storage }, key, `chunk/${chunkId}/${hash}`);
  }

  const documents = await convertState(storage);
  return (transaction) => {
    documents.forEach(([name, value]) => transaction.writeJson(name, value));
    transaction.removeRows(listKeys(OLD_STATE_PREFIX));
  };
};

export default { version: 2, prepare };
