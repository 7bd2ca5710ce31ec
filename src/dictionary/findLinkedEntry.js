const getWordClass = (pos) => (pos === 'phrasal verb' ? 'verb' : pos);

/** Returns the entry of `headword` in the part of speech `pos`, or else its most common one. */
export const findLinkedEntry = (index, { headword, pos }) => {
  const entries = index.findByHeadword(headword).filter((entry) => entry.headword === headword);
  return entries.find((entry) => getWordClass(entry.pos) === getWordClass(pos)) ?? entries[0];
};
