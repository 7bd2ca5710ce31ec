/**
 * Declares a kind of quiz, which a feature lists in its `quizKinds`. Stored quizzes refer to `name`.
 *
 * - `attemptType`: the attempt that earns its XP, or null for no XP.
 * - `costsHearts`: a wrong answer costs a heart, and the quiz pauses at zero.
 * - `repeatsMissed`: each missed question returns once at the end, and then counts for nothing.
 * - `isFeedbackDeferred`: nothing shows whether an answer was right.
 * - `isRevisable`: answers come in any order through `reviseAnswer`, which calls no `onAnswer`.
 * - `playerRoute`: the screen that plays it. It receives {quizId, kind}.
 * - `resultsRoute`: the screen that replaces the player. It receives {result}.
 * - `adaptPlan(plan, state)`: returns the plan that a new quiz plays.
 * - `isDecided(quiz)`: ends the quiz before its last question.
 * - `onAnswer({quiz, exercise, answer, nowMs})`: returns an action or a synchronous thunk, which is
 *   stored together with the answer. `quiz` includes that answer. A repeated question calls nothing.
 * - `onFinish({quiz, score, nowMs})`: the same for the quiz's end, unless the learner left early.
 * - `onAbandon({quiz, nowMs})`: the same when the learner leaves early.
 * - `describeResult(quiz, score)`: returns further fields of the result, such as `celebration`.
 */
export const defineQuizKind = (kind) => ({
  attemptType: 'practice',
  costsHearts: false,
  repeatsMissed: false,
  isFeedbackDeferred: false,
  isRevisable: false,
  playerRoute: 'Player',
  resultsRoute: 'Results',
  adaptPlan: (plan) => plan,
  isDecided: () => false,
  ...kind,
});

export const getQuizKind = (features, name) => {
  const kind = features
    .flatMap((feature) => feature.quizKinds ?? [])
    .find((candidate) => candidate.name === name);
  if (!kind) throw new Error(`no feature declares a quiz kind with name=${name}`);
  return kind;
};

/** Whether each right answer earns XP on its own, so that leaving early keeps it. */
export const hasXpPerAnswer = ({ attemptType }) =>
  attemptType === 'practice' || attemptType === 'mistakes_drill';
