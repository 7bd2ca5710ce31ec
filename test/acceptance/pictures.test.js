import { screen } from '@testing-library/react-native';

import Picture from '../../src/ui/Picture';
import { HOUR_MS } from '../../utils/dhakaTime';
import { buildContent } from '../fakes/content';
import { press, renderApp, returnAfter, typeText } from '../renderApp';

const MANGO_SVG = '<svg viewBox="0 0 32 32"><circle r="9" fill="#FCD53F"/></svg>';

const countMangoPictures = () =>
  screen.UNSAFE_queryAllByType(Picture.type).filter(({ props }) => props.picture === MANGO_SVG)
    .length;

const renderCourse = (pictureSets) => renderApp({ content: { ...buildContent(), pictureSets } });

const openUnit = async () => {
  await press('Learn');
  await press(/^Unit 1,/);
};

test("a new word's picture shows offline, because it was downloaded with its unit", async () => {
  const { setOnline } = await renderCourse([
    { id: 1, words: [{ textEn: 'mango', svg: MANGO_SVG }] },
  ]);
  await setOnline(false);
  await openUnit();
  const countBeforeLesson = countMangoPictures();

  await press(/Every type/);

  expect(countMangoPictures() - countBeforeLesson).toBe(1);
});

test("another unit's picture of the same word is not shown", async () => {
  await renderCourse([{ id: 2, words: [{ textEn: 'mango', svg: MANGO_SVG }] }]);
  await openUnit();

  await press(/Every type/);

  expect(screen.getByText('mango')).toBeOnTheScreen();
  expect(countMangoPictures()).toBe(0);
});

describe("a dictionary entry's picture", () => {
  // Unit 9 is beyond the units that download unasked. "courage" is the Word of the Day.
  const buildPictureSets = (wordId) => [
    { id: 9, words: [{ textEn: 'courage', wordId, svg: MANGO_SVG }] },
  ];

  const renderWithPicture = (wordId) => renderCourse(buildPictureSets(wordId));

  const downloadDictionary = async () => {
    await press('Dictionary');
    await press(/^Download \(/);
  };

  const openFromSearch = async () => {
    await typeText('Search in Bangla or English', 'courage');
    await press(/^courage, noun/);
  };

  test("is fetched without its unit's other pictures", async () => {
    const { backend } = await renderWithPicture('courage:noun');

    await press(/courage/);

    expect(countMangoPictures()).toBe(1);
    expect(backend.requests.filter(({ url }) => url.includes('chunk=pictures-9'))).toEqual([]);
  });

  test("shows offline after the dictionary's download", async () => {
    const { setOnline } = await renderWithPicture('courage:noun');
    await downloadDictionary();
    await setOnline(false);

    await openFromSearch();

    expect(countMangoPictures()).toBe(1);
  });

  test('can be downloaded for a dictionary that came without pictures', async () => {
    const { backend } = await renderCourse([]);
    await downloadDictionary();
    backend.publishContent({ ...buildContent(), pictureSets: buildPictureSets('courage:noun') });
    await returnAfter(25 * HOUR_MS);

    await press(/^Download the word pictures/);
    await openFromSearch();

    expect(countMangoPictures()).toBe(1);
  });

  test.each([
    ['another part of speech', 'courage:verb'],
    ['no entry', undefined],
  ])('is absent if the picture is linked to %s', async (_, wordId) => {
    await renderWithPicture(wordId);
    await downloadDictionary();

    await openFromSearch();

    expect(screen.getByRole('heading', { name: 'courage' })).toBeOnTheScreen();
    expect(countMangoPictures()).toBe(0);
  });
});
