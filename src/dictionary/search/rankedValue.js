// A table value combines a tier with an entry's position, so that ascending numeric order means
// "better tier first, then the more common word".

const TIER_SIZE = 2 ** 24;

// Keys have no apostrophes, so a contraction ranks after the word with its letters: we'll, well.
export const SPELLING_TIERS = {
  headword: 0,
  americanSpelling: 1,
  inflectedForm: 2,
  contraction: 3,
};
export const MEANING_TIERS = { firstMeaning: 0, otherMeaning: 1, partOfMeaning: 2 };

export const encodeValue = (tier, position) => tier * TIER_SIZE + position;

export const getTier = (value) => Math.floor(value / TIER_SIZE);

export const getPosition = (value) => value % TIER_SIZE;

export const sortValues = (values) => values.sort((first, second) => first - second);
