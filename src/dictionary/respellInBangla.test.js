import vectors from '../../server/internal/teacher/engine/bangla/data/vectors.json';
import { respellInBangla, respellWordByWord } from './respellInBangla';

test.each(vectors.respellings)('%s /%s/ is written "%s"', (headword, ipa, expected) => {
  expect(respellInBangla({ headword, ipa })).toBe(expected);
});

test('a word-by-word respelling is empty unless each English word has its own', () => {
  expect(respellWordByWord({ headword: 'well-paid', ipa: 'wɛl peɪd' })).toBe('');
});
