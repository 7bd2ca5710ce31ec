import { matchCloseMisspelling, matchCloseRomanised, matchGuesses, sortByCost } from './matchGuess';
import { matchEachWord } from './matchInContext';
import { matchPhrase, matchPhrasesAround } from './matchPhrase';
import { matchSpelling } from './matchSpelling';
import { sortByContext } from './partOfSpeech';
import { getPosition } from './rankedValue';
import { findSmallestByPrefix } from './sortedTable';

// "boi" begins "boil" and also romanises বই, so other readings follow this many direct matches.
const LEADING_MATCH_COUNT = 6;
const INSERTED_MATCH_COUNT = 4;
const PROMOTED_GUESS_INDEX = 2;
const MIN_ROMANISED_LENGTH = 2;
const MIN_LEADING_GUESS_LENGTH = 3;
const MIN_DOUBLED_LETTER_LENGTH = 5;
// A guess precedes the words that the query only begins if it is this many positions more common.
const GUESS_RANK_PENALTY = 2000;
const MAX_LEADING_GUESS_COST = 0.8;
const INTRODUCING_WORDS = ['to', 'a', 'an', 'the'];

const matchPrefix = ({ spellings, spellingShortlists }, query, limit) =>
  findSmallestByPrefix(spellings, spellingShortlists, query, limit).map((value) => ({
    position: getPosition(value),
    matchType: 'prefix',
  }));

// "gave it up", "took her time", "to eat", "a book", "some times".
const matchSeveralWords = (tables, keys) => {
  const key = keys.slice(1).join(' ');
  const introducedMatches = INTRODUCING_WORDS.includes(keys[0])
    ? [...matchSpelling(tables, key), ...matchPhrase(tables, keys, 1, keys.length)]
    : [];
  return [
    ...matchPhrase(tables, keys, 0, keys.length).map((match) => ({
      ...match,
      matchType: 'inflected',
    })),
    ...sortByContext(tables, introducedMatches, { previousKey: keys[0], key }),
  ];
};

const matchParts = (tables, keys) => {
  const wordMatches = matchEachWord(tables, keys);
  if (wordMatches.length === 0) return [];
  const closedMatches = matchSpelling(tables, keys.join('')).map(({ position }) => ({
    position,
    matchType: 'misspelt',
  }));
  const phraseMatches = keys.flatMap((_, index) => matchPhrasesAround(tables, keys, index));
  return [
    ...closedMatches,
    ...[...phraseMatches, ...wordMatches].map((match) => ({ ...match, matchType: 'part' })),
  ];
};

const matchWithoutDirectMatch = (tables, query, limit) => {
  const guesses = matchGuesses(tables, query, limit);
  if (!query.includes(' ')) return guesses;
  const isClose = ({ cost }) => cost <= MAX_LEADING_GUESS_COST;
  const partMatches = matchParts(tables, query.split(' '));
  return partMatches.length > 0 ? [...guesses.filter(isClose), ...partMatches] : guesses;
};

// "usefull" begins "usefully", but a learner who stops there has doubled the last letter.
const matchDoubledLetter = (tables, query, prefixRank) => {
  if (query.length < MIN_DOUBLED_LETTER_LENGTH || !/(.)\1$/.test(query)) return [];
  return matchSpelling(tables, query.slice(0, -1))
    .filter(({ position }) => query.endsWith('full') || position < prefixRank)
    .map(({ position }) => ({ position, matchType: 'misspelt' }));
};

const canPromote = (query, romanisedMatch) =>
  query.length >= MIN_LEADING_GUESS_LENGTH && romanisedMatch?.cost <= MAX_LEADING_GUESS_COST;

const insertMatch = (matches, index, match) => [
  ...matches.slice(0, index),
  match,
  ...matches.slice(index),
];

// `matches` begins with words that `query` only begins, so "pani" may as well be পানি as "panic".
const promoteGuesses = (tables, query, matches, romanisedMatch) => {
  const prefixRank = matches[0].position;
  const promoted = matchDoubledLetter(tables, query, prefixRank).concat(matches);
  if (!canPromote(query, romanisedMatch)) return promoted;
  const isMoreCommon = romanisedMatch.position + GUESS_RANK_PENALTY < prefixRank;
  return insertMatch(promoted, isMoreCommon ? 0 : PROMOTED_GUESS_INDEX, romanisedMatch);
};

/** Returns the matches of a normalized Latin `query`, best first, possibly with repeats. */
export const matchLatin = (tables, query, limit) => {
  let exactMatches = matchSpelling(tables, query);
  if (exactMatches.length === 0 && query.includes(' '))
    exactMatches = matchSeveralWords(tables, query.split(' '));
  const prefixMatches = matchPrefix(tables, query, limit).filter(({ position }) =>
    exactMatches.every((match) => match.position !== position),
  );
  const directMatches = exactMatches.concat(prefixMatches);
  if (directMatches.length === 0) return matchWithoutDirectMatch(tables, query, limit);
  if (query.length < MIN_ROMANISED_LENGTH) return directMatches;

  const canLead = exactMatches.length === 0 && query.length >= MIN_LEADING_GUESS_LENGTH;
  const romanisedMatches = matchCloseRomanised(tables, query, {
    count: INSERTED_MATCH_COUNT,
    canLead,
  });
  // "interst" begins "interstate", but a list this short has room for "interest" too.
  const misspeltMatches =
    canLead && prefixMatches.length <= LEADING_MATCH_COUNT
      ? matchCloseMisspelling(tables, query, INSERTED_MATCH_COUNT)
      : [];
  const leadingCount = Math.max(LEADING_MATCH_COUNT, exactMatches.length);
  const matches = directMatches
    .slice(0, leadingCount)
    .concat(
      sortByCost(romanisedMatches.concat(misspeltMatches)),
      directMatches.slice(leadingCount),
    );
  const [romanisedMatch] = romanisedMatches;
  if (exactMatches.length === 0) return promoteGuesses(tables, query, matches, romanisedMatch);
  // "rat" is an English word first, but রাত is likelier than most of the words that it begins.
  return canPromote(query, romanisedMatch)
    ? insertMatch(matches, Math.max(PROMOTED_GUESS_INDEX, exactMatches.length), romanisedMatch)
    : matches;
};
