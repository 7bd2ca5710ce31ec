import { screen } from '@testing-library/react-native';

import Picture from '../../src/ui/Picture';
import { buildContent } from '../fakes/content';
import { press, renderApp } from '../renderApp';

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
