import { findCloseSpellingCandidates, findSpellingCandidates } from './englishSpelling';
import { findMeaningValues, findReadings } from './matchBangla';
import { isInflectedForm, matchUnlistedForm } from './matchSpelling';
import { getPosition, getTier } from './rankedValue';
import {
  findCloseRomanisedCandidates,
  findMistypedRomanisedCandidates,
  findRomanisedCandidates,
} from './romanisedSearch';

// A guess is a match with a `cost`, so that misspellings and romanisations rank in one list.

const MAX_BANGLA_CANDIDATE_COUNT = 8;
const MAX_ROMANISED_FORM_COST = 0.3;
// Without a guess this cheap, a romanisation may have a mistyped consonant.
const MAX_LIKELY_COST = 1.2;
// Rarity has a fixed scale, so that new rows do not change the costs of the others.
const RARE_POSITION = 27000;

// These are added to edit costs, in which one ordinary typing error is about 0.6.
const MISSPELT_RARITY_COST = 0.75;
const ROMANISED_RARITY_COST = 0.25;
const INFLECTED_FORM_COST = 0.2;
const UNLISTED_FORM_COST = 0.6;
const ROMANISED_COST = 0.35;
const ROMANISED_FORM_COST = 0.3;
const COSTS_BY_MEANING_TIER = [0, 0.05, 0.55];
const LATER_SYNONYM_COST = 0.25;

const getRarity = (position) => Math.sqrt(Math.min(position / RARE_POSITION, 1));

export const sortByCost = (items) => items.sort((first, second) => first.cost - second.cost);

const createMisspeltMatch = (position, cost) => ({
  position,
  matchType: 'misspelt',
  cost: cost + MISSPELT_RARITY_COST * getRarity(position),
});

const createMisspeltMatches = ({ cost, values }) =>
  values.map((value) =>
    createMisspeltMatch(
      getPosition(value),
      cost + (isInflectedForm(value) ? INFLECTED_FORM_COST : 0),
    ),
  );

const matchMisspelling = (tables, query) => [
  ...findSpellingCandidates(tables, query).flatMap(createMisspeltMatches),
  ...matchUnlistedForm(tables, query).map(({ position }) =>
    createMisspeltMatch(position, UNLISTED_FORM_COST),
  ),
];

const createRomanisedMatches = (values, bangla, baseCost) =>
  values.map((value, index) => ({
    position: getPosition(value),
    matchType: 'romanised',
    assumedBangla: bangla,
    cost:
      baseCost +
      ROMANISED_RARITY_COST * getRarity(getPosition(value)) +
      COSTS_BY_MEANING_TIER[getTier(value)] +
      index * LATER_SYNONYM_COST,
  }));

const matchRomanisedMeaning = (tables, { bangla, cost }, limit) =>
  createRomanisedMatches(findMeaningValues(tables, bangla, limit), bangla, cost + ROMANISED_COST);

// Forms outnumber words, so only a close spelling is read as one, and only as its best entry.
const matchRomanisedForm = (tables, { bangla, cost }, limit) => {
  if (cost > MAX_ROMANISED_FORM_COST) return [];
  const values = findReadings(tables, bangla, limit).map((reading) => reading.values[0]);
  return createRomanisedMatches(values, bangla, cost + ROMANISED_COST + ROMANISED_FORM_COST);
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

/** Returns every guess at a `query` that begins no spelling, the cheapest first. */
export const matchGuesses = (tables, query, limit) => {
  const guesses = sortByCost([
    ...matchMisspelling(tables, query),
    ...matchRomanised(tables, findRomanisedCandidates(tables, query), limit),
  ]);
  if (guesses[0]?.cost <= MAX_LIKELY_COST) return guesses;
  const mistypedCandidates = findMistypedRomanisedCandidates(tables, query);
  return sortByCost([...guesses, ...matchRomanised(tables, mistypedCandidates, limit)]);
};

/** Returns the `count` cheapest entries that are one typing error from `query` without beginning with it. */
export const matchCloseMisspelling = (tables, query, count) =>
  sortByCost(findCloseSpellingCandidates(tables, query).flatMap(createMisspeltMatches)).slice(
    0,
    count,
  );

/**
 * Returns the `count` cheapest close romanisations. This runs with every exact or prefix search, so
 * it skips the words that cannot cost less than those found. Reading a word as a form is slow, and
 * is done only where that guess `canLead` the list.
 */
export const matchCloseRomanised = (tables, query, { count, canLead }) => {
  const candidates = sortByCost(findCloseRomanisedCandidates(tables, query));
  const matches = [];
  for (const candidate of candidates.slice(0, count)) {
    if (matches[count - 1]?.cost <= candidate.cost + ROMANISED_COST) break;
    if (canLead) matches.push(...matchRomanisedForm(tables, candidate, count));
    matches.push(...matchRomanisedMeaning(tables, candidate, count));
    sortByCost(matches);
  }
  return matches.slice(0, count);
};
