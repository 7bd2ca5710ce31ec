/** The fields of an entry that list other headwords. */
export const LINK_FIELDS = [
  { source: 'synonyms', label: 'Synonyms' },
  { source: 'antonyms', label: 'Antonyms' },
  { source: 'relatedWords', label: 'Word family' },
];
