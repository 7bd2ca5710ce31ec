import { listRespellings } from './listRespellings';

const ENTRIES = [
  ['bag', 'bæɡ', 'bags'],
  ['box', 'bɑks', 'boxes'],
  ['light', 'laɪt', 'lights'],
  ['study', 'ˈstʌdi', 'studies'],
  ['stop', 'stɑp', 'stopped'],
  ['start', 'stɑrt', 'started'],
  ['call', 'kɔl', 'called'],
  ['drive', 'draɪv', 'driving'],
  ['long', 'lɔŋ', 'longer'],
  ['cheap', 'tʃip', 'cheapest'],
  ['mouse', 'maʊs', 'mice'],
  ['doe', 'doʊ', 'does'],
  ['company', 'ˈkʌmpəni'],
  ['it', 'ɪt'],
  ['IT', 'ˌaɪˈti'],
  ['two', 'tu'],
  ['year', 'jɪr'],
  ['refund', 'ˈrifʌnd'],
  ['refund', 'rɪˈfʌnd'],
].map(([headword, ipa, form]) => ({ headword, ipa, form }));

const lookUpWords = (spelling) =>
  ENTRIES.filter(({ headword, form }) => [headword.toLowerCase(), form].includes(spelling));

test.each([
  ['bags', 'ব্যাগজ'],
  ['boxes', '**ব**ক্সিজ'],
  ['lights', 'লাইটস'],
  ['studies', '**স্টা**ডিজ'],
  ['stopped', 'স্টপ্ট'],
  ['started', '**স্টা**র্টিড'],
  ['called', 'কল্ড'],
  ['driving', '**ড্রাই**ভিং'],
  ['longer', '**ল**ঙ্গার'],
  ['cheapest', '**চি**পেস্ট'],
  ['does', 'ডাজ'],
  ['company’s', '**কা**ম্পানিজ'],
  ['two-year', 'টু-ইয়ার'],
  ['“It,', 'ইট'],
])('%s is written "%s"', async (word, expected) => {
  expect(await listRespellings(word, lookUpWords)).toEqual([expected]);
});

test('a heteronym has each of its sounds', async () => {
  expect(await listRespellings('refund', lookUpWords)).toEqual(['**রি**ফান্ড', 'রি**ফান্ড**']);
});

test.each([
  ['an unlisted irregular form', 'mice'],
  ['a name', 'Rina'],
  ['an abbreviation', 'IT'],
  ['a dash', '—'],
])('%s has no respelling', async (_, word) => {
  expect(await listRespellings(word, lookUpWords)).toEqual([]);
});
