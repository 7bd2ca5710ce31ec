import { EMPTY_GAP_OPTION, GAP_MARKER } from '../exercises/types/fill';
import { getItemLetter, replaceItems } from './paperParts';

const SENTENCE_END_PATTERN = /(?<!\b(?:Mr|Mrs|Ms|Dr|Md|[A-Z]))([.!?]["']?) +(?=["'A-Z{])/g;

export const formatGapAnswer = (answer) => (answer === EMPTY_GAP_OPTION ? '' : answer);

/** Returns the sentence of a `gaps` question that holds `item`, with its other gaps filled in. */
export const buildGapSentence = (question, item) => {
  const sentence = question.textEn
    .replace(SENTENCE_END_PATTERN, '$1\n')
    .split('\n')
    .find((text) => text.includes(`{${getItemLetter(item)}}`));
  return replaceItems(question, sentence, (other) =>
    other === item ? GAP_MARKER : formatGapAnswer(other.answers[0]),
  )
    .replace(/ {2,}/g, ' ')
    .trim();
};

/** Returns the row of a `table` question that holds `item`, as one line. */
export const buildTableLine = (question, item) => {
  const row = question.rows.find((cells) => cells.join().includes(`{${getItemLetter(item)}}`));
  return replaceItems(question, row.filter(Boolean).join(' · '), (other) =>
    other === item ? GAP_MARKER : other.answers[0],
  );
};
