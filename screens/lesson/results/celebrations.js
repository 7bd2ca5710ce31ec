import { getSectionNumber } from '../../../src/course/courseRules';
import { getUnitPicture } from '../../../src/pictures/topicPictures';
import { isTestPassed } from '../../../src/progress/xp';

/** Each returns `hasConfetti`, a `sound` and the props of CelebrationHero, from a result's `context`. */
const CELEBRATIONS = {
  keepTrying: () => ({ tint: 'teal', cast: ['teacher', 'schoolboy'], pose: 'wave' }),
  good: () => ({ tint: 'teal', cast: ['worker', 'schoolgirl'], pose: 'wave' }),
  great: () => ({ tint: 'blue', cast: ['shopkeeper', 'student'], hasConfetti: true }),
  perfect: () => ({
    tint: 'yellow',
    cast: ['schoolgirl', 'grandfather'],
    pictures: ['star', 'star'],
    hasConfetti: true,
  }),
  unit: ({ unitId }) => ({
    tint: 'green',
    cast: ['teacher', 'officer'],
    pictures: ['trophy', getUnitPicture(unitId)],
    hasConfetti: true,
    sound: 'goal',
  }),
  section: ({ unitId }) => ({
    sectionNumber: getSectionNumber(unitId),
    cast: ['office-worker', 'grandfather'],
    pictures: ['crown', 'party-popper'],
    hasConfetti: true,
    sound: 'streak',
  }),
  testFailed: () => ({
    tint: 'blue',
    cast: ['teacher', 'schoolboy'],
    expression: 'neutral',
    pose: 'sad',
    sound: null,
  }),
};

const getScoreCelebration = ({ correct, total }) => {
  if (correct === total) return 'perfect';
  if (isTestPassed({ correct, total })) return 'great';
  return correct * 2 >= total ? 'good' : 'keepTrying';
};

/** Returns the celebration that the quiz's kind named, or else the one that its score earns. */
export const getCelebration = (result) => {
  const name = result.celebration ?? getScoreCelebration(result);
  return { name, sound: 'complete', ...CELEBRATIONS[name](result.context) };
};
