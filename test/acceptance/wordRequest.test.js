import { act, screen } from '@testing-library/react-native';

import { buildContent } from '../fakes/content';
import { press, renderApp, returnAfter, typeText, waitUntilIdle } from '../renderApp';

const SEARCH_LABEL = 'Search in Bangla or English';
const TWO_MINUTES_MS = 120_000;

const openRequestForm = async () => {
  await press('Dictionary');
  await typeText(SEARCH_LABEL, 'zebu');
  await press('Ask us to add this word');
};

const publishWord = (backend) => {
  const content = buildContent();
  const word = { ...content.words[0], id: 'zebu-noun', headword: 'zebu', inflectedForms: [] };
  backend.publishContent({ ...content, words: [...content.words, word] });
  backend.database.accounts
    .flatMap(({ wordRequests }) => wordRequests)
    .forEach((request) => Object.assign(request, { status: 'added', wordId: word.id }));
};

/** Downloads the dictionary on Wi-Fi, then moves to mobile data, where content refreshes only daily. */
const renderOnMobileData = async () => {
  const app = await renderApp({ isMetered: false });
  await openRequestForm();
  await act(async () => app.services.network.setState({ isMetered: true }));
  return app;
};

const renderAddedRequest = async () => {
  const { backend } = await renderOnMobileData();
  await press('Send request');
  await press('Done');
  publishWord(backend);
  await returnAfter(TWO_MINUTES_MS);
  await press('Profile');
  await waitUntilIdle();
};

test('a request says Added once an editor has published its word', async () => {
  await renderAddedRequest();

  expect(screen.getByText('Added')).toBeOnTheScreen();
});

test('search finds the word of a request that says Added', async () => {
  await renderAddedRequest();

  await press('Dictionary');
  await typeText(SEARCH_LABEL, 'zebu');

  expect(screen.getByRole('button', { name: /^zebu, noun/ })).toBeOnTheScreen();
});

test('asking for a word that is newer than the downloaded dictionary opens its entry', async () => {
  const { backend } = await renderOnMobileData();
  publishWord(backend);

  await press('Send request');
  await waitUntilIdle();

  expect(screen.getByRole('heading', { name: 'zebu' })).toBeOnTheScreen();
});
