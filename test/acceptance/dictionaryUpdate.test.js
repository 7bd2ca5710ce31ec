import { randomBytes } from 'node:crypto';

import { act, screen } from '@testing-library/react-native';

import { HOUR_MS } from '../../utils/dhakaTime';
import { buildContent, buildWord } from '../fakes/content';
import { press, renderApp, returnAfter, typeText } from '../renderApp';

const UPDATE_TITLE = 'Update the dictionary';

const openOutdatedDictionary = async () => {
  const { backend, services } = await renderApp({ isMetered: false });
  await press('Dictionary');
  await act(async () => services.network.setState({ isMetered: true }));
  const content = buildContent();
  // Too many words for a patch, and too many compressed bytes for an unasked download.
  const addedWords = Array.from({ length: 1600 }, (_, number) =>
    buildWord(`word${number}`, 'শব্দ', { ipa: randomBytes(300).toString('hex') }),
  );
  backend.publishContent({ ...content, words: [...content.words, ...addedWords] });
  await returnAfter(25 * HOUR_MS);
};

test('an update that waits for Wi-Fi can be downloaded from the dictionary', async () => {
  await openOutdatedDictionary();

  await press(new RegExp(`^${UPDATE_TITLE}`));
  await typeText('Search in Bangla or English', 'word1599');

  expect(await screen.findByText('শব্দ')).toBeOnTheScreen();
});

test('a current dictionary offers no update', async () => {
  await renderApp({ isMetered: false });

  await press('Dictionary');

  expect(screen.queryByText(UPDATE_TITLE)).toBeNull();
});
