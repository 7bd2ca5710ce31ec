import { listRespellings } from '../../../src/dictionary/listRespellings';

const suggestRespelling = async (word, lookUpWords) => {
  const respellings = await listRespellings(word, lookUpWords);
  // The first form of "the" is understood before a vowel too.
  const isCertain = respellings.length === 1 || word.toLowerCase() === 'the';
  return isCertain ? respellings[0] : word;
};

/** Respells each word of `textEn`, with its stress. A word without one certain sound stays in English. */
export const suggestPronunciation = async (textEn, lookUpWords) => {
  const words = textEn.trim().split(/\s+/);
  return (await Promise.all(words.map((word) => suggestRespelling(word, lookUpWords)))).join(' ');
};
