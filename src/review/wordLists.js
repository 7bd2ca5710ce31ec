export const LEVELS = ['A1', 'A2', 'B1', 'B2', 'C1', 'C2'];
export const EXAM_LIST_NAMES = ['ssc', 'hsc', 'job'];
export const BOOKMARKS_LIST_NAME = 'bookmarks';

/** The first units are pre-A1, a level that no word has, so they count as A1. */
export const getWordLevel = ({ cefr }) => (LEVELS.includes(cefr) ? cefr : LEVELS[0]);

/** The key of a list's practice scores. */
/** Returns the word level of `unitId` in the outline's `units`; past the course's end, that of its last unit. */
export const getUnitLevel = (units, unitId) => {
  const unit = units.find(({ id }) => id === unitId) ?? units.at(-1);
  return unit ? getWordLevel(unit) : LEVELS[0];
};

export const buildListSourceId = (listName) => `words/${listName}`;

const parsePartNumber = (chunkId) => Number(chunkId.split('-').at(-1));

/** Returns the ids of a list's published parts, most useful first. */
export const listPartChunkIds = (content, listName) =>
  content
    .listChunks()
    .map(({ id }) => id)
    .filter((id) => id.startsWith(`wordlist-${listName.toLowerCase()}-`))
    .sort((first, second) => parsePartNumber(first) - parsePartNumber(second));

/** The lists that daily review draws on in turn: the chosen one, the learner's level, then higher and lower ones. */
export const orderListNames = (level, chosenListName) => {
  const index = LEVELS.indexOf(level);
  return [chosenListName, ...LEVELS.slice(index), ...LEVELS.slice(0, index).reverse()].filter(
    Boolean,
  );
};
