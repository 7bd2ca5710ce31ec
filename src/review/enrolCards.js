import { createSelector } from '@reduxjs/toolkit';

import { selectIsBookmarked } from '../bookmarks/bookmarksSlice';
import { buildUnitChunkId, OUTLINE_CHUNK_ID } from '../course/courseChunks';
import { isUnitTestId } from '../course/courseRules';
import { isAdultEntry } from '../dictionary/search/adultWords';
import { selectMissedWordIds } from '../practice/missedWordsSlice';
import { selectResults } from '../progress/progressSelectors';
import { isNewCard } from './cardSchedule';
import { buildCourseSource, buildUnlinkedCardId, parseHeadword } from './cardSources';
import { addCards, selectStudyDay, setInReview } from './cardsSlice';
import { markLessonsEnrolled } from './reviewSlices';

const SPREAD_CARDS_PER_DAY = 5;

/** Gives each group of sources one day, from `firstDay` on, with about SPREAD_CARDS_PER_DAY a day. */
const spreadGroups = (groups, firstDay) => {
  let earlierCount = 0;
  return groups.flatMap((sources) => {
    const dueDay = firstDay + Math.floor(earlierCount / SPREAD_CARDS_PER_DAY);
    earlierCount += sources.length;
    return sources.map((source) => ({ ...source, dueDay }));
  });
};

const listPendingLessonIds = (state) =>
  Object.keys(selectResults(state)).filter((id) => !state.enrolledLessons[id] && !isUnitTestId(id));

/** Resolves to the chunk ids of the units with a finished lesson whose words are not yet cards. */
export const listPendingUnitChunkIds = async ({ store, content }) => {
  const lessonIds = new Set(listPendingLessonIds(store.getState()));
  if (lessonIds.size === 0 || !content.isCached(OUTLINE_CHUNK_ID)) return [];
  return (await content.readChunk(OUTLINE_CHUNK_ID))
    .filter(({ lessons }) => lessons.some(({ id }) => lessonIds.has(id)))
    .map(({ id }) => buildUnitChunkId(id));
};

const enrolLessons = async (dependencies) => {
  const { store, content, persistence } = dependencies;
  const units = [];
  for (const chunkId of await listPendingUnitChunkIds(dependencies)) {
    if (content.isCached(chunkId)) units.push(...(await content.readChunk(chunkId)));
  }

  // The learner may have changed while the units were read.
  const state = store.getState();
  const pendingIds = new Set(listPendingLessonIds(state));
  const lessons = units
    .flatMap((unit) => unit.lessons.map((lesson) => ({ unit, ...lesson })))
    .filter(({ id }) => pendingIds.has(id))
    .reverse();
  if (lessons.length === 0) return;
  const groups = lessons.map(({ unit, newWords }) =>
    newWords
      .filter((word) => !state.cards[buildUnlinkedCardId(word)])
      .map((word) => buildCourseSource(unit, word)),
  );
  await persistence.runTransaction(() => {
    store.dispatch(addCards(spreadGroups(groups, selectStudyDay(state) + 1)));
    store.dispatch(markLessonsEnrolled(lessons.map(({ id }) => id)));
  });
};

const isAdultWordId = (wordId) => isAdultEntry({ headword: parseHeadword(wordId) });

/** Removing a bookmark removes its card too, unless the card has been reviewed or has another source. */
export const followBookmark = (target) => (dispatch, getState) => {
  const { targetType, targetId: cardId } = target;
  if (targetType !== 'word' || isAdultWordId(cardId)) return;
  const isBookmarked = selectIsBookmarked(getState(), target);
  const card = getState().cards[cardId];
  if (isBookmarked || (card && isNewCard(card) && !card.chunkId))
    dispatch(setInReview({ cardId }, isBookmarked));
};

// selectBookmarkedIds sorts by date, which would slow the launch.
const selectSavedWordIds = createSelector(
  [(state) => state.bookmarks, selectMissedWordIds],
  (bookmarks, missedWordIds) =>
    Object.values(bookmarks)
      .filter(({ targetType, isDeleted }) => targetType === 'word' && !isDeleted)
      .map(({ targetId }) => targetId)
      .concat(missedWordIds),
);

const enrolWords = ({ store }) => {
  const state = store.getState();
  const groups = selectSavedWordIds(state)
    .filter((wordId) => !state.cards[wordId] && !isAdultWordId(wordId))
    .reverse()
    .map((cardId) => [{ cardId }]);
  if (groups.length > 0) store.dispatch(addCards(spreadGroups(groups, selectStudyDay(state))));
};

/**
 * Makes a card of each finished lesson's new words, each bookmark and each word that release 1.0.0's
 * word practice recorded as missed. The latest come first, and the rest over the following days.
 */
export const enrolCards = async (dependencies) => {
  enrolWords(dependencies);
  await enrolLessons(dependencies);
};
