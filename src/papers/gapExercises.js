import { EMPTY_GAP_OPTION } from '../exercises/types/fill';
import { maskLetters } from '../exercises/types/recall';
import { buildGapSentence } from './gapSentences';
import { ARTICLE_OPTIONS, buildItemId, hasOneGap, listAllQuestions } from './paperParts';

const MAX_WRONG_OPTION_COUNT = 3;

/** Whether a wrong answer to `item` can be asked again as one sentence, without its paper. */
export const canBeDrilled = ({ type, isOpen }, item) =>
  type === 'gaps' || (type === 'sentences' && !isOpen && hasOneGap(item));

/** "No word" cannot be typed, so such a gap is a choice among the question's other answers. */
const listOptions = ({ skill, items }, { answers }) => {
  if (skill === 'articles') return ARTICLE_OPTIONS;
  if (answers[0] !== EMPTY_GAP_OPTION) return [];
  const wrongOptions = items
    .map((other) => other.answers[0].toLowerCase())
    .filter((option) => !answers.includes(option));
  return [EMPTY_GAP_OPTION, ...[...new Set(wrongOptions)].slice(0, MAX_WRONG_OPTION_COUNT)];
};

/** Out of its passage or box, a gap allows words that are not listed, so a cue narrows it to one that is. */
const buildCue = ({ skill, isOpen }, { hintEn, answers: [answer] }) => {
  // The first letter and length of an article would give it away.
  if (skill === 'articles' || answer === EMPTY_GAP_OPTION) return hintEn;
  if (hintEn && !isOpen) return hintEn;
  const mask = maskLetters(answer).replace(/_/g, '·');
  return hintEn ? `${hintEn}: ${mask}` : mask;
};

const buildExercise = (paper, question, item) => {
  const isGap = question.type === 'gaps';
  const sentence = isGap ? buildGapSentence(question, item) : item.promptEn;
  const cue = isGap || question.wordBox?.length > 0 ? buildCue(question, item) : item.hintEn;
  const id = buildItemId(paper.id, item);
  return {
    id,
    type: 'fill',
    promptEn: cue ? `${sentence} (${cue.replace(/[()]/g, '')})` : sentence,
    promptBn: '',
    options: listOptions(question, item),
    answer: item.answers,
    audioUrl: null,
    explanationBn: item.explanationBn,
    reportTarget: { targetType: 'exam_paper', targetId: id },
  };
};

/** Returns the gaps of `paper` as the course's `fill` exercises, for the Mistakes drill. */
export const listGapExercises = (paper) =>
  listAllQuestions(paper).flatMap((question) =>
    question.items
      .filter((item) => canBeDrilled(question, item))
      .map((item) => buildExercise(paper, question, item)),
  );
