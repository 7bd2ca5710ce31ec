import { isAdultEntry } from '../dictionary/search/adultWords';

const DISTRACTOR_COUNT = 3;
// The few words of any other part of speech overlap too much in meaning.
const OPEN_CLASSES = ['noun', 'verb', 'adjective'];
// These end thousands of meanings, and make no two of them alike.
const LIGHT_WORDS = ['করা', 'হওয়া', 'দেওয়া', 'নেওয়া', 'থাকা', 'যাওয়া', 'এমন'];

const listMeanings = ({ allMeaningsBn }) => allMeaningsBn.split(/[,;] ?/);

const listMeaningWords = ({ allMeaningsBn }) => {
  const words = allMeaningsBn.split(/[\s,;()।?!-]+/).filter(Boolean);
  const contentWords = words.filter((word) => !LIGHT_WORDS.includes(word));
  return contentWords.length > 0 ? contentWords : words;
};

/** Whether `other` might be right where `text` is: it looks, sounds or partly means the same. */
const isConfusable = (text, other) => {
  if (text.textEn.toLowerCase() === other.textEn.toLowerCase()) return true;
  if (text.ipa && text.ipa === other.ipa) return true;
  if (listMeanings(text).some((meaning) => listMeanings(other).includes(meaning))) return true;
  const [words, otherWords] = [text, other].map(listMeaningWords);
  const sharedCount = words.filter((word) => otherWords.includes(word)).length;
  return text.isSentence ? sharedCount * 2 > words.length : sharedCount > 0;
};

/** An unlike option is ruled out unread. But words of one unit share a topic, and are often near synonyms. */
const rankCandidate = (text, candidate) =>
  8 * (candidate.isSentence === text.isSentence) +
  4 * (candidate.pos === text.pos && OPEN_CLASSES.includes(text.pos)) +
  2 * (candidate.source.level === text.source.level) +
  (candidate.source.chunkId !== text.source.chunkId);

/** Returns up to three texts of `pool` that are certainly wrong for `text`, and unlike each other. */
export const pickDistractors = (text, pool) => {
  const candidates = pool
    .map((candidate) => ({ candidate, rank: rankCandidate(text, candidate) + Math.random() }))
    .sort((first, second) => second.rank - first.rank);
  const distractors = [];
  for (const { candidate } of candidates) {
    if (distractors.length === DISTRACTOR_COUNT) break;
    const isUsable =
      !isAdultEntry({ headword: candidate.textEn }) &&
      ![text, ...distractors].some((chosen) => isConfusable(chosen, candidate));
    if (isUsable) distractors.push(candidate);
  }
  return distractors;
};

/** Returns the English that is known to mean what the card shows. */
export const listSynonyms = (text, pool) => {
  const shownMeanings = text.meaningBn.split(/[,;] ?/);
  const poolSynonyms = pool
    .filter(({ allMeaningsBn }) => shownMeanings.some((meaning) => allMeaningsBn.includes(meaning)))
    .filter((other) => listMeanings(other).some((meaning) => shownMeanings.includes(meaning)))
    .map(({ textEn }) => textEn);
  return [...new Set([...(text.synonyms ?? []), ...poolSynonyms])].filter(
    (synonym) => synonym !== text.textEn,
  );
};
