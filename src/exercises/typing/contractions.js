const SUBJECTS = 'i|you|he|she|it|we|they|there';
const IS_OR_HAS_PATTERN = /\b(he|she|it|that|there|here|what|who|where|how)'s\b/g;
const WOULD_OR_HAD_PATTERN = /'d\b/g;
const PERFECT_MARKERS = 'already|been|better|gone|got|had|just';

const UNAMBIGUOUS_REPLACEMENTS = [
  [/\bcannot\b/g, 'can not'],
  [/\bcan't\b/g, "cann't"],
  [/\bwon't\b/g, "willn't"],
  [/\bshan't\b/g, "shalln't"],
  [/\baren't i\b/g, 'am i not'],
  // In a question the full form follows the subject: "didn't they" is "did they not".
  [new RegExp(`n't (${SUBJECTS})\\b`, 'g'), ' $1 not'],
  [/n't\b/g, ' not'],
  [/\blet's\b/g, 'let us'],
  [/'m\b/g, ' am'],
  [/'re\b/g, ' are'],
  [/'ve\b/g, ' have'],
  [/'ll\b/g, ' will'],
  [new RegExp(`${IS_OR_HAS_PATTERN.source}(?= (${PERFECT_MARKERS})\\b)`, 'g'), '$1 has'],
  [new RegExp(`'d(?= (${PERFECT_MARKERS})\\b)`, 'g'), ' had'],
];

/** Returns each way to write lower-case `text` in full, with the commonest reading first. */
export const listExpansions = (text) => {
  const expandedText = UNAMBIGUOUS_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
  return ['$1 is', '$1 has'].flatMap((isOrHas) =>
    [' would', ' had'].map((wouldOrHad) =>
      expandedText.replace(IS_OR_HAS_PATTERN, isOrHas).replace(WOULD_OR_HAD_PATTERN, wouldOrHad),
    ),
  );
};
