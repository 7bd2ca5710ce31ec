const LESSON_BASE_XP = 10;
const PERFECT_LESSON_BONUS_XP = 5;
const UNIT_TEST_XP = 20;

export const DAILY_GOALS_XP = [10, 20, 30, 50];
export const PASS_PERCENT = 80;

export const calculatePercent = ({ correct, total }) => Math.round((correct * 100) / total);

export const isTestPassed = ({ correct, total }) => correct * 100 >= total * PASS_PERCENT;

export const calculateAttemptXp = ({ type, correct, total }) => {
  if (type === 'unit_test') return isTestPassed({ correct, total }) ? UNIT_TEST_XP : 0;
  if (type === 'mistakes_drill' || type === 'practice') return correct;
  return LESSON_BASE_XP + correct + (correct === total ? PERFECT_LESSON_BONUS_XP : 0);
};
