// The server embeds this file, and go:embed reads only from its own package's directory.
import RULES from '../../server/internal/teacher/engine/bangla/data/pronunciation.json';
import { applyReplacements } from './search/normalizeText';

const compileRules = (rules) =>
  rules.map(([pattern, replacement]) => [new RegExp(pattern, 'g'), replacement]);

const UNRELIABLE_SPELLING_PATTERN = new RegExp(RULES.unreliableSpellingPattern);
const VOWEL_SOUND_PATTERN = new RegExp(RULES.vowelSoundPattern, 'g');
const WRITTEN_WORDS = new Map(Object.entries(RULES.writtenWords));
const LOANWORD_RULES = compileRules(RULES.loanwordRules);
const SPELLING_RULES = compileRules(RULES.spellingRules);
const VOWEL_LETTER_READINGS = RULES.vowelLetterReadings.map(compileRules);
const SOUND_RULES = compileRules(RULES.steps.flatMap(({ rules }) => rules));
const BANGLA_PATTERN = /^[\u0980-\u09FF\u200D *]+$/;

/** Puts after each vowel sound the letter that spells it, as in ə{e}, or {} if the two cannot be paired. */
const addVowelLetters = (ipa, spelling) => {
  const text = applyReplacements(spelling, SPELLING_RULES);
  const vowelCount = ipa.match(VOWEL_SOUND_PATTERN)?.length;
  const letters = VOWEL_LETTER_READINGS.map((rules) => applyReplacements(text, rules)).find(
    ({ length }) => length === vowelCount,
  );
  let index = 0;
  return ipa.replace(VOWEL_SOUND_PATTERN, (sound) => `${sound}{${letters?.[index++] ?? ''}}`);
};

/** A loanword rule matches "spelling:ipa", and changes the IPA to that of the word's usual Bangla spelling. */
const respellWord = (spelling, ipa) => {
  if (WRITTEN_WORDS.has(spelling)) return WRITTEN_WORDS.get(spelling);
  const [, sound] = applyReplacements(`${spelling}:${ipa}`, LOANWORD_RULES).split(':');
  return applyReplacements(addVowelLetters(sound, spelling), SOUND_RULES);
};

/**
 * Returns an entry's sound in Bangla script, with each stressed syllable between `**`: "harvest"
 * gives **হার**ভেস্ট. It is empty where the rules would mislead, as for an abbreviation.
 */
export const respellInBangla = ({ headword, ipa }) => {
  if (UNRELIABLE_SPELLING_PATTERN.test(headword)) return '';
  const sounds = ipa.split(' ');
  const spellings = sounds.length > 1 ? headword.split(/[ -]/) : [headword];
  const text = sounds
    .map((sound, index) =>
      respellWord(spellings.length === sounds.length ? spellings[index].toLowerCase() : '', sound),
    )
    .join(' ');
  return BANGLA_PATTERN.test(text) ? text : '';
};

export const removeStress = (respelling) => respelling.replaceAll('**', '');

/** Returns the pronunciation fields of a phrase or line. App 1.1.0 shows `pronunciationBn` as plain text. */
export const buildPronunciation = (respelling) => ({
  pronunciationBn: removeStress(respelling),
  stressedPronunciationBn: respelling.includes('**') ? respelling : undefined,
});

/** Returns an entry's sound with one Bangla word for each English word, as Say it stacks them. Otherwise it is empty. */
export const respellWordByWord = (word) => {
  const text = respellInBangla(word);
  return text.split(' ').length === word.headword.split(' ').length ? text : '';
};
