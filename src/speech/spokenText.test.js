import { buildSpokenText } from './spokenText';
import { splitIntoUtterances } from './voices';

test('a wrong example is announced in the same English utterance', () => {
  const text = buildSpokenText('- ✗ He **go** home.\n- ✓ He **goes** home.');

  expect(splitIntoUtterances(text)).toEqual([
    { text: 'Wrong: He go home.', language: 'en' },
    { text: 'Right: He goes home.', language: 'en' },
  ]);
});
