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
  ['respells headwords with their stress', 'New harvest!', 'নিউ **হার**ভেস্ট'],
  ['respells an inflected form', 'new chairs', 'নিউ চেয়ার্জ'],
  ['gives the article its usual form', 'The harvest', 'দ্য **হার**ভেস্ট'],
  ['leaves a word with two sounds to the editor', 'live', 'live'],
  ['leaves an unknown word to the editor', 'new Rina', 'নিউ Rina'],
])('a suggestion %s', async (_, textEn, expectedText) => {
  const lookUpWords = async (spelling) => ENTRIES_BY_SPELLING[spelling] ?? [];

  expect(await suggestPronunciation(textEn, lookUpWords)).toBe(expectedText);
});
