// The server embeds this file, and go:embed reads only from its own package's directory.
import RULES from '../../server/internal/teacher/engine/bangla/data/pronunciation.json';
import { applyReplacements } from './search/normalizeText';

const compileRules = (rules) =>
  rules.map(([pattern, replacement]) => [new RegExp(pattern, 'g'), replacement]);

const VOWEL_SOUND_PATTERN = new RegExp(RULES.vowelSoundPattern, 'g');
const SPELLING_RULES = compileRules(RULES.spellingRules);
const VOWEL_LETTER_READINGS = RULES.vowelLetterReadings.map(compileRules);
const SOUND_RULES = compileRules(RULES.steps.flatMap(({ rules }) => rules));
const BANGLA_PATTERN = /^[\u0980-\u09FF\u200D *]+$/;

/** Puts after each vowel sound the letter that spells it, as in ə{e}, or {} if the two cannot be paired. */
const addVowelLetters = (ipa, spelling) => {
  const text = applyReplacements(spelling.toLowerCase(), SPELLING_RULES);
  const vowelCount = ipa.match(VOWEL_SOUND_PATTERN)?.length;
  const letters = VOWEL_LETTER_READINGS.map((rules) => applyReplacements(text, rules)).find(
    ({ length }) => length === vowelCount,
  );
  let index = 0;
  return ipa.replace(VOWEL_SOUND_PATTERN, (sound) => `${sound}{${letters?.[index++] ?? ''}}`);
};

/**
 * Returns an entry's sound in Bangla script, with each stressed syllable between `**`: "harvest"
 * gives **হার**ভেস্ট. It is empty if `ipa` has a symbol that the rules lack.
 */
export const respellInBangla = ({ headword, ipa }) => {
  const sounds = ipa.split(' ');
  const spellings = sounds.length > 1 ? headword.split(/[ -]/) : [headword];
  const text = sounds
    .map((sound, index) =>
      addVowelLetters(sound, spellings.length === sounds.length ? spellings[index] : ''),
    )
    .map((sound) => applyReplacements(sound, SOUND_RULES))
    .join(' ');
  return BANGLA_PATTERN.test(text) ? text : '';
};
