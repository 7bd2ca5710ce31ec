import { distance } from 'fastest-levenshtein';

import { askAgain, gradeChoice } from '../grades';
import { matchTyped } from '../typing/matchTyped';
import { isSameText, removeCaseAndPunctuation } from '../typing/sameText';
import { isKnownWord, listWords } from '../typing/slips';
import { GAP_MARKER } from './fill';

const MAX_MISSPELLING_DISTANCE = 2;

const fillGap = ({ promptEn }, text) =>
  promptEn ? promptEn.replace(GAP_MARKER, () => text || GAP_MARKER) : text;

/** Keeps each word's first letter and length: "good night" gives "g___ n____". */
export const maskLetters = (text) => text.replace(/\B[a-z]/gi, '_');

const gradeRecall = (exercise, response) => {
  const { answer, synonyms, hint, isSentence } = exercise;
  const match = matchTyped(response, [answer[0], fillGap(exercise, answer[0])], {
    isTested: (word) => !isSentence && listWords(answer[0]).includes(word),
  });
  if (match) return { isCorrect: true, ...match };

  const [typedText, expectedText] = [response, answer[0]].map(removeCaseAndPunctuation);
  const isEnglish = listWords(typedText).every(isKnownWord);
  const isMisspelt = !isEnglish && distance(typedText, expectedText) <= MAX_MISSPELLING_DISTANCE;
  if (typedText === '' || isMisspelt) return { isCorrect: false };
  const isSynonym = synonyms.some((synonym) => isSameText(response, synonym));
  if (!hint) return askAgain('typing', isSynonym ? 'synonym' : 'letters');
  if (isEnglish && maskLetters(typedText) === maskLetters(expectedText))
    return askAgain('choice', 'options');
  return isSynonym ? askAgain('typing', hint) : { isCorrect: false };
};

/**
 * A review card's English, typed from `promptBn`, alone or into the gap of `promptEn`. No list has
 * every English word that a Bangla meaning allows. So another word brings the masked answer, and
 * another word that also fits the mask brings `options`. It is never published.
 */
export const recallType = {
  inputMode: 'typing',
  describePrompt: ({ promptBn }) => ({ titleKey: 'player.typeAnswer', speech: promptBn }),
  graders: { typing: gradeRecall, choice: gradeChoice },
  formatSentence: fillGap,
};
