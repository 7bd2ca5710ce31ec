import { GAP_MARKER } from '../exercises/types/fill';
import { listWords } from '../exercises/typing/slips';
import { countPassedSteps, getLastReviewDay, STEPS } from './cardSchedule';
import { listSynonyms, pickDistractors } from './distractors';

const MIN_SENTENCE_WORD_COUNT = 3;
const MAX_SENTENCE_WORD_COUNT = 14;
// "me / us", "as ... as" and "make up one's mind" are patterns, which nobody says or types whole.
const PATTERN_MARK = /\/|\.\.\.|…|\w.* (one's|oneself|someone|something)\b/;

const escapePattern = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/** Returns `sentence` with a gap for its one use of `form`; undefined if it has none or several. */
const cutGap = (sentence, form) => {
  const parts = sentence.textEn.split(
    new RegExp(`(^|[ "“])(${escapePattern(form)})(?![\\w'’-])`, 'i'),
  );
  if (parts.length !== 4) return undefined;
  const [textBefore, separator, answer, textAfter] = parts;
  return { ...sentence, answer, promptEn: textBefore + separator + GAP_MARKER + textAfter };
};

/** Returns the gaps for the text's own form, or else those for its inflected forms. */
const listGaps = ({ textEn, meaningBn, forms, sentences, isSentence }) => {
  if (isSentence) {
    const [longestWord] = listWords(textEn).sort((first, second) => second.length - first.length);
    const gap = listWords(textEn).length > 1 && cutGap({ textEn, textBn: meaningBn }, longestWord);
    return gap ? [gap] : [];
  }
  const usableSentences = sentences.filter((sentence) => {
    const { length } = listWords(sentence.textEn);
    return length >= MIN_SENTENCE_WORD_COUNT && length <= MAX_SENTENCE_WORD_COUNT;
  });
  const cutGaps = (form) => usableSentences.flatMap((sentence) => cutGap(sentence, form) ?? []);
  const isTranslated = ({ textBn }) => Boolean(textBn);
  const gaps = cutGaps(textEn);
  if (gaps.some(isTranslated)) return gaps.filter(isTranslated);
  // Only the translation tells which inflected form a gap needs.
  return gaps.length > 0 ? gaps : forms.flatMap(cutGaps).filter(isTranslated);
};

/** A card that has passed every step alternates the last two. */
export const getStep = (card, { isSentence }) => {
  // A whole sentence is harder to type than one gap in it.
  const steps = isSentence ? ['choose', 'hear', 'gap', 'type'] : STEPS;
  return steps[countPassedSteps(card)] ?? steps.at(-1 - (card.reviews.length % 2));
};

const buildMeaningQuestion = ({ textEn, meaningBn, audioUrl }, step, distractors) => ({
  type: step === 'hear' ? 'listen' : 'mcq',
  promptEn: textEn,
  promptBn: '',
  spokenText: textEn,
  audioUrl,
  options: [meaningBn, ...distractors.map((distractor) => distractor.meaningBn)],
  answer: [meaningBn],
});

const buildRecallQuestion = (text, gap, { distractors, synonyms }) => {
  const answer = gap?.answer ?? text.textEn;
  return {
    type: 'recall',
    inputMode: PATTERN_MARK.test(answer) && !text.isSentence ? 'choice' : 'typing',
    promptEn: gap?.promptEn ?? '',
    promptBn: text.meaningBn,
    options: [answer, ...distractors.map(({ textEn }) => textEn)],
    answer: [answer],
    synonyms,
    isSentence: text.isSentence && !gap,
  };
};

/** Returns the exercise of the card's step. `pool` holds the texts that supply wrong options. */
export const buildCardExercise = ({ text, card = { reviews: [] }, pool, day }) => {
  const distractors = pickDistractors(text, pool);
  const gaps = listGaps(text);
  const gap = gaps[Math.floor(card.reviews.length / 2) % gaps.length];
  let step = getStep(card, text);
  if (step === 'hear' && PATTERN_MARK.test(text.textEn)) step = 'choose';
  if (step === 'gap' ? !gap : distractors.length === 0) step = 'type';

  const isRecall = step === 'type' || step === 'gap';
  const question = isRecall
    ? buildRecallQuestion(text, step === 'gap' ? gap : undefined, {
        distractors,
        synonyms: listSynonyms(text, pool),
      })
    : buildMeaningQuestion(text, step, distractors);
  const example = text.isSentence ? undefined : gap;
  const lastDay = getLastReviewDay(card);
  return {
    id: text.source.cardId,
    ...question,
    explanationBn:
      example && step !== 'gap' ? [example.textEn, example.textBn].join('\n').trim() : undefined,
    reportTarget: text.reportTarget,
    card: {
      step,
      chunkId: text.source.chunkId,
      level: text.source.level,
      textEn: text.textEn,
      pos: text.pos,
      meaningBn: text.meaningBn,
      pronunciationBn: text.pronunciationBn,
      audioUrl: text.audioUrl,
      pictureKey: text.pictureKey,
      sentenceBn: step === 'gap' ? example?.textBn : undefined,
      passedStepCount: countPassedSteps(card),
      elapsedDayCount: lastDay === undefined ? undefined : Math.max(0, day - lastDay),
    },
  };
};
