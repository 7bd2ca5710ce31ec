import { expect, test } from 'vitest';

import { describeField, isWithinField } from './problems';

test('a field path is described with positions that count from 1', () => {
  expect(describeField('lessons.0.exercises.11.promptBn')).toBe(
    'Lesson 1 › Exercise 12 › Prompt in Bangla',
  );
});

test('exercise 10 is not within exercise 1', () => {
  expect(isWithinField('exercises.10.answer', 'exercises.1')).toBe(false);
});
