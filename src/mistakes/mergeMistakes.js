import { mergeCounters, sumCounter } from '../sync/counters';
import { pickGreater } from '../sync/syncedRecord';

// Version 1.0 of the app stored neither `lastWrongAt` nor `wrongCountByReplica`.
export const getLastWrongAt = (mistake) => mistake.lastWrongAt ?? mistake.updatedAt;

const countUnattributed = ({ wrongCount, wrongCountByReplica }) =>
  wrongCount - sumCounter(wrongCountByReplica);

const removeCounts = ({ wrongCount, wrongCountByReplica, ...schedule }) => schedule;

/**
 * Every phone's wrong answers count. The schedule is that of the copy which knows the latest wrong
 * answer, since a streak of right answers that misses it was broken by it.
 */
export const mergeMistakes = (first, second) => {
  const schedule = pickGreater(removeCounts(first), removeCounts(second), (mistake) => [
    Date.parse(getLastWrongAt(mistake)),
    mistake.correctStreak,
    Date.parse(mistake.updatedAt),
  ]);
  const counter = mergeCounters(first.wrongCountByReplica, second.wrongCountByReplica);
  const attributedCount = sumCounter(counter);
  return {
    ...schedule,
    wrongCount: Math.max(countUnattributed(first), countUnattributed(second)) + attributedCount,
    ...(attributedCount > 0 && { wrongCountByReplica: counter }),
  };
};
