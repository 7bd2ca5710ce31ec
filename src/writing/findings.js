// A tracked finding is the API's finding with `start` and `end` as string indexes into the current
// text, the `original` text of its span, and `isStale` once its sentence was changed elsewhere.

const SENTENCE_END_PATTERN = /[.!?\n]/;

/** Converts the API's findings, whose offsets count code points. */
export const locateFindings = (text, findings) => {
  const codePoints = [...text];
  const getIndex = (offset) => codePoints.slice(0, offset).join('').length;
  return findings.map((finding, id) => {
    const [start, end] = [getIndex(finding.start), getIndex(finding.end)];
    return { ...finding, id, start, end, original: text.slice(start, end), isStale: false };
  });
};

/** Returns `open`, `fixed` (the span is our replacement) or `changed` (it is the learner's own). */
export const getFindingStatus = (text, { start, end, original, replacement }) => {
  const spanText = text.slice(start, end);
  if (spanText === original) return 'open';
  return spanText.trim() === replacement?.trim() ? 'fixed' : 'changed';
};

export const listOpenFindings = (text, findings) =>
  findings.filter((finding) => getFindingStatus(text, finding) === 'open');

/** Returns the range of `before` that `after` replaces, and the text in its place. */
const findEdit = (before, after) => {
  const sharedLength = Math.min(before.length, after.length);
  let start = 0;
  while (start < sharedLength && before[start] === after[start]) start += 1;
  let suffixLength = 0;
  while (
    start + suffixLength < sharedLength &&
    before.at(-1 - suffixLength) === after.at(-1 - suffixLength)
  )
    suffixLength += 1;
  const insertedText = after.slice(start, after.length - suffixLength);
  return { start, end: before.length - suffixLength, insertedText };
};

const shiftFinding = (finding, distance) => ({
  ...finding,
  start: finding.start + distance,
  end: finding.end + distance,
});

/** An edit beside a span is part of it only if it attaches characters to the span. */
const isTouching = (finding, { start, end, insertedText }) =>
  (start < finding.end && end > finding.start) ||
  (start === finding.end && /^\S/.test(insertedText)) ||
  (end === finding.start && /\S$/.test(insertedText));

const isInSameSentence = (text, finding, edit) => {
  const textBetween =
    edit.start >= finding.end
      ? text.slice(finding.end - 1, edit.start)
      : text.slice(edit.end, finding.start);
  return !SENTENCE_END_PATTERN.test(textBetween);
};

/** Widens the span where the learner has typed the rest of the replacement beside it, as "a " before "farmer". */
const absorbReplacement = (text, finding) => {
  const { start, end, replacement } = finding;
  const offset = replacement?.indexOf(text.slice(start, end)) ?? -1;
  const isTyped = offset >= 0 && offset <= start && text.startsWith(replacement, start - offset);
  const isWholeWord = offset === 0 || !/\w/.test(text.charAt(start - offset - 1));
  return isTyped && isWholeWord && start < end
    ? { ...finding, start: start - offset, end: start - offset + replacement.length }
    : finding;
};

/** Moves `findings` from the text `before` one edit to the text `after` it. An overwritten one is dropped. */
export const trackEdit = (findings, before, after) => {
  if (before === after) return findings;
  const edit = findEdit(before, after);
  const distance = after.length - before.length;
  const isFixAttempt = findings.some((finding) => isTouching(finding, edit));

  const moveFinding = (finding) => {
    if (!isTouching(finding, edit)) {
      const isStale = finding.isStale || (!isFixAttempt && isInSameSentence(before, finding, edit));
      return { ...shiftFinding(finding, edit.end <= finding.start ? distance : 0), isStale };
    }
    // One character more on each side allows for the space that is deleted with a word.
    if (edit.start < finding.start - 1 || edit.end > finding.end + 1) return [];
    return {
      ...finding,
      start: Math.min(finding.start, edit.start),
      end: Math.max(finding.end, edit.end) + distance,
    };
  };
  return findings.flatMap(moveFinding).map((finding) => absorbReplacement(after, finding));
};

/** Returns the {text, findings} after the span of the finding with `id` becomes `spanText`. */
export const replaceSpan = ({ text, findings }, id, spanText) => {
  const { start, end } = findings.find((finding) => finding.id === id);
  const distance = spanText.length - (end - start);
  return {
    text: text.slice(0, start) + spanText + text.slice(end),
    findings: findings.map((finding) =>
      finding.id === id
        ? { ...finding, end: end + distance }
        : shiftFinding(finding, finding.id > id ? distance : 0),
    ),
  };
};

/** Splits `text` into consecutive {text, finding} parts, where `finding` is undefined between the spans. */
export const splitByFindings = (text, findings) => {
  const parts = [];
  let index = 0;
  for (const finding of findings) {
    const start = Math.max(index, finding.start);
    const end = Math.max(start, finding.end);
    parts.push({ text: text.slice(index, start) }, { text: text.slice(start, end), finding });
    index = end;
  }
  return [...parts, { text: text.slice(index) }].filter((part) => part.text);
};
