import vectors from '../../server/internal/teacher/engine/bangla/data/vectors.json';
import { respellInBangla } from './respellInBangla';

test.each(vectors.respellings)('%s /%s/ is written "%s"', (headword, ipa, expected) => {
  expect(respellInBangla({ headword, ipa })).toBe(expected);
});
