import { shuffleArray } from '../../utils/arrays';
import { sampleEntries } from '../dictionary/search';
import { isAdultEntry } from '../dictionary/search/adultWords';
import { wordsKind } from './practiceKinds';
import { PRACTICE_SIZE } from './practicePlans';

const LEVELS = ['A1', 'A2', 'B1', 'B2', 'C1', 'C2'];
const DISTRACTOR_COUNT = 3;
const CANDIDATE_COUNT = 60;

const listMeanings = ({ meaningBn }) => meaningBn.split(/[,;] ?/);

const formatShortMeaning = (entry) => listMeanings(entry).slice(0, 2).join(', ');

const sharesMeaning = (entry, otherEntry) =>
  listMeanings(entry).some((meaning) => listMeanings(otherEntry).includes(meaning));

/** Returns random entries of the entry's level, or of easier ones too if it has few, with its part of speech first. */
const listCandidates = (index, entry) => {
  const sampleLevels = (cefr) =>
    sampleEntries(index, { count: CANDIDATE_COUNT, cefr, excludedIds: [entry.id] });
  const peers = sampleLevels(entry.cefr);
  const candidates =
    peers.length < DISTRACTOR_COUNT
      ? sampleLevels(LEVELS.slice(0, LEVELS.indexOf(entry.cefr) + 1))
      : peers;
  return candidates.sort((first, second) => (second.pos === entry.pos) - (first.pos === entry.pos));
};

/** Skips synonyms, which would be right too. */
const pickDistractors = (index, entry) => {
  const distractors = [];
  for (const candidate of listCandidates(index, entry)) {
    const isDistinct = ![entry, ...distractors].some((chosen) => sharesMeaning(chosen, candidate));
    if (isDistinct && distractors.length < DISTRACTOR_COUNT) distractors.push(candidate);
  }
  return distractors;
};

const buildExercise = (index, entry, isAskedInBangla) => {
  const formatOption = isAskedInBangla ? ({ headword }) => headword : formatShortMeaning;
  return {
    id: entry.id,
    type: 'mcq',
    promptEn: isAskedInBangla ? '' : entry.headword,
    promptBn: isAskedInBangla ? `“${formatShortMeaning(entry)}” ইংরেজিতে কী?` : 'শব্দটির অর্থ কী?',
    options: [entry, ...pickDistractors(index, entry)].map(formatOption),
    answer: [formatOption(entry)],
    explanationBn: `${entry.headword}: ${entry.meaningBn}`,
  };
};

export const buildWordQuizSourceId = (source) => `words/${source}`;

/** `source` is `bookmarks` or a CEFR level. The words that were missed earlier come first. */
export const buildWordQuizPlan = ({ index, source, bookmarkedIds, missedWordIds }) => {
  const findEntries = (ids) =>
    ids.map((id) => index.findById(id)).filter((entry) => entry && !isAdultEntry(entry));
  const isFromBookmarks = source === 'bookmarks';
  const missedEntries = findEntries(missedWordIds).filter(({ id, cefr }) =>
    isFromBookmarks ? bookmarkedIds.includes(id) : cefr === source,
  );
  const otherEntries = isFromBookmarks
    ? findEntries(shuffleArray(bookmarkedIds).filter((id) => !missedWordIds.includes(id)))
    : sampleEntries(index, { count: PRACTICE_SIZE, cefr: source, excludedIds: missedWordIds });
  return {
    kind: wordsKind.name,
    sourceId: buildWordQuizSourceId(source),
    exercises: [...missedEntries, ...otherEntries]
      .slice(0, PRACTICE_SIZE)
      .map((entry, position) => buildExercise(index, entry, position % 2 === 1)),
  };
};
