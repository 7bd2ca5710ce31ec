import vectors from '../../server/testdata/progress-vectors.json';
import { calculateAttemptXp } from './xp';

test.each(vectors.xp)(
  'a $type with $correct of $total correct earns $xp XP',
  ({ xp, ...attempt }) => {
    expect(calculateAttemptXp(attempt)).toBe(xp);
  },
);
