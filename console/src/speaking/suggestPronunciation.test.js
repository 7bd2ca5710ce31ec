import { expect, test } from 'vitest';

import { suggestPronunciation } from './suggestPronunciation';

const ENTRIES_BY_SPELLING = {
  new: [{ headword: 'new', ipa: 'nu' }],
  harvest: [{ headword: 'harvest', ipa: 'ˈhɑrvəst' }],
  chairs: [{ headword: 'chair', ipa: 'tʃɛr' }],
  live: [
    { headword: 'live', ipa: 'lɪv' },
    { headword: 'live', ipa: 'laɪv' },
  ],
};

test.each([
  ['respells headwords without stress marks', 'New harvest!', 'নিউ হারভেস্ট'],
  ['leaves an inflected form to the editor', 'new chairs', 'নিউ chairs'],
  ['leaves a word with two sounds to the editor', 'live', 'live'],
  ['leaves an unknown word to the editor', 'new Rina', 'নিউ Rina'],
])('a suggestion %s', async (_, textEn, expectedText) => {
  const lookUpWords = async (spelling) => ENTRIES_BY_SPELLING[spelling] ?? [];

  expect(await suggestPronunciation(textEn, lookUpWords)).toBe(expectedText);
});
