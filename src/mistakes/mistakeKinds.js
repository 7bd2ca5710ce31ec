import { defineQuizKind } from '../player/defineQuizKind';
import { recordCorrectAnswer, recordWrongAnswer } from './mistakesSlice';

/** A quiz kind's `onAnswer` that creates a Mistake, or starts it again, for a wrong answer. */
export const recordMistake = ({ exercise: { id, chunkId }, answer, nowMs }) =>
  answer.isCorrect ? null : recordWrongAnswer({ exerciseId: id, chunkId, nowMs });

export const mistakesDrillKind = defineQuizKind({
  name: 'mistakesDrill',
  attemptType: 'mistakes_drill',
  onAnswer: (event) =>
    recordMistake(event) ??
    recordCorrectAnswer({ exerciseId: event.exercise.id, nowMs: event.nowMs }),
});

/** Practice before the due date, where a right answer changes nothing. */
export const mistakesPracticeKind = defineQuizKind({
  name: 'mistakesPractice',
  attemptType: null,
  onAnswer: recordMistake,
});
