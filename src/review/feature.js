import { isAnyOf } from '@reduxjs/toolkit';

import { toggleBookmark } from '../bookmarks/bookmarksSlice';
import {
  reportChunkChange,
  reportManifestChange,
  selectContentRevision,
} from '../content/contentSlices';
import { selectStudyDate } from '../progress/progressSelectors';
import { replaceSlices } from '../storage/defineSlice';
import { cardsSlice } from './cardsSlice';
import { enrolCards, followBookmark } from './enrolCards';
import { refreshPostponedCards } from './loadRound';
import { dailyReviewKind, wordListKind } from './reviewKinds';
import { enrolledLessonsSlice, postponedCardsSlice } from './reviewSlices';
import translations from './translations.json';

const ENROLMENT_DELAY_MS = 300;
// The lookup reads chunks, so it waits until a launch or a run of downloads has ended.
const LOOKUP_DELAY_MS = 1000;

// Every launch sets the clock once, so what a kill interrupted is completed then.
const mayHaveNewCards = (action, state, previousState) =>
  previousState.environment.nowMs === 0 ||
  state.progress !== previousState.progress ||
  state.bookmarks !== previousState.bookmarks ||
  selectContentRevision(state) !== selectContentRevision(previousState);

const isContentChange = isAnyOf(reportManifestChange, reportChunkChange);

const countCards = (state) => Object.keys(state.cards).length;

// A launch changes the study date. A sync or a profile switch replaces the cards.
const mayHaveUnpublishedCards = (action, state, previousState) =>
  isContentChange(action) ||
  selectStudyDate(state) !== selectStudyDate(previousState) ||
  (replaceSlices.match(action) && countCards(state) !== countCards(previousState));

export const reviewFeature = {
  translations,
  slices: [cardsSlice, enrolledLessonsSlice, postponedCardsSlice],
  quizKinds: [dailyReviewKind, wordListKind],
  listeners: [
    {
      actionCreator: toggleBookmark,
      effect: ({ payload }, { dispatch }) => dispatch(followBookmark(payload.target)),
    },
    {
      predicate: mayHaveNewCards,
      effect: async (action, { cancelActiveListeners, delay, extra }) => {
        cancelActiveListeners();
        await delay(ENROLMENT_DELAY_MS);
        await enrolCards(extra);
      },
    },
    {
      predicate: mayHaveUnpublishedCards,
      effect: async (action, { cancelActiveListeners, delay, extra }) => {
        cancelActiveListeners();
        await delay(LOOKUP_DELAY_MS);
        await refreshPostponedCards(extra);
      },
    },
  ],
};
