import { getPos, matchSpelling } from './matchSpelling';
import {
  DEGREE_ADVERBS,
  DEMONSTRATIVES,
  DETERMINERS,
  FORMS_OF_BE,
  FORMS_OF_HAVE,
  OBJECT_PRONOUNS,
  PREPOSITIONS,
  SUBJECT_PRONOUNS,
  VERB_INTRODUCERS,
} from './wordClasses';

// A score is the evidence for a part of speech, on the scale of the logarithm of a word's rank.
const RANK_OFFSET = 300;
const HEADWORD_SCORE = 1.5;
const OPEN_CLASSES = ['noun', 'verb', 'adjective'];

const SCORES_BY_PREVIOUS_CLASS = [
  [DETERMINERS, { noun: 3, adjective: 2, verb: -3, modal: -3, preposition: -3 }],
  [DEMONSTRATIVES, { noun: 1.5 }],
  [SUBJECT_PRONOUNS, { verb: 4, modal: 5, adverb: 3 }],
  [VERB_INTRODUCERS, { verb: 3 }],
  [DEGREE_ADVERBS, { adjective: 3, adverb: 2.5 }],
  [FORMS_OF_BE, { adjective: 3, adverb: 1.5, preposition: 2 }],
  [PREPOSITIONS, { noun: 2, adjective: 1, verb: -1 }],
];
const SCORES_BY_PREVIOUS_POS = {
  adjective: { noun: 2.5 },
  numeral: { noun: 2.5 },
  noun: { verb: 1, modal: 1 },
  verb: { verb: -2, adverb: 1 },
};

const findCommonestPos = (tables, key) => {
  const [match] = matchSpelling(tables, key ?? '').sort(
    (first, second) => first.position - second.position,
  );
  return match && getPos(tables, match);
};

const getPreviousScores = (tables, previousKey) =>
  SCORES_BY_PREVIOUS_CLASS.find(([words]) => words.has(previousKey))?.[1] ??
  SCORES_BY_PREVIOUS_POS[findCommonestPos(tables, previousKey)] ??
  {};

const getNextScores = (tables, nextKey) => {
  if (nextKey === undefined) return { preposition: -3, determiner: -3, conjunction: -3 };
  if (DETERMINERS.has(nextKey) || OBJECT_PRONOUNS.has(nextKey) || DEMONSTRATIVES.has(nextKey)) {
    return { verb: 2.5, preposition: 2.5, conjunction: 2 };
  }
  if (SUBJECT_PRONOUNS.has(nextKey)) return { conjunction: 3, modal: 2 };
  if (nextKey === 'of') return { noun: 2, pronoun: 2 };
  const nextPos = findCommonestPos(tables, nextKey);
  if (nextPos === 'noun') return { adjective: 2, determiner: 2 };
  return ['verb', 'modal'].includes(nextPos) ? { noun: 2, pronoun: 2, modal: 2, adverb: 1 } : {};
};

// A participle is a verb after "be" or "have", and an -ing form is one after a preposition.
const scoreParticiple = (key, previousKey) => {
  if (key.endsWith('s')) return 0;
  const isExpected =
    FORMS_OF_BE.has(previousKey) ||
    FORMS_OF_HAVE.has(previousKey) ||
    (key.endsWith('ing') && PREPOSITIONS.has(previousKey));
  return isExpected ? 3 : 0;
};

/** Sorts the matches of the word `key`, the likeliest between its two neighbours first. */
export const sortByContext = (tables, matches, { previousKey, key, nextKey }) => {
  const previousScores = getPreviousScores(tables, previousKey);
  const nextScores = getNextScores(tables, nextKey);
  const scoreMatch = (match) => {
    const pos = getPos(tables, match).replace('phrasal ', '');
    const isInflected = match.matchType === 'inflected';
    return (
      (previousScores[pos] ?? 0) +
      (nextScores[pos] ?? 0) +
      (isInflected && pos === 'verb' ? scoreParticiple(key, previousKey) : 0) +
      (!isInflected && OPEN_CLASSES.includes(pos) ? HEADWORD_SCORE : 0) -
      1.5 * Math.log((tables.estimatedRanks?.[match.position] ?? match.position) + RANK_OFFSET)
    );
  };
  return matches
    .map((match) => ({ match, score: scoreMatch(match) }))
    .sort((first, second) => second.score - first.score)
    .map(({ match }) => match);
};
