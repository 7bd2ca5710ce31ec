import { hasBangla } from '../../utils/text';

const PREFERRED_TAGS = { bn: 'bn-bd', en: 'en-us' };

const normalizeTag = ({ language }) => language.toLowerCase().replace('_', '-');

// iOS lists novelty and robotic voices, such as Bahh and Zarvox, beside its natural ones.
const UNNATURAL_VOICE_PATTERN = /^com\.apple\.(eloquence|speech\.synthesis\.voice)/;

const isLocalVoice = ({ identifier }) => !/network/i.test(identifier);

/**
 * Prefers the language's main region, then a voice that works offline, which `isLocalOnly` requires.
 * Never returns another language's voice.
 */
export const pickVoice = (voices, language, { isLocalOnly } = {}) => {
  const calculateScore = (voice) =>
    (normalizeTag(voice) === PREFERRED_TAGS[language] ? 2 : 0) + (isLocalVoice(voice) ? 1 : 0);
  return voices
    .filter(
      (voice) =>
        normalizeTag(voice).split('-')[0] === language &&
        (isLocalVoice(voice) || !isLocalOnly) &&
        !UNNATURAL_VOICE_PATTERN.test(voice.identifier),
    )
    .sort((first, second) => calculateScore(second) - calculateScore(first))[0];
};

// A run starts at a letter and ends before a letter of the other script or after its sentence.
const RUN_PATTERN =
  /[\u0980-\u09FF][^A-Za-z।?!\n]*[।?!]?|[A-Za-z0-9](?:[^\u0980-\u09FF.?!\n]|\.(?=\S))*[.?!]?/g;

/** Splits `text` into utterances of one sentence and one language each. */
export const splitIntoUtterances = (text) =>
  (text.replace(/_{2,}/g, ', ').match(RUN_PATTERN) ?? []).map((run) => ({
    text: run.trim(),
    language: hasBangla(run) ? 'bn' : 'en',
  }));
