import { convertToRecall } from '../exercises/exerciseTypes';
import { recordMistake } from '../mistakes/mistakeKinds';
import { defineQuizKind } from '../player/defineQuizKind';
import { countCorrect } from '../player/quiz';
import { selectResults } from '../progress/progressSelectors';
import { isTestPassed } from '../progress/xp';
import { getUnitStatus, UNITS_PER_SECTION } from './courseRules';

const FIRST_RECALL_UNIT_ID = 17;

/** From FIRST_RECALL_UNIT_ID, a review lesson or a replayed one types what it can, with no word cards. */
const adaptLessonPlan = (plan, state) => {
  const { unitId, isReview } = plan.context;
  const isReplay = Boolean(selectResults(state)[plan.sourceId]);
  if (unitId < FIRST_RECALL_UNIT_ID || !(isReview || isReplay)) return plan;
  return {
    ...plan,
    exercises: plan.exercises.map(convertToRecall),
    newWords: isReplay ? [] : plan.newWords,
  };
};

export const lessonKind = defineQuizKind({
  name: 'lesson',
  attemptType: 'lesson',
  costsHearts: true,
  repeatsMissed: true,
  adaptPlan: adaptLessonPlan,
  onAnswer: recordMistake,
});

const isPassImpossible = ({ answers, queue }) => {
  const wrongCount = answers.length - countCorrect(answers);
  return !isTestPassed({ correct: queue.length - wrongCount, total: queue.length });
};

const getTestCelebration = ({ context: { unitId } }, score) => {
  if (!isTestPassed(score)) return 'testFailed';
  return unitId % UNITS_PER_SECTION === 0 ? 'section' : 'unit';
};

export const unitTestKind = defineQuizKind({
  name: 'unitTest',
  attemptType: 'unit_test',
  costsHearts: true,
  isDecided: isPassImpossible,
  onAnswer: recordMistake,
  describeResult: (quiz, score) => ({ celebration: getTestCelebration(quiz, score) }),
});

/** A learner who jumps ahead has not been taught these exercises, so they make no Mistakes. */
export const sectionTestKind = defineQuizKind({
  ...unitTestKind,
  name: 'sectionTest',
  costsHearts: false,
  adaptPlan: (plan, state) => {
    const isJump = getUnitStatus(selectResults(state), plan.context.unitId) === 'locked';
    return { ...plan, context: { ...plan.context, isJump } };
  },
  onAnswer: (event) => (event.quiz.context.isJump ? null : recordMistake(event)),
});
