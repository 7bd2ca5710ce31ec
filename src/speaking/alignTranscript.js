import { findSubstitution } from './findSubstitution';
import { combineReadings, listReadings, normalizeWord } from './readings';

// A phone number of eleven digits is one word in a transcript.
const MAX_SPAN_LENGTH = 11;
const LOCAL_WORD_PATTERN = /^(taka|riyal|dirham|ringgit|iqama|lungi|hilsa|pitha|bhai|apa)s?$/;

export const splitWords = (text) => text.split(/\s+/).filter(Boolean);

/** Returns the readings of each run of `words`, as {start, end, reading}. */
const listSpans = (words) => {
  const readingsByWord = words.map(listReadings);
  return words.flatMap((_, start) => {
    let readings = [''];
    return readingsByWord.slice(start, start + MAX_SPAN_LENGTH).flatMap((wordReadings, offset) => {
      readings = combineReadings([readings, wordReadings]);
      return readings
        .filter(Boolean)
        .map((reading) => ({ start, end: start + offset + 1, reading }));
    });
  });
};

const isOneWord = ({ start, end }) => end - start === 1;

/**
 * Returns each {target, heard} pair of spans that sound the same, once, in the target's order. One
 * of the two is a single word, or else "I speak" would match "is peak".
 */
const listMatches = (targetWords, heardWords) => {
  const heardSpansByReading = new Map();
  for (const span of listSpans(heardWords))
    heardSpansByReading.set(span.reading, [...(heardSpansByReading.get(span.reading) ?? []), span]);
  const matchesByKey = new Map();
  for (const target of listSpans(targetWords))
    for (const heard of heardSpansByReading.get(target.reading) ?? [])
      if (isOneWord(target) || isOneWord(heard))
        matchesByKey.set([target.start, target.end, heard.start, heard.end].join(), {
          target,
          heard,
        });
  return [...matchesByKey.values()];
};

const buildEmptyMatch = (targetIndex, heardIndex) => ({
  target: { start: targetIndex, end: targetIndex },
  heard: { start: heardIndex, end: heardIndex },
});

const extendChain = ({ matches, last, wordCount, editCount }, match) => ({
  matches: [...matches, match],
  last: match,
  wordCount: wordCount + match.target.end - match.target.start,
  editCount:
    editCount + Math.max(match.target.start - last.target.end, match.heard.start - last.heard.end),
});

const pickBetterChain = (first, second) =>
  (second.wordCount - first.wordCount || first.editCount - second.editCount) > 0 ? second : first;

/** Returns the matches, in order in both texts, that cover the most target words with the fewest edits between them. */
const findBestChain = (targetWords, heardWords) => {
  const chains = [{ matches: [], last: buildEmptyMatch(0, 0), wordCount: 0, editCount: 0 }];
  const endMatch = buildEmptyMatch(targetWords.length, heardWords.length);
  for (const match of [...listMatches(targetWords, heardWords), endMatch]) {
    const candidates = chains
      .filter(
        ({ last }) => last.target.end <= match.target.start && last.heard.end <= match.heard.start,
      )
      .map((chain) => extendChain(chain, match));
    chains.push(candidates.reduce(pickBetterChain));
  }
  return chains.at(-1).matches;
};

// An English recogniser cannot write most Bangladeshi names, so missing one says nothing about the learner.
const isUncheckable = (words, index) => {
  const isMidSentence = index > 0 && !/(?<!\b(?:Mr|Mrs|Ms|Dr))[.?!]["”]?$/.test(words[index - 1]);
  const isName = isMidSentence && /^[A-Z][a-z]/.test(words[index]);
  return isName || LOCAL_WORD_PATTERN.test(normalizeWord(words[index]));
};

/**
 * Compares what a recogniser heard with `targetText`. Returns `marks`, one for each target word
 * (`heard`, `missed` or `unchecked`), and the first miss that is a usual `substitution`, if any.
 */
export const alignTranscript = (targetText, transcript) => {
  const targetWords = splitWords(targetText);
  const heardWords = splitWords(transcript);
  const chain = findBestChain(targetWords, heardWords);

  const results = targetWords.map((word, index) => {
    if (normalizeWord(word) === '') return { mark: 'unchecked' };
    const previous = chain.filter(({ target }) => target.start <= index).at(-1);
    if (previous && index < previous.target.end) return { mark: 'heard' };
    const next = chain.find(({ target }) => target.start > index);
    const substitution = findSubstitution(
      word,
      heardWords.slice(previous?.heard.end, next.heard.start),
    );
    const isUnchecked = !substitution && isUncheckable(targetWords, index);
    return { mark: isUnchecked ? 'unchecked' : 'missed', substitution };
  });

  return {
    marks: results.map(({ mark }) => mark),
    substitution: results.find(({ substitution }) => substitution)?.substitution,
  };
};
