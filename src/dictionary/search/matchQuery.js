import { isContraction } from './contractions';
import { matchBangla } from './matchBangla';
import { matchLatin } from './matchLatin';
import { matchContraction, matchWrittenWord } from './matchSpelling';
import { hasBanglaScript, normalizeBangla, normalizeEnglish } from './normalizeText';
import { removeFrame } from './queryFrames';

const MAX_QUERY_LENGTH = 80;

export const trimPunctuation = (text) => text.replace(/^[\s"“”'(]+|[\s"“”'),.;:?!]+$/g, '');

const matchEnglish = (tables, text, limit) => {
  const key = normalizeEnglish(text);
  if (key === '') return [];
  const writtenMatches = /^[a-z]+'[a-z]+$/i.test(text) ? matchWrittenWord(tables, text) : [];
  if (writtenMatches.length > 0) return writtenMatches;

  const matches = matchLatin(tables, key, limit);
  // "dont" is a contraction without its apostrophe.
  const headword = matches[0]?.isContraction ? tables.entries.headword[matches[0].position] : '';
  return isContraction(headword) ? [...matchContraction(tables, headword), ...matches] : matches;
};

const matchText = (tables, text, limit) => {
  if (!hasBanglaScript(text)) return matchEnglish(tables, trimPunctuation(text), limit);
  return matchBangla(tables, normalizeBangla(text), limit);
};

/** Returns the matches of what a learner typed, best first, possibly with repeats. */
export const matchQuery = (tables, query, limit) => {
  if (query.length > MAX_QUERY_LENGTH) return [];
  // The frame's words may belong to a headword, so the whole query is tried first: "by all means".
  const isMixedScript = hasBanglaScript(query) && /[a-z]/i.test(query);
  const matches = isMixedScript ? [] : matchText(tables, query, limit);
  if (matches[0]?.isExact || /^([a-z]*|[\u0980-\u09FF]*)$/i.test(query)) return matches;
  const term = removeFrame(query.normalize('NFKC'));
  if (term === query && !isMixedScript) return matches;
  const partialMatches = matches.filter(({ matchType }) =>
    ['prefix', 'bangla'].includes(matchType),
  );
  return [...matchText(tables, term, limit), ...partialMatches];
};
