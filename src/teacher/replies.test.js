import { getSpokenText, listSuggestionNames } from './replies';

test('a correction is read aloud without the errors that it lists', () => {
  const text = 'My changes:\n\n> He **goes**.\n\n- ~~go~~ → **goes**';

  expect(getSpokenText({ type: 'correction', text })).toBe('He goes.');
});

test('an explanation is read aloud whole', () => {
  expect(getSpokenText({ type: 'grammar', text: 'Use **for**.\n> for a year' })).toBe(
    'Use for.\nfor a year',
  );
});

test('nothing is suggested after a reply with the helplines', () => {
  expect(listSuggestionNames({ type: 'redirect', text: 'Call **999**, free.' })).toEqual([]);
});

test('a partly corrected sentence is not read aloud', () => {
  const text = 'Do not copy this yet.\n\n> He ~~go~~ **goes** for play.';

  expect(getSpokenText({ type: 'correction', text })).toBe('Do not copy this yet.');
});
