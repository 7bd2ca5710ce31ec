import { findSpellingCandidates } from './englishSpelling';
import { findMeaningValues, findReadings } from './matchBangla';
import { matchEachWord } from './matchInContext';
import { matchPhrase, matchPhrasesAround } from './matchPhrase';
import { isInflectedForm, matchSpelling, matchUnlistedForm } from './matchSpelling';
import { sortByContext } from './partOfSpeech';
import { getPosition, getTier } from './rankedValue';
import { findCloseRomanisedCandidates, findRomanisedCandidates } from './romanisedSearch';
import { findSmallestByPrefix } from './sortedTable';

// "boi" begins "boil" and also romanises বই, so other readings follow this many direct matches.
const LEADING_MATCH_COUNT = 6;
const INSERTED_MATCH_COUNT = 4;
const MAX_BANGLA_CANDIDATE_COUNT = 8;
const MIN_ROMANISED_LENGTH = 2;
const MIN_LEADING_ROMANISED_LENGTH = 3;
const MIN_DOUBLED_LETTER_LENGTH = 5;
// A guess precedes the words that the query only begins if it is this many positions more common.
const GUESS_RANK_PENALTY = 2000;
const MAX_LEADING_ROMANISED_COST = 0.6;
const MAX_ROMANISED_FORM_COST = 0.2;
const INTRODUCING_WORDS = ['to', 'a', 'an', 'the'];

// These are added to edit costs, in which one ordinary typing error is about 0.7.
const RARITY_COST = 0.25;
const INFLECTED_FORM_COST = 0.05;
const UNLISTED_FORM_COST = 0.6;
const ROMANISED_COST = 0.3;
const ROMANISED_FORM_COST = 0.2;
const COSTS_BY_MEANING_TIER = [0, 0.05, 0.3];
const LATER_SYNONYM_COST = 0.12;

const getRarityCost = ({ entries }, position) =>
  RARITY_COST * Math.sqrt(position / entries.id.length);

const sortByCost = (items) => items.sort((first, second) => first.cost - second.cost);

const matchPrefix = ({ spellings, spellingShortlists }, query, limit) =>
  findSmallestByPrefix(spellings, spellingShortlists, query, limit).map((value) => ({
    position: getPosition(value),
    matchType: 'prefix',
  }));

const matchMisspelling = (tables, query) => [
  ...findSpellingCandidates(tables, query).flatMap(({ cost, values }) =>
    values.map((value) => ({
      position: getPosition(value),
      matchType: 'misspelt',
      cost:
        cost +
        getRarityCost(tables, getPosition(value)) +
        (isInflectedForm(value) ? INFLECTED_FORM_COST : 0),
    })),
  ),
  ...matchUnlistedForm(tables, query).map((match) => ({
    ...match,
    cost: UNLISTED_FORM_COST + getRarityCost(tables, match.position),
  })),
];

const createRomanisedMatches = (tables, values, bangla, baseCost) =>
  values.map((value, index) => ({
    position: getPosition(value),
    matchType: 'romanised',
    assumedBangla: bangla,
    cost:
      baseCost +
      getRarityCost(tables, getPosition(value)) +
      COSTS_BY_MEANING_TIER[getTier(value)] +
      index * LATER_SYNONYM_COST,
  }));

const matchRomanisedMeaning = (tables, { bangla, cost }, limit) =>
  createRomanisedMatches(
    tables,
    findMeaningValues(tables, bangla, limit),
    bangla,
    cost + ROMANISED_COST,
  );

// Forms outnumber words, so only a close spelling is read as one, and only as its best entry.
const matchRomanisedForm = (tables, { bangla, cost }, limit) => {
  if (cost > MAX_ROMANISED_FORM_COST) return [];
  const values = findReadings(tables, bangla, limit).map((reading) => reading.values[0]);
  return createRomanisedMatches(
    tables,
    values,
    bangla,
    cost + ROMANISED_COST + ROMANISED_FORM_COST,
  );
};

const matchRomanised = (tables, candidates, limit) => {
  const matchLists = [];
  for (const candidate of sortByCost(candidates)) {
    if (matchLists.length === Math.min(limit, MAX_BANGLA_CANDIDATE_COUNT)) break;
    const matches = [
      ...matchRomanisedForm(tables, candidate, limit),
      ...matchRomanisedMeaning(tables, candidate, limit),
    ];
    if (matches.length > 0) matchLists.push(matches);
  }
  return matchLists.flat();
};

// This runs with every exact or prefix search, so it skips the words that cannot cost less than those
// found. Reading a word as a form is slow, and is done only where that guess `canLead` the list.
const matchCloseRomanised = (tables, query, canLead) => {
  const candidates = sortByCost(findCloseRomanisedCandidates(tables, query));
  const matches = [];
  for (const candidate of candidates.slice(0, INSERTED_MATCH_COUNT)) {
    if (matches[INSERTED_MATCH_COUNT - 1]?.cost <= candidate.cost + ROMANISED_COST) break;
    if (canLead) matches.push(...matchRomanisedForm(tables, candidate, INSERTED_MATCH_COUNT));
    matches.push(...matchRomanisedMeaning(tables, candidate, INSERTED_MATCH_COUNT));
    sortByCost(matches);
  }
  return matches.slice(0, INSERTED_MATCH_COUNT);
};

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
  const guesses = sortByCost([
    ...matchMisspelling(tables, query),
    ...matchRomanised(tables, findRomanisedCandidates(tables, query), limit),
  ]);
  if (!query.includes(' ')) return guesses;
  const isClose = ({ cost }) => cost <= MAX_LEADING_ROMANISED_COST;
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

// `matches` begins with words that `query` only begins, so "pani" may as well be পানি as "panic".
const promoteGuesses = (tables, query, matches, romanisedMatch) => {
  const prefixRank = matches[0].position;
  const promoted = matchDoubledLetter(tables, query, prefixRank).concat(matches);
  if (
    query.length >= MIN_LEADING_ROMANISED_LENGTH &&
    romanisedMatch?.cost <= MAX_LEADING_ROMANISED_COST
  ) {
    promoted.splice(
      romanisedMatch.position + GUESS_RANK_PENALTY < prefixRank ? 0 : 2,
      0,
      romanisedMatch,
    );
  }
  return promoted;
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

  const canLead = exactMatches.length === 0 && query.length >= MIN_LEADING_ROMANISED_LENGTH;
  const romanisedMatches = matchCloseRomanised(tables, query, canLead);
  const leadingCount = Math.max(LEADING_MATCH_COUNT, exactMatches.length);
  const matches = directMatches
    .slice(0, leadingCount)
    .concat(romanisedMatches, directMatches.slice(leadingCount));
  return exactMatches.length > 0
    ? matches
    : promoteGuesses(tables, query, matches, romanisedMatches[0]);
};
