import { getFirstReviewDay, getLastReviewDay, isNewCard } from './cardSchedule';

// test/bench/review.bench.js measures the minutes that these limits give.
export const ROUND_SIZE = 15;
export const DAILY_CARD_LIMIT = 26;
const DAILY_NEW_CARD_LIMIT = 10;
// A backlog leaves this many places a day to the words of the latest lessons.
const RESERVED_NEW_CARD_COUNT = 4;
// New words only fill a day up to this many cards, since each returns several times soon after.
const LIGHT_DAY_CARD_COUNT = 24;
const MAX_ROUND_NEW_WORD_COUNT = 5;

/** The less overdue a card is for its interval, the likelier a review still saves it. */
const calculateLateness = (card, day) =>
  (day - card.dueDay) / (card.dueDay - getLastReviewDay(card));

const listSortedIds = (entries, getRank) =>
  entries
    .map(([cardId, card]) => ({ cardId, rank: getRank(card) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ cardId }) => cardId);

/**
 * Takes [cardId, card] pairs. Returns the `dueIds` that are left for `day`, within the day's limit
 * and in order; the `reviewedCount` so far; and the `newWordCount` that the next round may introduce.
 */
export const buildDailyQueue = (entries, day) => {
  const reviewedEntries = entries.filter(([, card]) => getLastReviewDay(card) === day);
  const begunCount = reviewedEntries.filter(([, card]) => getFirstReviewDay(card) === day).length;
  // Words that the learner chose to add beyond the limit take no place from due cards.
  const usedCount = reviewedEntries.length - Math.max(0, begunCount - DAILY_NEW_CARD_LIMIT);
  const freeCount = Math.max(0, DAILY_CARD_LIMIT - usedCount);
  const freeNewCount = Math.max(0, DAILY_NEW_CARD_LIMIT - begunCount);

  const dueEntries = entries.filter(([, { dueDay }]) => dueDay <= day);
  const seenIds = listSortedIds(
    dueEntries.filter(([, card]) => !isNewCard(card)),
    (card) => calculateLateness(card, day),
  );
  const allowedNewCount = Math.max(
    0,
    RESERVED_NEW_CARD_COUNT - begunCount,
    freeCount - seenIds.length,
  );
  const newIds = listSortedIds(
    dueEntries.filter(([, card]) => isNewCard(card)),
    ({ dueDay }) => -dueDay,
  ).slice(0, Math.min(freeNewCount, allowedNewCount));
  const dueIds = [...newIds, ...seenIds].slice(0, freeCount);

  const newWordCount = Math.min(
    MAX_ROUND_NEW_WORD_COUNT,
    ROUND_SIZE - dueIds.length,
    freeNewCount - newIds.length,
    LIGHT_DAY_CARD_COUNT - usedCount - dueIds.length,
  );
  return { dueIds, reviewedCount: reviewedEntries.length, newWordCount: Math.max(0, newWordCount) };
};
