import { buildContent } from '../../test/fakes/content';
import { buildIndexParts, openIndex } from '../dictionary/search';
import { buildWordQuizPlan } from './wordQuiz';

const openWords = async (words) =>
  openIndex(
    await buildIndexParts(
      words.map((word) => ({ ...word, chunkId: 'words-0' })),
      { yieldToEventLoop: async () => {} },
    ),
  );

test('a missed word comes first in the next quiz of its level', async () => {
  const index = await openWords(buildContent().words);

  const { exercises } = buildWordQuizPlan({
    index,
    source: 'A2',
    bookmarkedIds: [],
    missedWordIds: ['book:noun'],
  });

  expect(exercises[0].id).toBe('book:noun');
});

test('a synonym is never a distractor', async () => {
  const [book, courage] = buildContent().words;
  const index = await openWords([
    book,
    courage,
    { ...courage, id: 'bravery:noun', headword: 'bravery', meaningBn: 'বীরত্ব, সাহস' },
  ]);

  const { exercises } = buildWordQuizPlan({
    index,
    source: 'bookmarks',
    bookmarkedIds: ['courage:noun'],
    missedWordIds: [],
  });

  expect(exercises[0].options).toEqual(['সাহস', 'বই']);
});

const buildBookmarkQuiz = async (extraWords, bookmarkedIds) => {
  const { words } = buildContent();
  const buildWord = ([headword, meaningBn]) => ({
    ...words[0],
    id: headword,
    headword,
    meaningBn,
    cefr: 'A1',
  });
  const index = await openWords([...words, ...extraWords.map(buildWord)]);
  return buildWordQuizPlan({ index, source: 'bookmarks', bookmarkedIds, missedWordIds: [] });
};

test("distractors come from the word's own level", async () => {
  const words = [
    ['puppy', 'কুকুরছানা'],
    ['cat', 'বিড়াল'],
    ['cow', 'গরু'],
    ['hen', 'মুরগি'],
  ];

  const { exercises } = await buildBookmarkQuiz(words, ['puppy']);

  expect(new Set(exercises[0].options)).toEqual(new Set(['কুকুরছানা', 'বিড়াল', 'গরু', 'মুরগি']));
});

test('a bookmarked adult word is never asked', async () => {
  const { exercises } = await buildBookmarkQuiz([['beer', 'বিয়ার']], ['beer', 'book:noun']);

  expect(exercises.map(({ id }) => id)).toEqual(['book:noun']);
});
