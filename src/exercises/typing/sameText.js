import { convertToAsciiDigits } from '../../../utils/text';
import { listExpansions } from './contractions';
import { convertToBritishSpelling } from './spelling';

/** Removes the differences between keyboards, and repeated or outer spaces. */
export const normalizeCharacters = (text) =>
  convertToAsciiDigits(text.normalize('NFC'))
    .replace(/[\u200B-\u200D\uFEFF]/g, '')
    .replace(/[‘’`´]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ')
    .trim();

/** Like normalizeCharacters, and also corrects the spacing around punctuation. */
export const normalizeTyping = (text) =>
  normalizeCharacters(text)
    .replace(/ ([.,!?;:])/g, '$1')
    .replace(/,(?=[a-z]|"[a-z])/gi, ', ');

export const removeCaseAndPunctuation = (text) =>
  normalizeTyping(text)
    .toLowerCase()
    .replace(/[.,!?;:"।–—-]|(^| )'/g, ' ')
    .replace(/ +/g, ' ')
    .trim();

const listEquivalents = (text) =>
  listExpansions(convertToBritishSpelling(removeCaseAndPunctuation(text)));

const hasDirectSpeech = (text) => /\s"/.test(normalizeTyping(text));

/** Unless `isStrict`, ignores case, punctuation, contractions and American spelling. */
export const isSameText = (response, answer, isStrict) => {
  if (isStrict) return normalizeTyping(response) === normalizeTyping(answer);
  // Quotation marks can be all that separates direct speech from its reported form.
  if (hasDirectSpeech(response) && !hasDirectSpeech(answer)) return false;
  return listEquivalents(response).includes(listEquivalents(answer)[0]);
};
