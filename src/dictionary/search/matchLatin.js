import { findSpellingCandidates } from './englishSpelling';
import { findMeaningValues } from './matchBangla';
import { getPosition, getTier, sortValues, SPELLING_TIERS } from './rankedValue';
import { findCloseRomanisedCandidates, findRomanisedCandidates } from './romanisedSearch';
import { findValues, findValuesByPrefix, selectSmallest } from './sortedTable';

// "boi" begins "boil" and also romanises বই, so other readings follow this many direct matches.
const LEADING_MATCH_COUNT = 6;
const INSERTED_MATCH_COUNT = 4;
const MAX_BANGLA_CANDIDATE_COUNT = 8;
const MIN_ROMANISED_LENGTH = 2;

// These are added to edit costs, in which one ordinary typing error is about 0.7.
const RARITY_COST = 0.25;
const INFLECTED_FORM_COST = 0.05;
const ROMANISED_COST = 0.3;
const MEANING_TIER_COST = 0.05;
const LATER_SYNONYM_COST = 0.12;

const isInflectedForm = (value) => getTier(value) === SPELLING_TIERS.inflectedForm;

const getRarityCost = ({ entries }, value) =>
  RARITY_COST * Math.sqrt(getPosition(value) / entries.records.length);

const sortByCost = (items) => items.sort((first, second) => first.cost - second.cost);

/** Returns the entries that have `key` as headword, American spelling or inflected form. */
export const matchSpelling = ({ spellings }, key) =>
  sortValues(findValues(spellings, key)).map((value) => ({
    position: getPosition(value),
    matchType: isInflectedForm(value) ? 'inflected' : 'exact',
    isExact: true,
  }));

const matchPrefix = ({ spellings }, query, limit) =>
  selectSmallest(findValuesByPrefix(spellings, query), limit).map((value) => ({
    position: getPosition(value),
    matchType: 'prefix',
  }));

const matchMisspelling = (tables, query) =>
  findSpellingCandidates(tables, query).flatMap(({ cost, values }) =>
    values.map((value) => ({
      position: getPosition(value),
      matchType: 'misspelt',
      cost:
        cost + getRarityCost(tables, value) + (isInflectedForm(value) ? INFLECTED_FORM_COST : 0),
    })),
  );

const matchRomanised = (tables, candidates, limit) =>
  sortByCost(candidates)
    .slice(0, Math.min(limit, MAX_BANGLA_CANDIDATE_COUNT))
    .flatMap(({ bangla, cost }) =>
      findMeaningValues(tables, bangla, limit).map((value, index) => ({
        position: getPosition(value),
        matchType: 'romanised',
        assumedBangla: bangla,
        cost:
          cost +
          ROMANISED_COST +
          getRarityCost(tables, value) +
          getTier(value) * MEANING_TIER_COST +
          index * LATER_SYNONYM_COST,
      })),
    );

/** Returns the matches of a normalized Latin `query`, best first, possibly with repeats. */
export const matchLatin = (tables, query, limit) => {
  const exactMatches = matchSpelling(tables, query);
  const directMatches = exactMatches.concat(
    matchPrefix(tables, query, limit).filter(({ position }) =>
      exactMatches.every((match) => match.position !== position),
    ),
  );
  if (directMatches.length === 0) {
    return sortByCost([
      ...matchMisspelling(tables, query),
      ...matchRomanised(tables, findRomanisedCandidates(tables, query), limit),
    ]);
  }

  if (query.length < MIN_ROMANISED_LENGTH) return directMatches;

  const candidates = findCloseRomanisedCandidates(tables, query);
  const romanisedMatches = sortByCost(matchRomanised(tables, candidates, INSERTED_MATCH_COUNT));
  const leadingCount = Math.max(LEADING_MATCH_COUNT, exactMatches.length);
  return [
    ...directMatches.slice(0, leadingCount),
    ...romanisedMatches.slice(0, INSERTED_MATCH_COUNT),
    ...directMatches.slice(leadingCount),
  ];
};
