import { ENGLISH_WORD_PATTERN, getWordInContext } from '../../utils/englishWords';
import { isContraction } from '../dictionary/search/contractions';
import { normalizeApostrophes } from '../dictionary/search/normalizeText';
import { LEVELS } from '../review/wordLists';
import { LINK_PATTERN } from './ownText';

const MAX_HARD_WORD_COUNT = 40;
// Someone who pastes a newspaper knows everyday words, whichever unit they have reached.
const EVERYDAY_LEVEL_INDEX = LEVELS.indexOf('A2');
const MIN_WORD_LENGTH = 3;
const GUESSED_MATCH_TYPES = ['part', 'misspelt'];

/** A compound without an entry counts as its parts. */
const splitCompounds = (dictionary, sentence) =>
  sentence
    .replace(LINK_PATTERN, '')
    .replace(/[A-Za-z]+(?:-[A-Za-z]+)+/g, (compound) =>
      dictionary.findByHeadword(compound).length > 0 ? compound : compound.replaceAll('-', '/'),
    );

/** Returns each word's first use, as a tap would pass it. A capital inside a sentence marks a name. */
const listFirstUses = (sentences) => {
  const usesByKey = new Map();
  for (const sentence of sentences) {
    const parts = sentence.split(ENGLISH_WORD_PATTERN);
    for (let index = 1; index < parts.length; index += 2) {
      const text = parts[index];
      const key = text.toLowerCase();
      const isName = index > 1 && text !== key;
      if (isName || text.length < MIN_WORD_LENGTH || usesByKey.has(key)) continue;
      if (!isContraction(normalizeApostrophes(text)))
        usesByKey.set(key, getWordInContext(parts, index));
    }
  }
  return [...usesByKey.values()];
};

/**
 * Returns the entries of the words in `sentences` whose every entry is above `level`: the hardest
 * ones, in the order of the text. A word inside a phrase gives that phrase.
 */
export const listHardWords = (dictionary, sentences, level) => {
  const hardUses = listFirstUses(sentences.map((sentence) => splitCompounds(dictionary, sentence)))
    .map((use, order) => {
      const levelIndexes = dictionary
        .findByHeadword(use.text)
        .map(({ cefr }) => LEVELS.indexOf(cefr));
      return { use, order, levelIndex: levelIndexes.length > 0 ? Math.min(...levelIndexes) : -1 };
    })
    .filter(({ levelIndex }) => levelIndex > Math.max(LEVELS.indexOf(level), EVERYDAY_LEVEL_INDEX))
    .sort((first, second) => second.levelIndex - first.levelIndex)
    .slice(0, MAX_HARD_WORD_COUNT)
    .sort((first, second) => first.order - second.order);
  const entries = hardUses
    .map(({ use }) =>
      dictionary
        .findInContext(use)
        .entries.find(({ matchType }) => !GUESSED_MATCH_TYPES.includes(matchType)),
    )
    .filter(Boolean);
  return [...new Map(entries.map((entry) => [entry.id, entry])).values()];
};
