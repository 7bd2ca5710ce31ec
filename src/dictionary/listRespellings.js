// The IPA of irregular forms, and of words that have a sound which their entries lack.
import FORM_SOUNDS from './formSounds.json';
import { respellInBangla } from './respellInBangla';

const SOUNDS_BY_FORM = new Map(Object.entries(FORM_SOUNDS));
const OUTER_PUNCTUATION_PATTERN = /^[^\p{L}\d]+|[^\p{L}\d]+$/gu;
const ABBREVIATION_PATTERN = /[A-Z]{2}/;
const REGULAR_SUFFIX_PATTERN = /(ing|est|ed|er|s)$/;

const getSibilantSound = (ipa) => {
  if (/[szʃʒ]$/.test(ipa)) return 'ɪz';
  return /[ptkfθ]$/.test(ipa) ? 's' : 'z';
};

const getPastSound = (ipa) => {
  if (/[td]$/.test(ipa)) return 'ɪd';
  return /[pkfθsʃ]$/.test(ipa) ? 't' : 'd';
};

const SUFFIX_SOUND_GETTERS = {
  s: getSibilantSound,
  ed: getPastSound,
  ing: () => 'ɪŋ',
  er: (ipa) => (ipa.endsWith('ŋ') ? 'ɡər' : 'ər'),
  est: (ipa) => (ipa.endsWith('ŋ') ? 'ɡəst' : 'əst'),
};

/** An entry of one syllable has no stress mark, so it gains one when `suffix` adds a syllable. */
const addSuffixSound = (ipa, suffix) => {
  const sound = SUFFIX_SOUND_GETTERS[suffix](ipa);
  return `${/[ɪə]/.test(sound) && !ipa.includes('ˈ') ? 'ˈ' : ''}${ipa}${sound}`;
};

const listRegularSpellings = (headword, suffix) => {
  const stems = [headword, `${headword}e`, headword + headword.at(-1), headword.replace(/e$/, '')];
  return [...stems, headword.replace(/y$/, suffix === 's' ? 'ie' : 'i')].map(
    (stem) => stem + suffix,
  );
};

const listSounds = async (spelling, lookUpWords) => {
  if (SOUNDS_BY_FORM.has(spelling)) return SOUNDS_BY_FORM.get(spelling);
  const entries = (await lookUpWords(spelling))
    .filter(({ headword }) => !ABBREVIATION_PATTERN.test(headword))
    .map(({ headword, ipa }) => ({ headword: headword.toLowerCase(), ipa }));
  const ownEntries = entries.filter(({ headword }) => headword === spelling);
  if (ownEntries.length > 0) return ownEntries.map(({ ipa }) => ipa);

  if (spelling.endsWith("'s")) {
    const stemSounds = await listSounds(spelling.slice(0, -2), lookUpWords);
    return stemSounds.map((ipa) => addSuffixSound(ipa, 's'));
  }

  const suffix = spelling.match(REGULAR_SUFFIX_PATTERN)?.[0];
  return entries
    .filter(({ headword }) => suffix && listRegularSpellings(headword, suffix).includes(spelling))
    .map(({ ipa }) => addSuffixSound(ipa, suffix));
};

const listSpellingRespellings = async (spelling, lookUpWords) => {
  const sounds = await listSounds(spelling, lookUpWords);
  const respellings = sounds.map((ipa) => respellInBangla({ headword: spelling, ipa }));
  return [...new Set(respellings.filter(Boolean))].map((text) => text.replaceAll(' ', '-'));
};

export const trimPunctuation = (word) => word.replace(OUTER_PUNCTUATION_PATTERN, '');

/**
 * Returns each respelling that one word of a sentence can have: several for a heteronym, and none
 * for a name or an abbreviation. `lookUpWords(spelling)` gives the entries of GET /words.
 */
export const listRespellings = async (word, lookUpWords) => {
  const spelling = trimPunctuation(word).replaceAll('’', "'").toLowerCase();
  if (!spelling || ABBREVIATION_PATTERN.test(word)) return [];
  const respellings = await listSpellingRespellings(spelling, lookUpWords);
  if (respellings.length > 0 || !spelling.includes('-')) return respellings;

  const parts = await Promise.all(
    spelling.split('-').map((part) => listRespellings(part, lookUpWords)),
  );
  return parts.every(({ length }) => length === 1) ? [parts.flat().join('-')] : [];
};
