import { createSelector } from '@reduxjs/toolkit';

import { defineSyncedSlice } from '../sync/defineSyncedSlice';
import { markChanged, pickGreater } from '../sync/syncedRecord';
import { sumScores } from './scores';

export const MAX_REVIEWABLE_RESULT_COUNT = 20;

const listNewestFirst = (resultsById) =>
  Object.values(resultsById).sort(
    (first, second) => Date.parse(second.completedAt) - Date.parse(first.completedAt),
  );

/**
 * Results of whole papers by id: {id, paperId, pattern, number, paperHash, completedAt, elapsedMs,
 * scores, answers}. Only the latest results keep their `answers`.
 */
export const paperResultsSlice = defineSyncedSlice({
  name: 'paperResults',
  recordsPerSegment: 2,
  merge: (first, second) => pickGreater(first, second, ({ answers }) => [answers ? 0 : 1]),
  reducers: {
    recordPaperResult: (state, { payload: result }) => {
      const reviewableResults = listNewestFirst(state).filter(({ answers }) => answers);
      for (const { answers, ...olderResult } of reviewableResults.slice(
        MAX_REVIEWABLE_RESULT_COUNT - 1,
      ))
        state[olderResult.id] = { ...olderResult, isDirty: true };
      state[result.id] = { ...result, isDirty: true };
    },
  },
});

export const buildPracticeKey = (paperId, questionId) => `${paperId}#${questionId}`;

/** The latest {pattern, score} of each question that was practised on its own. */
export const questionScoresSlice = defineSyncedSlice({
  name: 'paperQuestionScores',
  recordsPerSegment: 40,
  reducers: {
    recordQuestionScore: (state, { payload: { paperId, questionId, pattern, score, nowMs } }) => {
      const key = buildPracticeKey(paperId, questionId);
      state[key] = markChanged({ pattern, score }, state[key], nowMs);
    },
  },
});

export const selectPaperResults = createSelector([(state) => state.paperResults], listNewestFirst);

export const selectQuestionScores = (state) => state.paperQuestionScores;

/** A blank paper counts towards no badge. */
export const selectAttemptedPaperCount = createSelector(
  [selectPaperResults],
  (results) => results.filter(({ scores }) => sumScores(scores).marks > 0).length,
);

/** Returns each paper and practice as {pattern, completedMs, scores}, oldest first. */
export const selectAttempts = createSelector(
  [selectPaperResults, selectQuestionScores],
  (results, questionScores) =>
    [
      ...results.map(({ pattern, completedAt, scores }) => ({
        pattern,
        completedMs: Date.parse(completedAt),
        scores,
      })),
      ...Object.values(questionScores).map(({ pattern, updatedAt, score }) => ({
        pattern,
        completedMs: Date.parse(updatedAt),
        scores: [score],
      })),
    ].sort((first, second) => first.completedMs - second.completedMs),
);

export const { recordPaperResult } = paperResultsSlice.actions;
export const { recordQuestionScore } = questionScoresSlice.actions;
