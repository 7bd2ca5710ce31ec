import { toggleBookmark } from '../bookmarks/bookmarksSlice';
import { selectContentRevision } from '../content/contentSlices';
import { cardsSlice } from './cardsSlice';
import { enrolCards, followBookmark } from './enrolCards';
import { dailyReviewKind, wordListKind } from './reviewKinds';
import { enrolledLessonsSlice, postponedCardsSlice } from './reviewSlices';
import translations from './translations.json';

const ENROLMENT_DELAY_MS = 300;

// Every launch sets the clock once, so what a kill interrupted is completed then.
const mayHaveNewCards = (action, state, previousState) =>
  previousState.environment.nowMs === 0 ||
  state.progress !== previousState.progress ||
  state.bookmarks !== previousState.bookmarks ||
  selectContentRevision(state) !== selectContentRevision(previousState);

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
  ],
};
