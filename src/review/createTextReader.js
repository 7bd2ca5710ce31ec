import { parseUnitId } from '../course/courseChunks';
import { selectDailyWordDays } from '../dailyWord/dailyWordsSlice';
import { isWordListChunkId, listWordChunks } from '../dictionary/dictionaryChunks';
import { buildEntryText, listPackTexts, listUnitTexts } from './cardTexts';

const listChunkTexts = (chunkId, items) => {
  if (parseUnitId(chunkId)) return items.flatMap(listUnitTexts);
  if (chunkId.startsWith('phrasebook-')) return items.flatMap(listPackTexts);
  // A word can move between the dictionary's chunks, so its card names none of them.
  return items.map((entry) =>
    buildEntryText(entry, isWordListChunkId(chunkId) ? chunkId : undefined),
  );
};

const findIn = (texts, cardId) =>
  texts.find(({ source, aliasId }) => source.cardId === cardId || aliasId === cardId);

/** Reads the texts of cards for one round, from what is on the phone. It downloads nothing. */
export const createTextReader = ({ store, content, dictionary }) => {
  const textsByChunkId = new Map();
  const dailyTexts = selectDailyWordDays(store.getState()).map(({ word }) => buildEntryText(word));
  const publishedChunkIds = content.listChunks().map(({ id }) => id);
  const missingWordChunkIds = listWordChunks(content)
    .map(({ id }) => id)
    .filter((id) => !content.isCached(id));
  const hasDictionary = listWordChunks(content).length > 0 && missingWordChunkIds.length === 0;
  const hasCurrentDictionary = hasDictionary && listWordChunks(content).every(content.isCurrent);

  const readTexts = async (chunkId) => {
    if (!content.isCached(chunkId)) return [];
    if (!textsByChunkId.has(chunkId))
      textsByChunkId.set(chunkId, listChunkTexts(chunkId, await content.readChunk(chunkId)));
    return textsByChunkId.get(chunkId);
  };

  const findInDictionary = async (cardId) => {
    // A past Word of the Day is never refreshed, so it stands in only for a missing dictionary.
    if (!hasDictionary) return findIn(dailyTexts, cardId);
    const index = await dictionary.loadCurrentIndex();
    const entry = index?.findById(cardId);
    return entry ? findIn(await readTexts(entry.chunkId), cardId) : undefined;
  };

  const findInLists = async (cardId) => {
    for (const chunkId of publishedChunkIds.filter(isWordListChunkId)) {
      const text = findIn(await readTexts(chunkId), cardId);
      if (text) return text;
    }
    return undefined;
  };

  /**
   * Resolves to {text}, or else to the `missingChunkIds` whose download would supply it. Without
   * either, the content is no longer published. An edit may have moved it out of `chunkId`.
   */
  const findText = async (cardId, chunkId) => {
    const isAbsent = publishedChunkIds.includes(chunkId) && !content.isCached(chunkId);
    const text =
      findIn(await readTexts(chunkId), cardId) ??
      (await findInDictionary(cardId)) ??
      (isAbsent ? undefined : await findInLists(cardId));
    if (text) return { text: { ...text, source: { ...text.source, cardId } } };
    // A list holds only published entries, so it cannot have one that the current dictionary lacks.
    if (isAbsent && hasCurrentDictionary && isWordListChunkId(chunkId))
      return { missingChunkIds: [] };
    if (isAbsent) return { missingChunkIds: [chunkId] };
    return { missingChunkIds: chunkId ? [] : missingWordChunkIds };
  };

  /** Returns every text that was read so far. */
  const listPool = () => [...dailyTexts, ...[...textsByChunkId.values()].flat()];

  return { readTexts, findText, listPool };
};
