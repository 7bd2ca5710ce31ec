import { isContraction } from './contractions';
import { matchPhrasesAround } from './matchPhrase';
import { matchSpelling, matchUnlistedForm, matchWrittenWord } from './matchSpelling';
import { normalizeEnglish } from './normalizeText';
import { sortByContext } from './partOfSpeech';

// A phrase does not cross punctuation or a change of script.
const CLAUSE_BREAK_PATTERN = /[^A-Za-zÀ-ÖØ-öø-ÿ0-9' \u00A0-]/;
const ABBREVIATION_PATTERN = /\.|[A-Z].*[A-Z]/;

const splitKeys = (text) => normalizeEnglish(text).split(' ').filter(Boolean);

/** Returns the likeliest entry of each of `keys`, or nothing if one of them is unknown. */
export const matchEachWord = (tables, keys) => {
  const matches = keys.map((key, index) => {
    const context = { previousKey: keys[index - 1], key, nextKey: keys[index + 1] };
    return sortByContext(tables, matchSpelling(tables, key), context)[0];
  });
  return matches.every(Boolean)
    ? matches.map(({ position }) => ({ position, matchType: 'part' }))
    : [];
};

const matchCompound = (tables, text) => {
  const keys = splitKeys(text.replace(/'s$/i, ''));
  const closedMatches = matchSpelling(tables, keys.join(''));
  if (closedMatches.length > 0) return closedMatches;
  // The parts of a compound are no sentence, so each is matched without the others.
  return keys.flatMap((key) => matchEachWord(tables, [key]));
};

/** Returns the matches of the word `text` between `before` and `after`: phrases, then the word. */
export const matchInContext = (tables, { text, before, after }) => {
  const previousKeys = splitKeys(before.split(CLAUSE_BREAK_PATTERN).pop());
  const nextKeys = splitKeys(after.split(CLAUSE_BREAK_PATTERN)[0]);
  const key = normalizeEnglish(text);
  const phraseMatches = matchPhrasesAround(
    tables,
    [...previousKeys, key, ...nextKeys],
    previousKeys.length,
  );
  const matches = matchWrittenWord(tables, text);
  // Without their dots, "a.m." and "U.S." are the words "am" and "us".
  if (text.includes('.'))
    return matches.filter(({ position }) =>
      ABBREVIATION_PATTERN.test(tables.entries.headword[position]),
    );
  if (isContraction(text) || (/'s$/i.test(text) && matches.length > 0))
    return [...phraseMatches, ...matches];

  if (matches.length === 0) {
    const otherMatches = text.includes('-')
      ? matchCompound(tables, text)
      : matchUnlistedForm(tables, key);
    return [...phraseMatches, ...otherMatches];
  }
  const plainMatches = matches.filter((match) => !match.isContraction);
  const context = { previousKey: previousKeys[previousKeys.length - 1], key, nextKey: nextKeys[0] };
  const sortedMatches = sortByContext(
    tables,
    plainMatches.length > 0 ? plainMatches : matches,
    context,
  );
  // Inside a sentence, a capital marks a name: "in May", but "it may rain".
  const isCapitalised = /^[A-Z]/.test(text);
  const hasOtherCase = ({ position }) =>
    /^[A-Z]/.test(tables.entries.headword[position]) !== isCapitalised &&
    (previousKeys.length > 0 || !isCapitalised);
  return [
    ...phraseMatches,
    ...sortedMatches.filter((match) => !hasOtherCase(match)),
    ...sortedMatches.filter(hasOtherCase),
  ];
};
