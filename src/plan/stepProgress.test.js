import { getActivityId } from './stepProgress';

test("a passed unit test counts as the day's lesson", () => {
  expect(getActivityId({ type: 'unit_test', correct: 12, total: 15 })).toBe('lesson');
});

test("a failed unit test does not count as the day's lesson", () => {
  expect(getActivityId({ type: 'unit_test', correct: 11, total: 15 })).toBe('failedTest');
});
