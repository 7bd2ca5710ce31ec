import { getPos, matchSpelling } from './matchSpelling';
import {
  CONJUNCTIONS,
  DEMONSTRATIVES,
  DETERMINERS,
  FORMS_OF_BE,
  OBJECT_PRONOUNS,
  PARTICLES,
  POSSESSIVES,
  PREPOSITIONS,
  REFLEXIVES,
} from './wordClasses';

const MAX_PHRASE_LENGTH = 7;
const MAX_OBJECT_LENGTH = 3;

// Headwords have placeholders where a sentence has a pronoun: "take one's time".
const listPlaceholders = (key) => [
  ...(POSSESSIVES.has(key) ? ['ones', 'someones'] : []),
  ...(OBJECT_PRONOUNS.has(key) ? ['someone', 'something'] : []),
  ...(REFLEXIVES.has(key) ? ['oneself'] : []),
];

const listPhraseKeys = (keys) => [
  keys.join(' '),
  ...keys.flatMap((key, index) =>
    listPlaceholders(key).map((placeholder) =>
      [...keys.slice(0, index), placeholder, ...keys.slice(index + 1)].join(' '),
    ),
  ),
];

const isObject = (keys) =>
  keys.length <= MAX_OBJECT_LENGTH &&
  (keys.length === 1 || DETERMINERS.has(keys[0]) || DEMONSTRATIVES.has(keys[0])) &&
  !keys.some((key) =>
    [PARTICLES, PREPOSITIONS, CONJUNCTIONS, FORMS_OF_BE].some((words) => words.has(key)),
  );

// In "put the book on the table", "on" has its own object, so it is not the particle of "put on".
// "out of" is one preposition.
const isParticle = (key, nextKey) =>
  PARTICLES.has(key) &&
  !(key === 'out' && nextKey === 'of') &&
  (nextKey === undefined ||
    PREPOSITIONS.has(nextKey) ||
    CONJUNCTIONS.has(nextKey) ||
    (!PREPOSITIONS.has(key) && !DETERMINERS.has(nextKey)));

/**
 * Matches the words of `keys` from `start` up to `end` as one phrase. A phrasal verb may have its
 * object inside ("gave it up"), unless the word at `focusIndex` is that object.
 */
export const matchPhrase = (tables, keys, start, end, focusIndex = start) => {
  const phrase = keys.slice(start, end);
  const isPhrasalVerb = (match) => getPos(tables, match) === 'phrasal verb';
  const isSeparated =
    phrase.length > 2 &&
    [start, end - 1].includes(focusIndex) &&
    isObject(phrase.slice(1, -1)) &&
    isParticle(keys[end - 1], keys[end]);
  const matches = [
    ...listPhraseKeys(phrase).flatMap((key) => matchSpelling(tables, key)),
    ...(isSeparated
      ? matchSpelling(tables, `${keys[start]} ${keys[end - 1]}`).filter(isPhrasalVerb)
      : []),
  ];
  const isAfterDeterminer = DETERMINERS.has(keys[start - 1]);
  return matches.filter((match) => !(isAfterDeterminer && isPhrasalVerb(match)));
};

/** Returns the phrases in the clause `keys` that contain the word at `focusIndex`, longest first. */
export const matchPhrasesAround = (tables, keys, focusIndex) => {
  const matches = [];
  for (let length = Math.min(keys.length, MAX_PHRASE_LENGTH); length > 1; length -= 1) {
    const lastStart = Math.min(focusIndex, keys.length - length);
    for (let start = Math.max(0, focusIndex - length + 1); start <= lastStart; start += 1) {
      matches.push(...matchPhrase(tables, keys, start, start + length, focusIndex));
    }
  }
  return matches.map(({ position }) => ({ position, matchType: 'phrase' }));
};
