import { buildUnitChunkId } from '../course/courseChunks';
import { getWordLevel } from './wordLists';

// A source is {cardId, chunkId, level}. A card holds no text: it is read from `chunkId` when it is
// due, or from the dictionary where there is none. A word's card has its dictionary id.

/** Returns the part of a card's or an entry's id that precedes its part of speech. */
export const parseHeadword = (id) => id.slice(0, id.lastIndexOf(':'));

export const buildEntrySource = ({ id, cefr }, chunkId) => ({ cardId: id, chunkId, level: cefr });

export const buildPhraseCardId = (phrase) => `${phrase.id}:line`;

export const buildPhraseSource = (packId, phrase) => ({
  cardId: buildPhraseCardId(phrase),
  chunkId: `phrasebook-${packId}`,
});

/** A course word may list its forms, as in "hide (hid, hidden)". */
export const removeNotes = (textEn) => textEn.replace(/ \(.*\)$/, '');

export const buildUnlinkedCardId = ({ textEn }) => `${textEn}:course`;

/** A form that the course teaches apart from its headword, such as "went", has a card of its own. */
export const buildCourseCardId = (word) =>
  word.wordId && parseHeadword(word.wordId).toLowerCase() === removeNotes(word.textEn).toLowerCase()
    ? word.wordId
    : buildUnlinkedCardId(word);

export const buildCourseSource = (unit, word) => ({
  cardId: buildCourseCardId(word),
  chunkId: buildUnitChunkId(unit.id),
  level: getWordLevel(unit),
});
