import { buildIndexParts, buildSmallIndex, openIndexInBatches } from './index';

// Columns: headword, pos, inflected forms. Most common first.
const ROWS = [
  ['be', 'verb', 'is,am'],
  ['have', 'verb', 'has'],
  ['I', 'pronoun'],
  ['she', 'pronoun'],
  ['not', 'adverb'],
  ['will', 'noun'],
  ['will', 'modal'],
  ['do', 'verb'],
  ['see', 'verb', 'saw'],
  ['give', 'verb', 'gave'],
  ['put', 'verb'],
  ['take', 'verb', 'took'],
  ['up', 'adverb'],
  ['book', 'noun', 'books'],
  ['book', 'verb', 'books'],
  ['child', 'noun', 'children'],
  ['ill', 'adjective'],
  ['shell', 'noun'],
  ['email', 'noun'],
  ['saw', 'noun'],
  ['give up', 'phrasal verb', 'gave up'],
  ['put on', 'phrasal verb'],
  ['put out', 'phrasal verb'],
  ["take one's time", 'idiom', "took one's time"],
  ["I'll", 'modal'],
  ["don't", 'verb'],
  ['a.m.', 'adverb'],
];

let index;

beforeAll(async () => {
  const words = ROWS.map(([headword, pos, forms], frequencyBand) => ({
    id: `${headword}:${pos}`,
    headword,
    pos,
    meaningBn: 'অর্থ',
    inflectedForms: forms?.split(',') ?? [],
    frequencyBand,
  }));
  index = await openIndexInBatches(await buildIndexParts(words), { yieldToEventLoop: () => {} });
});

// Brackets mark the tapped word.
const tapWord = (sentence) => {
  const [before, text, after] = sentence.split(/[[\]]/);
  return index.findInContext({ text, before, after });
};

const listIds = ({ entries }) => entries.map(({ id }) => id);

describe('contractions', () => {
  test('a tap gives the contraction, then its parts', () => {
    expect(listIds(tapWord('[I’ll] go'))).toEqual(["I'll:modal", 'I:pronoun', 'will:modal']);
  });

  test('one without an entry still gives its parts', () => {
    expect(listIds(tapWord("[She'll] go"))).toEqual(['she:pronoun', 'will:modal']);
  });

  test('one with two readings names both', () => {
    expect(tapWord("[she's] here").contraction.expansions).toEqual(['she is', 'she has']);
  });

  test('the word with the same letters is not a contraction', () => {
    expect(listIds(tapWord('she is [ill]'))).toEqual(['ill:adjective']);
  });

  test('a search without the apostrophe finds the contraction', () => {
    expect(index.search('dont').contraction).toEqual({ text: "don't", expansions: ['do not'] });
  });

  test('one without an entry is not taken for another headword', () => {
    expect(index.findByHeadword("she'll")).toEqual([]);
  });
});

describe('phrases', () => {
  test.each([
    ['she [gave] it up.', 'give up:phrasal verb'],
    ['she gave it [up].', 'give up:phrasal verb'],
    ['she [gave] up', 'give up:phrasal verb'],
    ['[Put] your shoes on.', 'put on:phrasal verb'],
    ['she [took] her time', "take one's time:idiom"],
  ])('"%s" offers %s first', (sentence, id) => {
    expect(tapWord(sentence).entries[0]).toMatchObject({ id, matchType: 'phrase' });
  });

  test('the word itself follows its phrase', () => {
    expect(listIds(tapWord('she [gave] it up'))[1]).toBe('give:verb');
  });

  test('a preposition with its own object is not a particle', () => {
    expect(listIds(tapWord('[Put] the book on the table.'))).toEqual(['put:verb']);
  });

  test('the "out" of "out of" is not a particle', () => {
    expect(listIds(tapWord('[Put] the book out of reach.'))).toEqual(['put:verb']);
  });

  test('a phrase does not cross punctuation', () => {
    expect(listIds(tapWord('she [gave], up to a point'))).toEqual(['give:verb']);
  });
});

describe('single words', () => {
  test.each([
    ['I read a [book].', 'book:noun'],
    ['Please [book] a seat.', 'book:verb'],
    ['I [saw] a bird.', 'see:verb'],
    ['He cut it with a [saw].', 'saw:noun'],
    ["the [children's] room", 'child:noun'],
    ['an [e-mail]', 'email:noun'],
  ])('"%s" offers %s first', (sentence, id) => {
    expect(listIds(tapWord(sentence))[0]).toBe(id);
  });

  test('an unlisted compound gives its parts', () => {
    expect(listIds(tapWord('a [child-book]'))).toEqual(['child:noun', 'book:noun']);
  });

  test('an unlisted form is marked as a guess', () => {
    expect(tapWord('two [childs]').entries).toMatchObject([
      { id: 'child:noun', matchType: 'misspelt' },
    ]);
  });
});

test("a small index ranks a common word's form above a rare headword", async () => {
  const verb = { pos: 'verb', cefr: 'A1', meaningBn: 'পড়া' };
  const smallIndex = await buildSmallIndex([
    { ...verb, id: 'fall:verb', headword: 'fall', inflectedForms: ['fell'], frequencyBand: 2 },
    { ...verb, id: 'fell:verb', headword: 'fell', inflectedForms: [], frequencyBand: 60 },
  ]);

  expect(smallIndex.findInContext({ text: 'fell' }).entries[0].headword).toBe('fall');
});

test('a dotted abbreviation is not the word with the same letters', () => {
  expect(listIds(tapWord('at 5 [a.m.] today'))).toEqual(['a.m.:adverb']);
});
