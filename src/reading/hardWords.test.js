import { buildSmallIndex } from '../dictionary/search';
import { listHardWords } from './hardWords';

const ROWS = [
  ['flood', 'noun', 'A2'],
  ['money', 'noun', 'A1'],
  ['ravage', 'verb', 'C1', 'ravaged'],
  ['launder', 'verb', 'C1', 'laundering'],
  ['money laundering', 'noun', 'C1'],
  ['embankment', 'noun', 'B2'],
  ["he'd", 'modal', 'B1'],
];

test.each([
  ['a phrase in place of its hard word', 'They fight money laundering.', ['money laundering']],
  ['the hard part of a compound', 'A flood-ravaged town.', ['ravage']],
  ['the owner of a possessive', 'The embankment’s top.', ['embankment']],
  ['no contraction', 'Then he’d gone.', []],
  ['no word of a link', 'See https://example.com/embankment now.', []],
])('the hard words have %s', async (_, sentence, expectedHeadwords) => {
  const dictionary = await buildSmallIndex(
    ROWS.map(([headword, pos, cefr, form], frequencyBand) => ({
      id: `${headword}:${pos}`,
      headword,
      pos,
      cefr,
      meaningBn: 'অর্থ',
      inflectedForms: form ? [form] : [],
      frequencyBand,
    })),
  );

  const entries = listHardWords(dictionary, [sentence], 'A1');

  expect(entries.map(({ headword }) => headword)).toEqual(expectedHeadwords);
});
