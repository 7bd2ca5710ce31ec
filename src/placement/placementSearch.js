import { sumValues } from '../../utils/arrays';
import { UNIT_TEST_SIZE } from '../course/courseRules';
import { countCorrect } from '../player/quiz';
import { isTestPassed } from '../progress/xp';

export const MAX_QUESTION_COUNT = 25;
export const LAST_TESTED_SECTION = 7;

const SEARCH_QUESTION_COUNT = MAX_QUESTION_COUNT - UNIT_TEST_SIZE;
const MIN_PASS_PROBABILITY = 0.12;
const LIKELY_PROBABILITY = 0.55;

/** A learner's level is the last section that they know. Beginners are commonest. */
const LEVEL_WEIGHTS = [3, 2, 1.5, 1, 1, 1, 1, 1];

// An unknown section's question is still guessed now and then, and the next section's more often.
const getCorrectProbability = (level, sectionNumber) => {
  if (sectionNumber <= level) return 0.92;
  return sectionNumber === level + 1 ? 0.6 : 0.38;
};

/** Returns the function that gives the probability, after `answers`, that a section is known. */
const estimateKnowledge = (answers, firstSection) => {
  const weights = LEVEL_WEIGHTS.map((weight, level) =>
    answers.reduce(
      (product, { sectionNumber, isCorrect }) => {
        const probability = getCorrectProbability(level, sectionNumber);
        return product * (isCorrect ? probability : 1 - probability);
      },
      level < firstSection - 1 ? 0 : weight,
    ),
  );
  return (sectionNumber) => sumValues(weights.slice(sectionNumber)) / sumValues(weights);
};

const listSections = (firstSection) =>
  Array.from(
    { length: LAST_TESTED_SECTION - firstSection + 1 },
    (_, index) => firstSection + index,
  );

export const scoreSection = (answers, sectionNumber) => {
  const sectionAnswers = answers.filter((answer) => answer.sectionNumber === sectionNumber);
  return { correct: countCorrect(sectionAnswers), total: sectionAnswers.length };
};

/** Returns the section of whose test `answers` hold a full pass, if there is one. */
export const findPassedSection = (answers) =>
  listSections(1).find((sectionNumber) => {
    const score = scoreSection(answers, sectionNumber);
    return score.total === UNIT_TEST_SIZE && isTestPassed(score);
  });

/** Returns the highest section that the learner probably knows, if there is one. */
export const findLikelySection = (answers, firstSection) => {
  const getProbability = estimateKnowledge(answers, firstSection);
  return listSections(firstSection).findLast(
    (section) => getProbability(section) >= LIKELY_PROBABILITY,
  );
};

const canStillPass = (answers, sectionNumber) => {
  const { correct, total } = scoreSection(answers, sectionNumber);
  const remainingCount = UNIT_TEST_SIZE - total;
  return (
    remainingCount <= MAX_QUESTION_COUNT - answers.length &&
    isTestPassed({ correct: correct + remainingCount, total: UNIT_TEST_SIZE })
  );
};

/**
 * Returns the section of the next question, or undefined to end. `answers` are {sectionNumber,
 * isCorrect}, and `firstSection` is the lowest one not yet passed. Ten questions search for the
 * level. The rest complete one section's test, toward which its earlier questions count.
 */
export const findNextSection = (answers, firstSection) => {
  if (findPassedSection(answers)) return undefined;
  const getProbability = estimateKnowledge(answers, firstSection);
  const candidates = listSections(firstSection).filter(
    (section) => canStillPass(answers, section) && getProbability(section) >= MIN_PASS_PROBABILITY,
  );
  if (answers.length < SEARCH_QUESTION_COUNT) {
    const measureCertainty = (section) => Math.abs(getProbability(section) - 0.5);
    return candidates.sort(
      (first, second) => measureCertainty(first) - measureCertainty(second),
    )[0];
  }
  return (
    candidates.findLast((section) => getProbability(section) >= LIKELY_PROBABILITY) ?? candidates[0]
  );
};
