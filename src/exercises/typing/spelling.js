// Each pattern captures the text around the letters in which American spelling differs.
const BRITISH_REPLACEMENTS = [
  [
    /\b((?:dis|un)?(?:arm|behavi|col|endeav|fav|flav|harb|hon|hum|lab|neighb|od|rum|sav|vap))or/g,
    '$1our',
  ],
  [/(cent|fib|lit|met|theat)er(s?)\b/g, '$1re$2'],
  [
    /(apolog|author|civil|critic|emphas|fertil|memor|minim|modern|organ|real|recogn|special|summar|util)iz/g,
    '$1is',
  ],
  [/(anal|paral)yz/g, '$1ys'],
  [/\b(cancel|label|model|quarrel|signal|travel)(ed|ing|ers?)\b/g, '$1l$2'],
  [/\b(defen|licen|offen)se/g, '$1ce'],
  [/\b(catalog|dialog)(s?)\b/g, '$1ue$2'],
  [/\b(burn|dream|learn|spoil)ed\b/g, '$1t'],
  [/\b(smel|spel|spil)led\b/g, '$1t'],
  [/\bprogram(s?)\b/g, 'programme$1'],
  [/\bpractic(ed|ing)\b/g, 'practis$1'],
  [/\bairplane/g, 'aeroplane'],
  [/\bgray\b/g, 'grey'],
  [/\bjewelry\b/g, 'jewellery'],
  [/\bplow/g, 'plough'],
  [/\b(enrol|fulfil)l\b/g, '$1'],
  [/\bskillful/g, 'skilful'],
];

/** Converts the American spellings in lower-case `text` to British ones. */
export const convertToBritishSpelling = (text) =>
  BRITISH_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
