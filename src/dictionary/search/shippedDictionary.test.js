import { execFileSync } from 'node:child_process';

// Ranking depends on the whole dictionary, so these cases search the shipped rows.
const FIRST_HEADWORDS_BY_QUERY = {
  'to eat': 'eat',
  'a book': 'book',
  usefull: 'useful',
  grammer: 'grammar',
  wich: 'which',
  ansar: 'answer',
  ofen: 'often',
  onest: 'honest',
  becos: 'because',
  nolej: 'knowledge',
  sikret: 'secret',
  inglish: 'English',
  frend: 'friend',
  blak: 'black',
  burned: 'burn',
  goed: 'go',
  ﬁnd: 'find',
  "he'll": "he'll",
  "can't": "can't",
  'gave it up': 'give up',
  'took her time': "take one's time",
  'honest meaning': 'honest',
  'honest মানে কি': 'honest',
  'সাহস এর ইংরেজি': 'courage',
  'by all means': 'by all means',
  যাব: 'go',
  গিয়ে: 'go',
  খেয়েছি: 'eat',
  পাই: 'get',
  খেলছি: 'play',
  বাজারে: 'market',
  হাতে: 'hand',
  পায়ে: 'leg',
  বানান: 'spelling',
  kheyechi: 'eat',
  pani: 'water',
  bajare: 'market',
};

let headwordsByQuery;

beforeAll(() => {
  const output = execFileSync('npm', ['run', '-s', 'dictionary:search'], {
    input: Object.keys(FIRST_HEADWORDS_BY_QUERY).join('\n'),
    encoding: 'utf8',
  });
  const results = output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  headwordsByQuery = new Map(results.map(({ query, headwords }) => [query, headwords]));
}, 120000);

test.each(Object.entries(FIRST_HEADWORDS_BY_QUERY))('"%s" finds %s first', (query, headword) => {
  expect(headwordsByQuery.get(query)[0]).toBe(headword);
});
