import { listVerbForms } from './banglaVerbs';
import { CHEAP_BATCH_SIZE, forEachInBatches } from './batches';
import { isContraction } from './contractions';
import { buildSoundKey } from './englishSound';
import { buildLetterSignature } from './letterSignature';
import { normalizeBangla, normalizeEnglish } from './normalizeText';
import { encodeValue, getTier, MEANING_TIERS, SPELLING_TIERS } from './rankedValue';
import { buildPhoneticKey, listRomanisations } from './romanisation';
import { encodeRomanisation } from './romanisedSearch';
import { addValue, buildTable, getValuesAt } from './sortedTable';

const VERB_BATCH_SIZE = 10;
const MAX_ROMANISED_WORD_COUNT = 2;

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

const buildRomanisationTable = async (meanings, verbLemmas, yieldToEventLoop) => {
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
    verbLemmas,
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
 * Builds the tables that lead from a search key to `words`, whose entries are at `positions`. The
 * forms of the Bangla `verbLemmas` can be typed in Latin letters too.
 */
export const buildKeyTables = async (words, { positions, verbLemmas = [], yieldToEventLoop }) => {
  const valuesBySpelling = new Map();
  const valuesByMeaning = new Map();
  await forEachInBatches(words, yieldToEventLoop, (word, index) => {
    addSpellings(valuesBySpelling, word, positions[index]);
    addMeanings(valuesByMeaning, word, positions[index]);
  });
  const spellings = await buildSpellingTable(valuesBySpelling, yieldToEventLoop);
  const sounds = await buildSoundTable(spellings, yieldToEventLoop);
  const meanings = await buildTable(valuesByMeaning, yieldToEventLoop);
  const romanisations = await buildRomanisationTable(meanings, verbLemmas, yieldToEventLoop);
  return { spellings, sounds, meanings, romanisations };
};
