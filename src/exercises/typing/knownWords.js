import knownWords from '../../../assets/knownWords.json';

// scripts/buildKnownWords.mjs describes the format.
const { prefixLength, groups } = knownWords;

const listSuffixes = (prefix) => {
  const groupHeader = ` ${prefix}:`;
  const headerIndex = groups.indexOf(groupHeader);
  if (headerIndex === -1) return [];
  const startIndex = headerIndex + groupHeader.length;
  return groups.slice(startIndex, groups.indexOf(' ', startIndex)).split(',');
};

/** Whether lower-case `word` is in assets/knownWords.json. */
export const isDictionaryWord = (word) =>
  listSuffixes(word.slice(0, prefixLength)).includes(word.slice(prefixLength));
