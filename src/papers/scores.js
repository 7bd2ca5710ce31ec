import { sumValues } from '../../utils/arrays';
import { roundMarks } from './marking/markQuestion';

const WEAK_FRACTION = 0.7;

/** Adds up `scores`, each from calculateScore. `marks` and `maximum` join the app's and the learner's. */
export const sumScores = (scores) => {
  const sumField = (name) => roundMarks(sumValues(scores.map((score) => score[name])));
  const [appMarks, appMaximum] = [sumField('appMarks'), sumField('appMaximum')];
  const [selfMarks, selfMaximum] = [sumField('selfMarks'), sumField('selfMaximum')];
  return {
    appMarks,
    appMaximum,
    selfMarks,
    selfMaximum,
    marks: roundMarks(appMarks + selfMarks),
    maximum: roundMarks(appMaximum + selfMaximum),
  };
};

/** Returns one sum for each question type, with its `skill`, in the paper's order. */
export const sumScoresBySkill = (scores) =>
  [...new Set(scores.map(({ skill }) => skill))].map((skill) => ({
    skill,
    ...sumScores(scores.filter((score) => score.skill === skill)),
  }));

export const calculateFraction = ({ marks, maximum }) => marks / maximum;

export const sortWeakestFirst = (scores) =>
  [...scores].sort((first, second) => calculateFraction(first) - calculateFraction(second));

/** Returns the skill of the lowest of `scores`, or undefined if all are good. */
export const findWeakSkill = (scores) =>
  sortWeakestFirst(scores).find((score) => calculateFraction(score) < WEAK_FRACTION)?.skill;

/** Returns a Map from each skill to its scores in `attempts`, oldest first. */
export const groupHistoryBySkill = (attempts) => {
  const historyBySkill = new Map();
  for (const score of attempts.flatMap(({ scores }) => sumScoresBySkill(scores)))
    historyBySkill.set(score.skill, [...(historyBySkill.get(score.skill) ?? []), score]);
  return historyBySkill;
};

/** Returns `up`, `down` or `level`, or undefined without a `previousScore`. */
export const calculateTrend = (score, previousScore) => {
  if (!previousScore) return undefined;
  const change = roundMarks(calculateFraction(score) - calculateFraction(previousScore));
  if (change === 0) return 'level';
  return change > 0 ? 'up' : 'down';
};
