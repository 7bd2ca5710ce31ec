import { screen } from '@testing-library/react-native';

import { submitChoice } from '../renderApp';
import { openJobTab } from '../renderBank';
import { pressAll } from '../renderQuiz';

test('a topic counts the questions that were seen, also when practice is left early', async () => {
  await openJobTab();
  await pressAll([/^Idioms/, /^Practise/]);

  await submitChoice('Right meaning');
  await pressAll(['Continue', 'Close', 'Leave']);

  expect(screen.getByText('1 of 3 seen, 1 right')).toBeOnTheScreen();
});

test('a revision note opens', async () => {
  await openJobTab();

  await pressAll([/^Idioms/, /^Colour idioms/]);

  expect(screen.getByText('লাল ফিতা মানে দেরি।')).toBeOnTheScreen();
});
