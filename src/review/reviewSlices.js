import { defineSlice } from '../storage/defineSlice';
import { defineSyncedSlice } from '../sync/defineSyncedSlice';

/** An empty record for each finished lesson whose new words have become cards. */
export const enrolledLessonsSlice = defineSyncedSlice({
  name: 'enrolledLessons',
  merge: () => ({}),
  reducers: {
    markLessonsEnrolled: (state, { payload: lessonIds }) => {
      for (const lessonId of lessonIds) state[lessonId] = { isDirty: true };
    },
  },
});

/** For each card whose content was unpublished, the day on which the phone looks for it again. */
export const postponedCardsSlice = defineSlice({
  name: 'postponedCards',
  scope: 'device',
  initialState: {},
  reducers: {
    postponeCards: (state, { payload: { cardIds, untilDay } }) => {
      for (const cardId of cardIds) state[cardId] = untilDay;
    },
    resumeCards: (state, { payload: cardIds }) => {
      for (const cardId of cardIds) delete state[cardId];
    },
  },
});

export const { markLessonsEnrolled } = enrolledLessonsSlice.actions;
export const { postponeCards, resumeCards } = postponedCardsSlice.actions;
