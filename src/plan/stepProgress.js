import { createSelector } from '@reduxjs/toolkit';

import { selectDueMistakes } from '../mistakes/mistakesSlice';
import { buildGrammarSourceId } from '../practice/practicePlans';
import { selectStudyDate } from '../progress/progressSelectors';
import { isTestPassed } from '../progress/xp';
import { selectDueCardCount, selectReviewedCardCount } from '../review/reviewSelectors';
import { selectTodayLineCount } from '../speaking/speakingSlices';
import { selectDrafts } from '../writing/draftsSlice';

/** Returns a grammar topic's sourceId, or else the first part of the attempt's source, such as `exam`. */
export const getActivityId = ({ type, lessonId, correct, total }) => {
  if (type === 'unit_test' && !isTestPassed({ correct, total })) return 'failedTest';
  if (type === 'mistakes_drill') return 'mistakes';
  if (type !== 'practice') return 'lesson';
  return lessonId?.startsWith(buildGrammarSourceId('')) ? lessonId : lessonId?.split('/')[0];
};

/** Returns the {category, date} of each finished writing task. */
export const selectFinishedWritings = createSelector(
  [selectDrafts, (state) => state.finishedWritings],
  (drafts, finishedWritings) =>
    drafts
      .filter(({ originId }) => finishedWritings[originId])
      .map(({ originId, assignment }) => ({
        category: assignment.category,
        date: finishedWritings[originId].date,
      })),
);

export const selectActivityCount = (state, activityId) =>
  state.activity.date === selectStudyDate(state)
    ? (state.activity.questionCounts[activityId] ?? 0)
    : 0;

const selectDoneCount = (state, { type, id, count }) => {
  switch (type) {
    case 'review':
      return selectDueCardCount(state) === 0 ? count : 0;
    case 'mistakes':
      return selectDueMistakes(state).length === 0 ? count : selectActivityCount(state, type);
    case 'newWords':
      return selectReviewedCardCount(state);
    case 'speaking':
      return selectTodayLineCount(state);
    case 'grammar':
      return selectActivityCount(state, buildGrammarSourceId(id));
    case 'writing':
      return selectFinishedWritings(state).filter(
        ({ category, date }) => category === id && date === selectStudyDate(state),
      ).length;
    default:
      return selectActivityCount(state, type);
  }
};

/** Returns the index of the first of `steps` that is not done, or -1. */
export const selectNextStepIndex = (state, steps) =>
  steps.findIndex((step) => selectDoneCount(state, step) < step.count);
