import { listVerbForms, VERB_LEMMAS } from './banglaVerbs';
import { CHEAP_BATCH_SIZE, compareValues, forEachInBatches, sortInBatches } from './batches';
import { isContraction } from './contractions';
import { buildLetterSignature, buildSoundKey } from './englishSpelling';
import { serialiseTable } from './indexParts';
import { normalizeBangla, normalizeEnglish } from './normalizeText';
import { encodeValue, getTier, MEANING_TIERS, SPELLING_TIERS } from './rankedValue';
import { buildPhoneticKey, listRomanisations } from './romanisation';
import { encodeRomanisation } from './romanisedSearch';
import { addValue, buildShortlists, buildTable, getValuesAt } from './sortedTable';

const ENTRY_FIELDS = ['id', 'headword', 'pos', 'cefr', 'meaningBn', 'chunkId'];
const ROMANISED_VERB_COUNT = 80;
const VERB_BATCH_SIZE = 10;
const MAX_ROMANISED_WORD_COUNT = 2;

const compareCommonness = (first, second) =>
  first.frequencyBand - second.frequencyBand ||
  compareValues(first.cefr, second.cefr) ||
  compareValues(first.headword, second.headword);

const buildEntryTable = async (words, yieldToEventLoop) => {
  const table = {};
  for (const field of ENTRY_FIELDS) {
    await yieldToEventLoop();
    table[field] = words.map((word) => word[field]);
  }
  table.positionsById = await sortInBatches(
    Array.from(words.keys()),
    yieldToEventLoop,
    (first, second) => compareValues(table.id[first], table.id[second]),
  );
  return table;
};

const addSpellings = (valuesByKey, word, position) => {
  const addSpelling = (text, tier) =>
    addValue(valuesByKey, normalizeEnglish(text), encodeValue(tier, position));
  addSpelling(
    word.headword,
    SPELLING_TIERS[isContraction(word.headword) ? 'contraction' : 'headword'],
  );
  if (word.americanSpelling) addSpelling(word.americanSpelling, SPELLING_TIERS.americanSpelling);
  word.inflectedForms.forEach((form) => addSpelling(form, SPELLING_TIERS.inflectedForm));
  listAmericanForms(word).forEach((form) => addSpelling(form, SPELLING_TIERS.inflectedForm));
};

// Rows list British forms only, so "colored" is derived from colour, color and coloured.
const listAmericanForms = ({ headword, americanSpelling, inflectedForms }) => {
  if (!americanSpelling) return [];
  const isFinalEShared = headword.endsWith('e') && americanSpelling.endsWith('e');
  const [britishStem, americanStem] = [headword, americanSpelling].map((spelling) =>
    isFinalEShared ? spelling.slice(0, -1) : spelling,
  );
  return inflectedForms
    .filter((form) => form.startsWith(britishStem))
    .map((form) => americanStem + form.slice(britishStem.length));
};

// Each meaning is a key, and so is its remainder from each later word, for prefix search by word.
const addMeanings = (valuesByKey, word, position) => {
  const meanings = word.meaningBn.replace(/\(.*?\)/g, ' ').split(/[,;/]/);
  const notes = word.meaningBn.match(/\(.*?\)/g) ?? [];
  meanings.concat(notes).forEach((meaning, meaningIndex) => {
    const tokens = normalizeBangla(meaning).split(' ').filter(Boolean);
    const wholeTier = meaningIndex === 0 ? MEANING_TIERS.firstMeaning : MEANING_TIERS.otherMeaning;
    tokens.forEach((_, tokenIndex) => {
      const isWhole = tokenIndex === 0 && meaningIndex < meanings.length;
      const tier = isWhole ? wholeTier : MEANING_TIERS.partOfMeaning;
      addValue(valuesByKey, tokens.slice(tokenIndex).join(' '), encodeValue(tier, position));
    });
  });
};

const buildSpellingTable = async (valuesBySpelling, yieldToEventLoop) => {
  const table = await buildTable(valuesBySpelling, yieldToEventLoop);
  const signatures = [];
  await forEachInBatches(
    table.keys,
    yieldToEventLoop,
    (key) => signatures.push(buildLetterSignature(key)),
    CHEAP_BATCH_SIZE,
  );
  return { ...table, signatures };
};

const buildSoundTable = async (spellings, yieldToEventLoop) => {
  const keyIndexesBySound = new Map();
  await forEachInBatches(spellings.keys, yieldToEventLoop, (key, keyIndex) => {
    const isBaseForm = (value) => getTier(value) !== SPELLING_TIERS.inflectedForm;
    if (getValuesAt(spellings, keyIndex).some(isBaseForm)) {
      addValue(keyIndexesBySound, buildSoundKey(key), keyIndex);
    }
  });
  return buildTable(keyIndexesBySound, yieldToEventLoop);
};

const buildRomanisationTable = async (meanings, yieldToEventLoop) => {
  const texts = new Set();
  await forEachInBatches(
    meanings.keys,
    yieldToEventLoop,
    (key) => {
      const tokens = key.split(' ');
      texts.add(tokens[0]);
      if (tokens.length <= MAX_ROMANISED_WORD_COUNT) texts.add(key);
    },
    CHEAP_BATCH_SIZE,
  );
  await forEachInBatches(
    VERB_LEMMAS.slice(0, ROMANISED_VERB_COUNT),
    yieldToEventLoop,
    (lemma) =>
      listVerbForms(lemma)
        .filter(({ person }) => person !== 'intimate')
        .forEach(({ text }) => texts.add(text)),
    VERB_BATCH_SIZE,
  );
  const valuesByKey = new Map();
  await forEachInBatches(Array.from(texts), yieldToEventLoop, (text) =>
    listRomanisations(text).forEach((romanisation) =>
      addValue(valuesByKey, buildPhoneticKey(romanisation), encodeRomanisation(romanisation, text)),
    ),
  );
  return buildTable(valuesByKey, yieldToEventLoop);
};

/**
 * Builds the search index of `words` as strings, each under 240 KB of UTF-8, for `openIndex`.
 * It awaits `yieldToEventLoop` between batches, so that the interface keeps responding.
 */
export const buildIndexParts = async (words, { yieldToEventLoop = () => {} } = {}) => {
  const sortedWords = await sortInBatches(words, yieldToEventLoop, compareCommonness);
  const valuesBySpelling = new Map();
  const valuesByMeaning = new Map();
  await forEachInBatches(sortedWords, yieldToEventLoop, (word, position) => {
    addSpellings(valuesBySpelling, word, position);
    addMeanings(valuesByMeaning, word, position);
  });

  const spellings = await buildSpellingTable(valuesBySpelling, yieldToEventLoop);
  const sounds = await buildSoundTable(spellings, yieldToEventLoop);
  const meanings = await buildTable(valuesByMeaning, yieldToEventLoop);
  const romanisations = await buildRomanisationTable(meanings, yieldToEventLoop);
  const entries = await buildEntryTable(sortedWords, yieldToEventLoop);
  const tables = {
    entries,
    spellings,
    sounds,
    meanings,
    romanisations,
    spellingShortlists: await buildShortlists(spellings, yieldToEventLoop),
    meaningShortlists: await buildShortlists(meanings, yieldToEventLoop),
  };

  const parts = [];
  for (const [tableName, table] of Object.entries(tables)) {
    parts.push(...(await serialiseTable(tableName, table, yieldToEventLoop)));
  }
  return parts;
};
