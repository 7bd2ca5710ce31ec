import { listNounStems, listVerbStems } from './banglaStems';
import { listVerbForms, VERB_LEMMAS } from './banglaVerbs';
import { encodeValue, getPosition, getTier, MEANING_TIERS } from './rankedValue';
import { listRomanisations } from './romanisation';
import { findBanglaBySound } from './romanisedSearch';
import {
  findSmallestByPrefix,
  findValues,
  findValuesByPrefix,
  selectSmallest,
} from './sortedTable';

const MAX_MISSPELLING_COST = 0.7;
const COMMONEST_VERBS = VERB_LEMMAS.slice(0, 15);
const RANK_OFFSET = 500;
const LATER_MEANING_FACTOR = 5;
const VERBAL_POS = ['verb', 'phrasal verb', 'modal', 'idiom', 'phrase'];
const ADVERBIAL_POS = ['adverb', 'idiom'];
const COMMON_NOUN_FACTOR = 8;

const isWholeMeaning = (value) => getTier(value) !== MEANING_TIERS.partOfMeaning;

const markAsPartOfMeaning = (value) => encodeValue(MEANING_TIERS.partOfMeaning, getPosition(value));

// A word's first meaning counts most, but a common word's later meaning beats a rare word's first.
const getMeaningRank = (value) =>
  (getPosition(value) + RANK_OFFSET) *
  (getTier(value) === MEANING_TIERS.firstMeaning ? 1 : LATER_MEANING_FACTOR);

const selectWholeMeanings = (values) =>
  values
    .filter(isWholeMeaning)
    .sort((first, second) => getMeaningRank(first) - getMeaningRank(second));

const findWholeMeaningValues = ({ meanings }, text, limit) =>
  selectWholeMeanings(selectSmallest(findValues(meanings, text), limit));

/** Returns the values of the entries that mean `text`, then of those whose meaning contains it. */
export const findMeaningValues = ({ meanings }, text, limit) => {
  const values = selectSmallest(findValues(meanings, text), limit);
  const wholeValues = selectWholeMeanings(values);
  if (wholeValues.length === limit) return wholeValues;
  return [
    ...wholeValues,
    ...selectSmallest(findValuesByPrefix(meanings, `${text} `), limit).map(markAsPartOfMeaning),
    ...values.filter((value) => !isWholeMeaning(value)),
  ].slice(0, limit);
};

// খেলছি is "play", not "game". গাওয়া is no whole meaning, but it ends the meaning of "sing".
const findVerbValues = ({ meanings, entries }, stem, limit) => {
  const values = selectSmallest(findValues(meanings, stem), limit).filter((value) =>
    VERBAL_POS.includes(entries.pos[getPosition(value)]),
  );
  return values.some(isWholeMeaning) ? selectWholeMeanings(values) : values;
};

const getRank = (values) => Math.min(...values.map(getPosition));

const hasValues = ({ values }) => values.length > 0;

/**
 * Returns `{ stem, values }` for each word that `text` is a form of, the likeliest first. A whole
 * meaning is not read as an inflected noun: চারা is not the plural of চা.
 */
export const findReadings = (tables, text, limit) => {
  const verbReadings = listVerbStems(text)
    .filter((stem) => stem !== text)
    .map((stem) => ({ stem, values: findVerbValues(tables, stem, limit) }))
    .filter(hasValues);
  if (findValues(tables.meanings, text).some(isWholeMeaning)) return verbReadings;
  const nounReadings = listNounStems(text)
    .map((stem) => ({ stem, values: findWholeMeaningValues(tables, stem, limit) }))
    .filter(hasValues)
    .sort((first, second) => getRank(first.values) - getRank(second.values));
  const isNounFirst =
    getRank(nounReadings[0]?.values ?? []) < getRank(verbReadings[0]?.values ?? []);
  return isNounFirst ? [...nounReadings, ...verbReadings] : [...verbReadings, ...nounReadings];
};

const createMatches = (values, matchType, assumedBangla, isExact) =>
  values.map((value) => ({ position: getPosition(value), matchType, assumedBangla, isExact }));

const firstPersonFormsByLemma = new Map();

// পাই is "I get" far more often than "pie". Other persons are often nouns: পান, আয়, কর.
const isEverydayVerbForm = (word, lemma) => {
  if (!COMMONEST_VERBS.includes(lemma)) return false;
  if (!firstPersonFormsByLemma.has(lemma)) {
    const forms = listVerbForms(lemma).filter(({ person }) => person === 'first');
    firstPersonFormsByLemma.set(lemma, new Set(forms.map(({ text }) => text)));
  }
  return firstPersonFormsByLemma.get(lemma).has(word);
};

// হাতে means "manually", but far more often it is হাত with its case ending.
const matchNounOfAdverb = (tables, query, exactValues) => {
  if (!ADVERBIAL_POS.includes(tables.entries.pos[getPosition(exactValues[0])])) return [];
  const isCommonNoun = (value) =>
    getTier(value) === MEANING_TIERS.firstMeaning &&
    tables.entries.pos[getPosition(value)] === 'noun' &&
    getMeaningRank(value) * COMMON_NOUN_FACTOR < getRank(exactValues);
  return listNounStems(query).flatMap((stem) =>
    createMatches(findWholeMeaningValues(tables, stem, 1).filter(isCommonNoun), 'banglaForm', stem),
  );
};

const matchWholeMeaning = (tables, query, limit) => {
  const exactValues = findWholeMeaningValues(tables, query, limit);
  const exactMatches = createMatches(exactValues, 'bangla', null, true);
  const readingMatches = findReadings(tables, query, limit).flatMap(({ stem, values }) =>
    createMatches(values, 'banglaForm', stem),
  );
  return isEverydayVerbForm(query, readingMatches[0]?.assumedBangla)
    ? [...readingMatches.slice(0, 1), ...exactMatches, ...readingMatches]
    : [...matchNounOfAdverb(tables, query, exactValues), ...exactMatches, ...readingMatches];
};

// Letters that sound alike, such as ি and ী or শ, ষ and স, have the same romanisation.
const matchMisspelling = (tables, query, limit) =>
  findBanglaBySound(tables, listRomanisations(query)[0])
    .filter(({ cost }) => cost <= MAX_MISSPELLING_COST)
    .sort((first, second) => first.cost - second.cost)
    .flatMap(({ bangla }) =>
      [
        ...matchWholeMeaning(tables, bangla, limit),
        ...createMatches(findMeaningValues(tables, bangla, limit)),
      ].map(({ position }) => ({
        position,
        matchType: 'misspelt',
        assumedBangla: bangla,
      })),
    );

const matchEachWord = (tables, words, limit) => {
  const matches = words.map((word) => matchWholeMeaning(tables, word, limit)[0]);
  return matches.every(Boolean)
    ? matches.map(({ position }) => ({ position, matchType: 'part' }))
    : [];
};

/** Returns the matches of a normalized Bangla `query`, best first, possibly with repeats. */
export const matchBangla = (tables, query, limit) => {
  const matches = [
    ...matchWholeMeaning(tables, query, limit),
    ...createMatches(findMeaningValues(tables, query, limit), 'bangla'),
    ...createMatches(
      findSmallestByPrefix(tables.meanings, tables.meaningShortlists, query, limit),
      'bangla',
    ),
  ];
  if (matches.length > 0) return matches;
  return [
    ...matchMisspelling(tables, query, limit),
    ...matchEachWord(tables, query.split(' '), limit),
  ];
};
