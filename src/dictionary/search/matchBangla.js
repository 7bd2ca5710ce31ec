import { listBanglaStems } from './banglaStems';
import { getPosition, getTier, MEANING_TIERS } from './rankedValue';
import { listRomanisations } from './romanisation';
import { findBanglaBySound } from './romanisedSearch';
import { findValues, findValuesByPrefix, selectSmallest } from './sortedTable';

const MAX_MISSPELLING_COST = 0.7;

const isWholeMeaning = (value) => getTier(value) !== MEANING_TIERS.partOfMeaning;

/** Returns the values of the entries that mean `text`, then of those whose meaning contains it. */
export const findMeaningValues = ({ meanings }, text, limit) => {
  const values = selectSmallest(findValues(meanings, text), limit);
  return [
    ...values.filter(isWholeMeaning),
    ...selectSmallest(findValuesByPrefix(meanings, `${text} `), limit),
    ...values.filter((value) => !isWholeMeaning(value)),
  ].slice(0, limit);
};

const createMatches = (values, matchType, details) =>
  values.map((value) => ({ position: getPosition(value), matchType, ...details }));

const matchStems = ({ meanings }, query, limit) =>
  listBanglaStems(query).flatMap((stem) =>
    createMatches(
      selectSmallest(findValues(meanings, stem), limit).filter(isWholeMeaning),
      'bangla',
      { assumedBangla: stem },
    ),
  );

// Letters that sound alike, such as ি and ী or শ, ষ and স, have the same romanisation.
const matchMisspelling = (tables, query, limit) =>
  findBanglaBySound(tables, listRomanisations(query)[0])
    .filter(({ cost }) => cost <= MAX_MISSPELLING_COST)
    .sort((first, second) => first.cost - second.cost)
    .flatMap(({ bangla }) =>
      createMatches(findMeaningValues(tables, bangla, limit), 'misspelt', {
        assumedBangla: bangla,
      }),
    );

/** Returns the matches of a normalized Bangla `query`, best first, possibly with repeats. */
export const matchBangla = (tables, query, limit) => {
  const exactValues = selectSmallest(findValues(tables.meanings, query), limit).filter(
    isWholeMeaning,
  );
  const matches = [
    ...createMatches(exactValues, 'bangla', { isExact: true }),
    ...(exactValues.length === 0 ? matchStems(tables, query, limit) : []),
    ...createMatches(findMeaningValues(tables, query, limit), 'bangla'),
    ...createMatches(selectSmallest(findValuesByPrefix(tables.meanings, query), limit), 'bangla'),
  ];
  return matches.length > 0 ? matches : matchMisspelling(tables, query, limit);
};
