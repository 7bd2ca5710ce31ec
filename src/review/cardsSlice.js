import { selectStudyDate } from '../progress/progressSelectors';
import { defineSyncedSlice } from '../sync/defineSyncedSlice';
import { isSameValue, pickGreater } from '../sync/syncedRecord';
import { calculateDueDay, encodeReview, getDayNumber } from './cardSchedule';

/** `toggleCount` rises with each removal and each return, so the longer history wins a merge. */
export const isCardActive = (card) => Boolean(card) && (card.toggleCount ?? 0) % 2 === 0;

const pickSource = ({ chunkId, level }) => ({
  ...(chunkId && { chunkId }),
  ...(level && { level }),
});

/** Keeps every review of both copies, and schedules the card from all of them. */
export const mergeCards = (first, second) => {
  const reviews = [...new Set([...first.reviews, ...second.reviews])].sort((a, b) => a - b);
  const toggleCount = Math.max(first.toggleCount ?? 0, second.toggleCount ?? 0);
  return {
    ...pickGreater(pickSource(first), pickSource(second), ({ chunkId, level }) => [
      Number(Boolean(chunkId)),
      Number(Boolean(level)),
    ]),
    reviews,
    dueDay: reviews.length > 0 ? calculateDueDay(reviews) : Math.min(first.dueDay, second.dueDay),
    ...(toggleCount > 0 && { toggleCount }),
  };
};

const applyChange = (cards, cardId, change) => {
  const { isDirty, ...card } = cards[cardId] ?? change;
  const changedCard = mergeCards(card, change);
  if (!cards[cardId] || !isSameValue(changedCard, card))
    cards[cardId] = { ...changedCard, isDirty: true };
};

/** Cards by id: {chunkId, level, reviews, dueDay, toggleCount}. docs/review.md describes each field. */
export const cardsSlice = defineSyncedSlice({
  name: 'cards',
  recordsPerSegment: 50,
  merge: mergeCards,
  // A guest can only have removed its own card, never the account's.
  prepareGuest: (cards) =>
    Object.fromEntries(Object.entries(cards).filter(([, card]) => isCardActive(card))),
  reducers: {
    /** Takes sources, each with a `dueDay`. A card that the learner removed stays removed. */
    addCards: (cards, { payload: sources }) => {
      for (const source of sources) applyChange(cards, source.cardId, { ...source, reviews: [] });
    },
    setCardActive: (cards, { payload: { source, isActive, dueDay } }) => {
      const card = cards[source.cardId];
      if (isCardActive(card) === isActive) return;
      const toggleCount = card ? (card.toggleCount ?? 0) + 1 : 0;
      applyChange(cards, source.cardId, { ...source, reviews: [], dueDay, toggleCount });
    },
    addReview: (cards, { payload: { source, day, grade } }) =>
      applyChange(cards, source.cardId, { ...source, reviews: [encodeReview(day, grade)] }),
  },
});

export const { addCards, setCardActive, addReview } = cardsSlice.actions;

export const selectStudyDay = (state) => getDayNumber(selectStudyDate(state));

export const selectIsInReview = (state, cardId) => isCardActive(state.cards[cardId]);

/** Adds `source` to today's review, or removes it. A card that returns has its history. */
export const setInReview = (source, isActive) => (dispatch, getState) =>
  dispatch(setCardActive({ source, isActive, dueDay: selectStudyDay(getState()) }));
