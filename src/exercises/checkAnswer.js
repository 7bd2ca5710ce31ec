import { convertToAsciiDigits } from '../../utils/text';
import { listExpansions } from './contractions';
import { convertToBritishSpelling } from './spelling';

export const GAP_MARKER = '___';
export const EMPTY_GAP_OPTION = '(nothing)';

const normalizeTyping = (text) =>
  convertToAsciiDigits(text.normalize('NFC'))
    .replace(/[\u200B-\u200D\uFEFF]/g, '')
    .replace(/[‘’`´]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ')
    .replace(/ ([.,!?;:])/g, '$1')
    .trim();

const removeCaseAndPunctuation = (text) =>
  normalizeTyping(text)
    .toLowerCase()
    .replace(/[.,!?;:"।–—-]|(^| )'/g, ' ')
    .replace(/ +/g, ' ')
    .trim();

const listEquivalents = (text) =>
  listExpansions(convertToBritishSpelling(removeCaseAndPunctuation(text)));

const hasDirectSpeech = (text) => /\s"/.test(normalizeTyping(text));

const isSameText = (response, answer, isStrict) => {
  if (isStrict) return normalizeTyping(response) === normalizeTyping(answer);
  // Quotation marks can be all that separates direct speech from its reported form.
  if (hasDirectSpeech(response) && !hasDirectSpeech(answer)) return false;
  return listEquivalents(response).includes(listEquivalents(answer)[0]);
};

/** Returns how the learner responds: `pairs`, `typing`, `tiles` or `choice`. */
export const getInputMode = ({ type, options }) => {
  if (type === 'match') return 'pairs';
  if (options.length === 0) return 'typing';
  return type === 'translate' ? 'tiles' : 'choice';
};

const fillGap = (sentence, text) =>
  sentence
    .replace(GAP_MARKER, () => (text === EMPTY_GAP_OPTION ? '' : text))
    .replace(/ {2,}/g, ' ')
    .trim();

const removeCue = (sentence) => sentence.replace(/ ?\([^)]*\)/g, '');

/** Returns a response as the learner should read it: a gap is shown in its sentence. */
export const formatResponse = ({ type, promptEn }, response) =>
  type === 'fill' ? fillGap(removeCue(promptEn), response) : response;

export const formatAnswer = (exercise) => formatResponse(exercise, exercise.answer[0]);

/** `response` is the chosen, built or typed text; for pairs, it is the count of wrong pairings. */
export const checkAnswer = (exercise, response) => {
  const { answer, isStrict } = exercise;
  const inputMode = getInputMode(exercise);
  if (inputMode === 'pairs') return response === 0;
  if (inputMode === 'choice') return answer.includes(response);
  // A learner may type the whole sentence where only its gap is asked for.
  const sentences = answer.map((text) => formatResponse(exercise, text));
  return [...answer, ...sentences].some((text) => isSameText(response, text, isStrict));
};

/** Splits `text` into words and flags those that `otherText` lacks. */
export const markDifferingWords = (text, otherText, isStrict) => {
  const normalise = isStrict ? normalizeTyping : removeCaseAndPunctuation;
  const otherWords = otherText.split(' ').map(normalise);
  return text
    .split(' ')
    .map((word) => ({ word, isDifferent: !otherWords.includes(normalise(word)) }));
};
