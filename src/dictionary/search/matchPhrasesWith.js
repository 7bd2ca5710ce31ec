import { sortValues } from './rankedValue';

/** Returns the positions of the longer headwords that contain the word or its -s form, the most common first. */
export const matchPhrasesWith = ({ entries }, { headword, inflectedForms }) => {
  const spellings = [headword, ...inflectedForms.filter((form) => form === `${headword}s`)];
  const hasWord = (phrase) =>
    phrase.includes(' ') &&
    phrase.includes(headword) &&
    spellings.some((spelling) => phrase !== spelling && ` ${phrase} `.includes(` ${spelling} `));
  return sortValues(
    entries.positionsById.filter((position) => hasWord(entries.headword[position])),
  );
};
