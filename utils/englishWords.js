/** Matches a word that the learner can tap. It captures, so `split` puts the words at the odd indexes. */
export const ENGLISH_WORD_PATTERN = /([A-Za-z]+(?:['’-][A-Za-z]+)*)/;
