import { screen } from '@testing-library/react-native';

import { press, renderApp, typeText } from '../renderApp';

const searchDictionary = async (query) => {
  await renderApp({ isMetered: false });
  await press('Dictionary');
  await typeText('Search in Bangla or English', query);
};

test('a contraction is shown with its full form', async () => {
  await searchDictionary("book'll");

  expect(screen.getByText("book'll = book will")).toBeOnTheScreen();
});

test('an inflected Bangla word says which word was searched', async () => {
  await searchDictionary('সাহসের');

  expect(screen.getByText('Searched as “সাহস”')).toBeOnTheScreen();
});

test('a misspelt Bangla word offers the Bangla spelling', async () => {
  await searchDictionary('শাহস');

  expect(screen.getByText('No exact match. Did you mean “সাহস”?')).toBeOnTheScreen();
});

test('words that form no entry are said to be listed one by one', async () => {
  await searchDictionary('courage book');

  expect(screen.getByText('No entry for the whole. These are its parts.')).toBeOnTheScreen();
});
