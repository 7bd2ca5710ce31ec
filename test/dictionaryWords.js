// Columns: headword, pos, cefr, meaningBn, inflected forms, American spelling. Most common first.
const ROWS = [
  ['go', 'verb', 'A1', 'যাওয়া', 'goes,went,gone,going'],
  ['good', 'adjective', 'A1', 'ভালো', 'better,best'],
  ['may', 'modal', 'A1', 'পারা (অনুমতি)'],
  ['book', 'noun', 'A1', 'বই, গ্রন্থ', 'books'],
  ['book', 'verb', 'A2', 'আগাম সংরক্ষণ করা', 'books,booked,booking'],
  ['child', 'noun', 'A1', 'শিশু; সন্তান', 'children'],
  ['house', 'noun', 'A1', 'বাড়ি', 'houses'],
  ['write', 'verb', 'A1', 'লেখা', 'writes,wrote,written,writing'],
  ['colour', 'noun', 'A1', 'রং', 'colours', 'color'],
  ['tomorrow', 'adverb', 'A1', 'কাল'],
  ['May', 'noun', 'A1', 'মে মাস'],
  ['mango', 'noun', 'A1', 'আম', 'mangoes'],
  ['receive', 'verb', 'A2', 'পাওয়া, গ্রহণ করা', 'receives,received,receiving'],
  ['knowledge', 'noun', 'A2', 'জ্ঞান'],
  ['suddenly', 'adverb', 'A2', 'হঠাৎ'],
  ['boil', 'verb', 'A2', 'ফোটানো', 'boils,boiled,boiling'],
  ['café', 'noun', 'A2', 'ক্যাফে', 'cafés'],
  ['courage', 'noun', 'B1', 'সাহস'],
  ['bookshop', 'noun', 'B1', 'বই বিক্রির দোকান', 'bookshops'],
  ['recite', 'verb', 'B2', 'আবৃত্তি করা', 'recites,recited,reciting'],
  ['rally', 'noun', 'B2', 'র\u200D্যালি', 'rallies'],
  ['jujube', 'noun', 'B2', 'কুল', 'jujubes'],
  ['boo', 'verb', 'C1', 'দুয়ো দেওয়া', 'boos,booed,booing'],
];

/** Returns a small dictionary, rarest word first, so that tests cannot rely on the input order. */
export const createWords = () =>
  ROWS.map(([headword, pos, cefr, meaningBn, forms, americanSpelling], frequencyBand) => ({
    id: `${headword}:${pos}`,
    headword,
    pos,
    cefr,
    meaningBn,
    inflectedForms: forms?.split(',') ?? [],
    americanSpelling,
    frequencyBand,
    chunkId: 'words-1',
  })).reverse();
