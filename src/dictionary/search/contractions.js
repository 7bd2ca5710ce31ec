const AUXILIARIES_BY_SUFFIX = {
  m: ['am'],
  re: ['are'],
  ll: ['will'],
  ve: ['have'],
  d: ['would', 'had'],
  s: ['is', 'has'],
};

const IRREGULAR_EXPANSIONS = new Map([
  ["can't", ['can not']],
  ["won't", ['will not']],
  ["shan't", ['shall not']],
  ["ain't", ['am not', 'is not', 'are not']],
  ["let's", ['let us']],
]);

const NEGATIVE_PATTERN =
  /^(is|are|was|were|do|does|did|has|have|had|could|would|should|might|must|need|dare|ought)n't$/;
// After any other word, 's is usually possessive.
const AUXILIARY_PATTERN =
  /^((he|she|it|that|there|here|what|who|where|when|why|how)'s|i'm|[a-z]+'(re|ll|ve|d))$/;

/** Returns what a contraction stands for, as in "he is" and "he has"; nothing for other text. */
export const listExpansions = (text) => {
  const word = text.toLowerCase();
  if (!word.includes("'")) return [];
  if (IRREGULAR_EXPANSIONS.has(word)) return IRREGULAR_EXPANSIONS.get(word);
  if (NEGATIVE_PATTERN.test(word)) return [`${word.slice(0, -"n't".length)} not`];
  if (!AUXILIARY_PATTERN.test(word)) return [];
  const [host, suffix] = word.split("'");
  return AUXILIARIES_BY_SUFFIX[suffix].map(
    (auxiliary) => `${host === 'i' ? 'I' : host} ${auxiliary}`,
  );
};

export const isContraction = (text) => listExpansions(text).length > 0;
