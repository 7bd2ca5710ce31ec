import { EPOCH_TIMESTAMP } from '../../utils/dhakaTime';
import { mergeTotals } from '../progress/totals';

const pickLaterRecord = (accountRecord, guestRecord) =>
  accountRecord && Date.parse(accountRecord.updatedAt) >= Date.parse(guestRecord.updatedAt)
    ? accountRecord
    : guestRecord;

const mergeRecordMaps = (accountRecords, guestRecords) => ({
  ...accountRecords,
  ...Object.fromEntries(
    Object.entries(guestRecords).map(([key, record]) => [
      key,
      pickLaterRecord(accountRecords[key], record),
    ]),
  ),
});

const mergeStatistics = (accountStatistics, guestStatistics) => {
  const merged = { ...accountStatistics };
  for (const [sourceId, { count, percentSum }] of Object.entries(guestStatistics)) {
    merged[sourceId] = {
      count: count + (merged[sourceId]?.count ?? 0),
      percentSum: percentSum + (merged[sourceId]?.percentSum ?? 0),
    };
  }
  return merged;
};

/** Both arguments hold every owner slice. The guest's records are all dirty, so an ordinary sync uploads them. */
export const mergeGuestState = (account, guest) => ({
  ...account,
  progress: {
    ...account.progress,
    segmentNames: [...account.progress.segmentNames, ...guest.progress.segmentNames],
    segmentTotals: mergeTotals(account.progress.segmentTotals, guest.progress.segmentTotals),
    openAttempts: [...account.progress.openAttempts, ...guest.progress.openAttempts],
  },
  mistakes: mergeRecordMaps(account.mistakes, guest.mistakes),
  bookmarks: mergeRecordMaps(account.bookmarks, guest.bookmarks),
  badges: { ...guest.badges, ...account.badges },
  hearts: pickLaterRecord(account.hearts, guest.hearts),
  // With the earliest updatedAt, the guest's settings apply only to an account that has none.
  settings:
    account.settings.updatedAt === EPOCH_TIMESTAMP
      ? { ...guest.settings, updatedAt: EPOCH_TIMESTAMP, isDirty: true }
      : account.settings,
  sessions: { ...guest.sessions, byKind: { ...account.sessions.byKind, ...guest.sessions.byKind } },
  subscription: guest.subscription.expiresAt ? guest.subscription : account.subscription,
  practice: {
    statistics: mergeStatistics(account.practice.statistics, guest.practice.statistics),
    examResults: [...guest.practice.examResults, ...account.practice.examResults],
    missedWordIds: [
      ...new Set([...account.practice.missedWordIds, ...guest.practice.missedWordIds]),
    ],
  },
  dictionary: {
    ...guest.dictionary,
    wordRequests: [...guest.dictionary.wordRequests, ...account.dictionary.wordRequests],
  },
  chat: {
    ...guest.chat,
    messages: [...account.chat.messages, ...guest.chat.messages],
    quota: null,
  },
  outbox: {
    reports: [...account.outbox.reports, ...guest.outbox.reports],
    adEvents: [...account.outbox.adEvents, ...guest.outbox.adEvents],
  },
});
