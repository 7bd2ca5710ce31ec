import { shuffleArray } from '../../utils/arrays';
import { selectBookmarkedIds } from '../bookmarks/bookmarksSlice';
import { buildUnitChunkId, OUTLINE_CHUNK_ID } from '../course/courseChunks';
import { selectCurrentUnitId } from '../course/courseSelectors';
import { isWordChunkId, listOutdatedChunks } from '../dictionary/dictionaryChunks';
import { buildCardExercise } from './cardExercises';
import { getLastReviewDay, isNewCard } from './cardSchedule';
import { isCardActive, selectStudyDay } from './cardsSlice';
import { createTextReader } from './createTextReader';
import { buildDailyQueue, ROUND_SIZE } from './dailyQueue';
import { listPendingUnitChunkIds } from './enrolCards';
import { dailyReviewKind, wordListKind } from './reviewKinds';
import { selectTodayEntries } from './reviewSelectors';
import { postponeCards, resumeCards } from './reviewSlices';
import {
  BOOKMARKS_LIST_NAME,
  buildListSourceId,
  getUnitLevel,
  listPartChunkIds,
  orderListNames,
} from './wordLists';

const LIST_ROUND_SIZE = 10;
const UNPUBLISHED_RETRY_DAY_COUNT = 7;

/** Finds the texts of cards for one round, and keeps what the absent ones need. */
const createCollector = (dependencies) => {
  const { store, content } = dependencies;
  const state = store.getState();
  const reader = createTextReader(dependencies);
  const day = selectStudyDay(state);
  const missingChunkIds = new Set();
  const unpublishedIds = [];
  const textsByCardId = new Map();
  const absentSourceIds = new Set();

  const findText = async (cardId) => {
    const { chunkId } = state.cards[cardId];
    const lookup = await reader.findText(cardId, chunkId);
    lookup.missingChunkIds?.forEach((id) => missingChunkIds.add(id));
    if (lookup.missingChunkIds?.length > 0) absentSourceIds.add(chunkId);
    if (lookup.missingChunkIds?.length === 0) unpublishedIds.push(cardId);
    return lookup.text;
  };

  /** Resolves to the first `count` texts of `cardIds` that are on the phone. */
  const findTexts = async (cardIds, count = cardIds.length) => {
    const texts = [];
    for (const cardId of cardIds) {
      if (texts.length === count) break;
      if (!textsByCardId.has(cardId)) textsByCardId.set(cardId, await findText(cardId));
      if (textsByCardId.get(cardId)) texts.push(textsByCardId.get(cardId));
    }
    return texts;
  };

  /** A new phone can lack thousands of texts, so one absent card stands for the rest of its chunk. */
  const isAbsent = (cardId) =>
    textsByCardId.has(cardId)
      ? !textsByCardId.get(cardId)
      : absentSourceIds.has(state.cards[cardId].chunkId);

  /** Resolves to up to `count` unlearned words of the lists. It stops at the first absent part. */
  const takeNewWords = async (listNames, count) => {
    const words = new Map();
    for (const chunkId of listNames.flatMap((name) => listPartChunkIds(content, name))) {
      if (words.size >= count) break;
      if (!content.isCached(chunkId)) {
        missingChunkIds.add(chunkId);
        break;
      }
      for (const text of await reader.readTexts(chunkId)) {
        if (!state.cards[text.source.cardId]) words.set(text.source.cardId, text);
      }
    }
    return [...words.values()].slice(0, count);
  };

  const isUnpublished = (cardId) => unpublishedIds.includes(cardId);

  const postponeUnpublished = () => {
    // Without a manifest, nothing is known to be unpublished.
    if (unpublishedIds.length > 0 && content.listChunks().length > 0)
      store.dispatch(
        postponeCards({ cardIds: unpublishedIds, untilDay: day + UNPUBLISHED_RETRY_DAY_COUNT }),
      );
  };

  const buildRound = async (plan, texts, newWords) => {
    // A round of one daily word or one phrase still needs wrong options.
    await reader.readTexts(buildUnitChunkId(selectCurrentUnitId(state)));
    const pool = reader.listPool();
    postponeUnpublished();
    const exercises = [...shuffleArray(texts), ...shuffleArray(newWords)].map((text) =>
      buildCardExercise({ text, card: state.cards[text.source.cardId], pool, day }),
    );
    return {
      plan: {
        ...plan,
        exercises,
        newWords: newWords.map(({ textEn, meaningBn }) => ({ textEn, meaningBn })),
      },
      missingChunkIds: [...missingChunkIds],
    };
  };

  return {
    state,
    day,
    reader,
    missingChunkIds,
    findTexts,
    isAbsent,
    takeNewWords,
    isUnpublished,
    postponeUnpublished,
    buildRound,
  };
};

const readLevel = async ({ store, content }) => {
  const units = content.isCached(OUTLINE_CHUNK_ID) ? await content.readChunk(OUTLINE_CHUNK_ID) : [];
  return getUnitLevel(units, selectCurrentUnitId(store.getState()));
};

/** A card whose text is absent gives its place to the next due one. */
const findPlayableQueue = async ({ state, day, findTexts, isAbsent }) => {
  let entries = selectTodayEntries(state);
  for (;;) {
    const queue = buildDailyQueue(entries, day);
    const cardIds = queue.dueIds.slice(0, ROUND_SIZE);
    if ((await findTexts(cardIds)).length === cardIds.length) return queue;
    entries = entries.filter(([cardId, card]) => card.dueDay > day || !isAbsent(cardId));
  }
};

/**
 * Resolves to the next round's `plan`, which has no exercises when nothing is left, and to the
 * `missingChunkIds` whose download would add to it.
 */
export const loadDailyRound = async (dependencies) => {
  const collector = createCollector(dependencies);
  const { dueIds, newWordCount } = await findPlayableQueue(collector);
  const texts = await collector.findTexts(dueIds.slice(0, ROUND_SIZE));
  const listNames = orderListNames(
    await readLevel(dependencies),
    collector.state.settings.reviewListName,
  );
  const newWords = await collector.takeNewWords(listNames, newWordCount);
  for (const chunkId of await listPendingUnitChunkIds(dependencies)) {
    if (!dependencies.content.isCached(chunkId)) collector.missingChunkIds.add(chunkId);
  }
  return collector.buildRound({ kind: dailyReviewKind.name, sourceId: 'review' }, texts, newWords);
};

const listCardIds = async ({ state, reader }, content, listName) => {
  if (listName === BOOKMARKS_LIST_NAME) return selectBookmarkedIds(state, 'word');
  const parts = await Promise.all(listPartChunkIds(content, listName).map(reader.readTexts));
  return parts.flat().map(({ source }) => source.cardId);
};

/**
 * Like loadDailyRound, for one list: its next unlearned words, and then its cards that are due
 * soonest. `begunCount` is how many of its words on this phone the learner has met in review.
 */
export const loadListRound = async (dependencies, listName) => {
  const collector = createCollector(dependencies);
  const { state, day } = collector;
  const newWords = await collector.takeNewWords([listName], LIST_ROUND_SIZE);
  const cardIds = (await listCardIds(collector, dependencies.content, listName)).filter((cardId) =>
    isCardActive(state.cards[cardId]),
  );
  const begunCount = cardIds.filter((cardId) => !isNewCard(state.cards[cardId])).length;
  // A second review on one day would change no schedule.
  const repeatedIds = cardIds
    .filter((cardId) => getLastReviewDay(state.cards[cardId]) !== day)
    .sort((first, second) => state.cards[first].dueDay - state.cards[second].dueDay);
  const texts = await collector.findTexts(repeatedIds, LIST_ROUND_SIZE - newWords.length);
  const plan = { kind: wordListKind.name, sourceId: buildListSourceId(listName) };
  return { ...(await collector.buildRound(plan, texts, newWords)), begunCount };
};

/** Keeps the due count right: postpones the unpublished cards of today's queue, and resumes the republished. */
export const refreshPostponedCards = async (dependencies) => {
  const { store, content } = dependencies;
  // During the dictionary's update, each lookup would index the chunks that have arrived so far.
  if (listOutdatedChunks(content, isWordChunkId).length > 0) return;
  const { state, day, findTexts, isUnpublished, postponeUnpublished } =
    createCollector(dependencies);

  const postponedIds = Object.keys(state.postponedCards).filter((cardId) =>
    isCardActive(state.cards[cardId]),
  );
  const foundIds = (await findTexts(postponedIds)).map(({ source }) => source.cardId);

  let entries = selectTodayEntries(state);
  for (;;) {
    const { dueIds } = buildDailyQueue(entries, day);
    await findTexts(dueIds);
    if (!dueIds.some(isUnpublished)) break;
    entries = entries.filter(([cardId]) => !isUnpublished(cardId));
  }
  postponeUnpublished();
  if (foundIds.length > 0) store.dispatch(resumeCards(foundIds));
};
