import { readdirSync, readFileSync } from 'node:fs';

import { BADGES } from '../badges/badgeRules';
import { createI18n, mergeTranslations } from '../i18n/createI18n';
import { formatNumber } from '../i18n/format';
import { TRANSLATIONS } from './features';

const bn = mergeTranslations(TRANSLATIONS, 'bn');
const en = mergeTranslations(TRANSLATIONS, 'en');

const listKeys = (resources) =>
  Object.entries(resources).flatMap(([key, value]) =>
    typeof value === 'string' ? [key] : listKeys(value).map((child) => `${key}.${child}`),
  );

const listSourceFiles = (directory) =>
  readdirSync(directory, { recursive: true })
    .filter((name) => /(?<!\.test)\.js$/.test(name))
    .map((name) => `${directory}/${name}`);

const findMissingKeys = (keys) =>
  keys.filter(
    (key) => !listKeys(en).some((existingKey) => [key, `${key}_other`].includes(existingKey)),
  );

test('Bangla and English have the same keys', () => {
  expect(listKeys(bn)).toEqual(listKeys(en));
});

test('no two features define the same group of texts', () => {
  const groupNames = TRANSLATIONS.flatMap((translations) => Object.keys(translations.en));

  expect(groupNames).toEqual([...new Set(groupNames)]);
});

test('every translation key written in the source exists', () => {
  const keyPattern = new RegExp(`'((?:${Object.keys(en).join('|')})\\.[\\w.]+)'`, 'g');
  const sourceText = ['screens', 'src']
    .flatMap(listSourceFiles)
    .map((file) => readFileSync(file, 'utf8'))
    .join('');

  expect(findMissingKeys([...sourceText.matchAll(keyPattern)].map(([, key]) => key))).toEqual([]);
});

test('every badge has a name and a criterion', () => {
  expect(
    findMissingKeys(
      BADGES.flatMap(({ id, metric }) => [`badges.names.${id}`, `badges.criteria.${metric}`]),
    ),
  ).toEqual([]);
});

test('the Bangla interface writes numbers in Bangla digits', () => {
  expect(createI18n(TRANSLATIONS).t('hearts.label', { count: 0 })).toBe('০টি হার্ট');
});

test.each([
  ['bn', '১২,৩৪,৫৬৭'],
  ['en', '1,234,567'],
])('1234567 is grouped for %s as %s', (language, text) => {
  expect(formatNumber(1234567, language)).toBe(text);
});

test.each(['ফ্রিজ', 'অপরাহ্ণ', 'বিবেচনাধীন', 'ঐচ্ছিক', 'যতিচিহ্ন'])(
  'the Bangla interface avoids the unclear word %s',
  (word) => {
    expect(JSON.stringify(bn)).not.toContain(word);
  },
);
