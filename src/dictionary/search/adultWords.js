// The server embeds this file, and go:embed reads only from its own package's directory.
import ADULT_WORDS from '../../../server/internal/dailyword/adult_words.json';

const SUFFIXES = ['', 's', 'es', 'd', 'ed', 'ing'];

const adultForms = new Set(
  ADULT_WORDS.flatMap((word) => [
    ...SUFFIXES.map((suffix) => word + suffix),
    word.replace(/e$/, 'ing'),
  ]),
);

/** Whether the headword is unfit to show a child who did not look it up. */
export const isAdultEntry = ({ headword }) =>
  headword
    .toLowerCase()
    .split(/[^a-z]+/)
    .some((word) => adultForms.has(word));
