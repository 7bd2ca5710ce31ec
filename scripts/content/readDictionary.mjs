import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const getDefaultDirectory = () =>
  fileURLToPath(new URL('../../content/dictionary', import.meta.url));

const splitList = (cell = '') =>
  cell
    .split(',')
    .map((text) => text.trim())
    .filter(Boolean);

const parseRow = (row, frequencyBand) => {
  const [headword, pos, cefr, ipa, meaningBn, ...cells] = row.split('\t');
  const [firstEn, firstBn, secondEn, secondBn, forms, americanSpelling, ...linkCells] = cells;
  const [synonyms, antonyms, relatedWords] = linkCells;
  return {
    id: `${headword}:${pos}`,
    headword,
    pos,
    cefr,
    ipa,
    meaningBn,
    examples: [
      { textEn: firstEn, textBn: firstBn },
      { textEn: secondEn, textBn: secondBn },
    ].filter(({ textEn }) => textEn),
    inflectedForms: splitList(forms),
    ...(americanSpelling && { americanSpelling }),
    ...(synonyms && { synonyms: splitList(synonyms) }),
    ...(antonyms && { antonyms: splitList(antonyms) }),
    ...(relatedWords && { relatedWords: splitList(relatedWords) }),
    frequencyBand,
    audioUrl: null,
  };
};

/** Returns the dictionary's rows as the API's Word objects. `content:check` validates them. */
export const readDictionary = (directory = getDefaultDirectory()) =>
  readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.tsv'))
    .sort()
    .flatMap((fileName) =>
      readFileSync(path.join(directory, fileName), 'utf8')
        .split(/\r?\n/)
        .slice(1)
        .filter((row) => row.trim() !== '')
        .map((row) => parseRow(row, Number.parseInt(fileName, 10))),
    );
