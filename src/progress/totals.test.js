import fc from 'fast-check';

import vectors from '../../server/testdata/progress-vectors.json';
import { buildAttempt } from '../../dev/fakes/storedState';
import { PROPERTY_OPTIONS } from '../../test/propertyOptions';
import { listGoalDates, mergeTotals, summarizeAttempts } from './totals';

test('goals met at 17:59Z and 18:01Z are two days', () => {
  const attempts = ['2027-01-13T17:59:00Z', '2027-01-13T18:01:00Z'].map((completedAt) =>
    buildAttempt({ completedAt }),
  );

  expect(listGoalDates(summarizeAttempts(attempts))).toEqual(['2027-01-13', '2027-01-14']);
});

test('raising the goal later in a day does not undo that day', () => {
  const attempts = [20, 50].map((dailyGoalXp) =>
    buildAttempt({ dailyGoalXp, correct: 5, completedAt: '2027-01-13T06:00:00Z' }),
  );

  expect(listGoalDates(summarizeAttempts(attempts))).toEqual(['2027-01-13']);
});

test('totals are the same however the attempts are split and ordered', () => {
  const attempt = fc
    .record({
      daysAgo: fc.nat(3),
      correct: fc.nat(10),
      lessonId: fc.constantFrom('a', 'b'),
      dailyGoalXp: fc.constantFrom(10, 50),
    })
    .map(buildAttempt);

  fc.assert(
    fc.property(fc.array(attempt), fc.array(attempt), (first, second) => {
      expect(mergeTotals(summarizeAttempts(second), summarizeAttempts(first))).toEqual(
        summarizeAttempts([...first, ...second]),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test.each(vectors.totals)('$name', ({ attempts, days, results }) => {
  expect(summarizeAttempts(attempts)).toEqual({ days, results });
  expect(summarizeAttempts(attempts.toReversed())).toEqual({ days, results });
});
