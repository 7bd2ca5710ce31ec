import assert from 'node:assert/strict';
import { test } from 'node:test';

import { convertArpabetToIpa, listIpaReadings } from './ipa.mjs';

test('a one-syllable word has no stress mark', () => {
  assert.equal(convertArpabetToIpa('B UH1 K'), 'bʊk');
});

test('the stress mark precedes the whole onset cluster', () => {
  assert.equal(convertArpabetToIpa('IH0 K S P L EY1 N'), 'ɪkˈspleɪn');
});

test('a secondary stress before the primary one is marked', () => {
  assert.equal(convertArpabetToIpa('AH2 N D ER0 S T AE1 N D'), 'ˌʌndərˈstænd');
});

test('an r before a stressed vowel begins its syllable', () => {
  assert.equal(convertArpabetToIpa('ER0 AW1 N D'), 'əˈraʊnd');
});

test('the last of two primary stresses is the main one', () => {
  assert.equal(convertArpabetToIpa('TH ER1 T IY1 N'), 'ˌθɜrˈtin');
});

test('a heteronym has a reading for each pronunciation', () => {
  assert.deepEqual(listIpaReadings('Live').sort(), ['laɪv', 'lɪv']);
});

test('a word outside CMUdict has no readings', () => {
  assert.deepEqual(listIpaReadings('valueOf'), []);
});
