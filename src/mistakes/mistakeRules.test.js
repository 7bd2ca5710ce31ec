import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../test/propertyOptions';
import { applyCorrectAnswer, applyWrongAnswer, getDueDate } from './mistakeRules';

const nowMs = Date.parse('2027-01-13T17:59:00Z');
const answerWrongly = (mistake) =>
  applyWrongAnswer(mistake, { exerciseId: 'a', chunkId: 'unit-1', nowMs });
const applyAnswers = (answers) =>
  answers.reduce(
    (mistake, isCorrect) =>
      isCorrect ? applyCorrectAnswer(mistake, nowMs) : answerWrongly(mistake),
    answerWrongly(),
  );

test('a new mistake is due at the start of the next Dhaka day', () => {
  expect(answerWrongly().dueAt).toBe('2027-01-13T18:00:00.000Z');
});

test.each([
  [[true], '2027-01-16'],
  [[true, true], '2027-01-20'],
])('after the answers %j a mistake is due on %s', (answers, date) => {
  expect(getDueDate(applyAnswers(answers))).toBe(date);
});

test('a wrong answer raises wrongCount and resets correctStreak', () => {
  expect(applyAnswers([true, true, false])).toMatchObject({ wrongCount: 2, correctStreak: 0 });
});

test('a mistake is resolved exactly when its last three answers are correct', () => {
  fc.assert(
    fc.property(fc.array(fc.boolean()), (answers) => {
      expect(applyAnswers(answers).resolved).toBe(answers.slice(-3).join() === 'true,true,true');
    }),
    PROPERTY_OPTIONS,
  );
});
