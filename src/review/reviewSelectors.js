import { createSelector } from '@reduxjs/toolkit';

import { sumValues } from '../../utils/arrays';
import { getLastReviewDay, ignoreFutureReviews, isCardKnown, isNewCard } from './cardSchedule';
import { isCardActive, selectStudyDay } from './cardsSlice';
import { buildDailyQueue } from './dailyQueue';
import { LEVELS } from './wordLists';

const selectCards = (state) => state.cards;

/** Returns [cardId, card] for each card that is due today or was reviewed today. */
export const selectTodayEntries = createSelector(
  [selectCards, (state) => state.postponedCards, selectStudyDay],
  (cards, postponedCards, day) => {
    const entries = [];
    for (const cardId of Object.keys(cards)) {
      const card = ignoreFutureReviews(cards[cardId], day);
      const isForToday =
        card.dueDay > day
          ? getLastReviewDay(card) === day
          : isCardActive(card) && (postponedCards[cardId] ?? day) <= day;
      if (isForToday) entries.push([cardId, card]);
    }
    return entries;
  },
);

export const selectDailyQueue = createSelector(
  [selectTodayEntries, selectStudyDay],
  buildDailyQueue,
);

/** The cards that are left for today: never more than a day's limit, however many are overdue. */
export const selectDueCardCount = (state) => selectDailyQueue(state).dueIds.length;

export const selectReviewedCardCount = (state) => selectDailyQueue(state).reviewedCount;

/** Returns the days until a card is next due, at least 1; null without any card. */
export const selectDaysUntilReview = createSelector([selectCards, selectStudyDay], (cards, day) =>
  Object.values(cards)
    .filter(isCardActive)
    .reduce((min, { dueDay }) => Math.min(min ?? Infinity, Math.max(1, dueDay - day)), null),
);

/** Returns {level, knownCount, learningCount} for each level. A phrase has no level, and is left out. */
export const selectWordCounts = createSelector([selectCards, selectStudyDay], (cards, day) => {
  const begunCards = Object.values(cards).filter((card) => isCardActive(card) && !isNewCard(card));
  return LEVELS.map((level) => {
    const levelCards = begunCards.filter((card) => card.level === level);
    const knownCount = levelCards.filter((card) => isCardKnown(card, day)).length;
    return { level, knownCount, learningCount: levelCards.length - knownCount };
  });
});

export const selectReviewCount = createSelector([selectCards], (cards) =>
  sumValues(Object.values(cards).map(({ reviews }) => reviews.length)),
);
