import { readdirSync, readFileSync } from 'node:fs';

import { createTitleSearch } from './searchTitles';

const DIRECTORY = 'content/model-answers';
const searchTitles = createTitleSearch(
  readdirSync(DIRECTORY).flatMap((name) =>
    JSON.parse(readFileSync(`${DIRECTORY}/${name}`, 'utf8')),
  ),
);

test.each([
  ['paragraph on a rainy day', 'paragraph', 'A Rainy Day'],
  ['dialogue between doctor and patient', 'dialogue', 'A Doctor and a Patient'],
  ['loadshedding', 'dialogue', 'Load-shedding'],
  ['load shedding paragraph', 'paragraph', 'Load-shedding'],
  ['pohela boishakh paragraph', 'paragraph', 'Pahela Baishakh'],
  ['traffic jam.', 'paragraph', 'Traffic Jam'],
  ['trafic jam report', 'report', 'Traffic Jams in Dhaka'],
  ['যানজট অনুচ্ছেদ', 'paragraph', 'Traffic Jam'],
  ['janjot', 'paragraph', 'Traffic Jam'],
  ['শীতের সকাল', 'paragraph', 'A Winter Morning'],
  ['application for testimonial', 'application', 'For a Testimonial'],
  ['my favorite teacher essay', 'composition', 'My Favourite Teacher'],
  ['sister’s wedding', 'letter', "Inviting a Friend to Your Sister's Wedding"],
  ['thirsty cr', 'story', 'The Thirsty Crow'],
])('"%s" first finds the %s "%s"', (query, category, title) => {
  expect(searchTitles(query)[0]).toMatchObject({ category, title });
});

test("a category's name alone lists that category", () => {
  expect(new Set(searchTitles('চিঠি').map(({ category }) => category))).toEqual(
    new Set(['letter']),
  );
});

test('a topic without a model answer finds nothing', () => {
  expect(searchTitles('paragraph on zzyzx')).toEqual([]);
});
