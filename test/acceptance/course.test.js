import { screen } from '@testing-library/react-native';

import { buildAttempt } from '../../dev/fakes/storedState';
import { readUnits } from '../../dev/fixtures/contentFiles';
import { buildContent } from '../fakes/content';
import { findControl, press, renderApp } from '../renderApp';

const renderUnitMap = async (passedUnitCount) => {
  const openAttempts = Array.from({ length: passedUnitCount }, (_, index) =>
    buildAttempt({ type: 'unit_test', lessonId: `unit-${index + 1}-test`, correct: 12, total: 15 }),
  );
  await renderApp({
    content: { ...buildContent(), units: readUnits() },
    slices: { progress: { openAttempts } },
  });
  await press('Learn');
};

test('after 63 passed tests the map opens at unit 64, in the last named section', async () => {
  await renderUnitMap(63);

  expect(findControl('Unit 64, Debate and Final Review, available')).toBeOnTheScreen();
  expect(screen.getAllByText('Career and Examinations')).not.toHaveLength(0);
});

test('a locked unit says which test opens it', async () => {
  await renderUnitMap(0);

  await press(/^Unit 2, .*, locked$/);

  expect(screen.getByText('Pass the Unit 1 test to open this one.')).toBeOnTheScreen();
});

test("the map's banner counts the passed units of the current section", async () => {
  await renderUnitMap(13);

  expect(screen.getByText('5 of 8 done')).toBeOnTheScreen();
});

test('a finished course opens the map at its last unit', async () => {
  await renderUnitMap(64);

  expect(findControl('Unit 64, Debate and Final Review, completed')).toBeOnTheScreen();
});

test('the map leaves distant units unrendered', async () => {
  await renderUnitMap(0);

  expect(screen.queryByLabelText(/^Unit 64,/)).not.toBeOnTheScreen();
});
