import { dictionary } from 'cmu-pronouncing-dictionary';

// prettier-ignore
const IPA_SYMBOLS = {
  AA: 'ɑ', AE: 'æ', AH: 'ʌ', AH0: 'ə', AO: 'ɔ', AW: 'aʊ', AY: 'aɪ', EH: 'ɛ', ER: 'ɜr', ER0: 'ər',
  EY: 'eɪ', IH: 'ɪ', IY: 'i', OW: 'oʊ', OY: 'ɔɪ', UH: 'ʊ', UW: 'u', B: 'b', CH: 'tʃ', D: 'd',
  DH: 'ð', F: 'f', G: 'ɡ', HH: 'h', JH: 'dʒ', K: 'k', L: 'l', M: 'm', N: 'n', NG: 'ŋ', P: 'p',
  R: 'r', S: 's', SH: 'ʃ', T: 't', TH: 'θ', V: 'v', W: 'w', Y: 'j', Z: 'z', ZH: 'ʒ',
};

// The consonants and clusters that can begin an English syllable.
const ONSET_PATTERN =
  /^(s?[ptkbdɡfθʃ]r|s?[pkbɡf]l|s?[tkdɡθ]w|s?[pkbɡfvmh]j|s[ptkmnlwf]|tʃ|dʒ|[^ŋ])$/;
const SECONDARY_STRESS = '2';
const STRESS_MARKS = { 1: 'ˈ', 2: 'ˌ' };

const getStress = (phoneme) => phoneme.match(/\d$/)?.[0];

const findOnsetIndex = (symbols, startIndex, vowelIndex) => {
  let index = startIndex;
  while (index < vowelIndex && !ONSET_PATTERN.test(symbols.slice(index, vowelIndex).join(''))) {
    index += 1;
  }
  return index;
};

/** Converts an ARPAbet transcription to IPA, with each stress mark before its syllable's onset. */
export const convertArpabetToIpa = (transcription) => {
  // "ER0" before a vowel is split, because its r begins the next syllable: a-round, not ar-ound.
  const phonemes = transcription
    .replace(/ #.*/, '')
    .replace(/ER0 (?=[AEIOU])/g, 'AH0 R ')
    .split(' ');
  const symbols = phonemes.map((name) => IPA_SYMBOLS[name] ?? IPA_SYMBOLS[name.slice(0, -1)]);
  const vowelIndexes = [...phonemes.keys()].filter((index) => getStress(phonemes[index]));
  if (vowelIndexes.length === 1) return symbols.join('');

  // CMUdict marks some compounds with two primary stresses; the last one is the main stress.
  const primaryIndex = phonemes.findLastIndex((phoneme) => getStress(phoneme) === '1');
  const marks = [];
  vowelIndexes.forEach((vowelIndex, syllableIndex) => {
    if (getStress(phonemes[vowelIndex]) === '0' || vowelIndex > primaryIndex) return;
    const onsetIndex =
      syllableIndex === 0
        ? 0
        : findOnsetIndex(symbols, vowelIndexes[syllableIndex - 1] + 1, vowelIndex);
    marks[onsetIndex] = STRESS_MARKS[vowelIndex === primaryIndex ? '1' : SECONDARY_STRESS];
  });
  return symbols.map((symbol, index) => (marks[index] ?? '') + symbol).join('');
};

/** Returns each CMUdict reading of one word in IPA; several readings can mean a heteronym. */
export const listIpaReadings = (word) =>
  ['', '(1)', '(2)', '(3)']
    .map((suffix) => word.toLowerCase() + suffix)
    .filter((key) => Object.hasOwn(dictionary, key))
    .map((key) => convertArpabetToIpa(dictionary[key]));
