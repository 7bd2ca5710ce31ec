import { convertArpabetToIpa, listIpaReadings } from './ipa.mjs';

test('a one-syllable word has no stress mark', () => {
  expect(convertArpabetToIpa('B UH1 K')).toBe('bʊk');
});

test('the stress mark precedes the whole onset cluster', () => {
  expect(convertArpabetToIpa('IH0 K S P L EY1 N')).toBe('ɪkˈspleɪn');
});

test('a secondary stress before the primary one is marked', () => {
  expect(convertArpabetToIpa('AH2 N D ER0 S T AE1 N D')).toBe('ˌʌndərˈstænd');
});

test('an r before a stressed vowel begins its syllable', () => {
  expect(convertArpabetToIpa('ER0 AW1 N D')).toBe('əˈraʊnd');
});

test('the last of two primary stresses is the main one', () => {
  expect(convertArpabetToIpa('TH ER1 T IY1 N')).toBe('ˌθɜrˈtin');
});

test('a heteronym has a reading for each pronunciation', () => {
  expect(listIpaReadings('Live').sort()).toEqual(['laɪv', 'lɪv']);
});

test('a word outside CMUdict has no readings', () => {
  expect(listIpaReadings('valueOf')).toEqual([]);
});
