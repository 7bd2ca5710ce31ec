import { countCodePoints } from '../../utils/text';

export const MAX_OWN_TEXT_LENGTH = 10_000;

const INVISIBLE_PATTERN = /[\u00AD\u200B\u2060\uFEFF]/g;
const LIGATURE_PATTERN = /[\uFB00-\uFB06]/g;
const LINK_PATTERN = /https?:\/\/\S+/g;

/** Undoes what copying from a PDF, a web page or Windows does to a text. */
export const cleanOwnText = (text) =>
  text
    .normalize('NFC')
    .replace(INVISIBLE_PATTERN, '')
    .replace(LIGATURE_PATTERN, (ligature) => ligature.normalize('NFKC'))
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/([A-Za-z]-)\n(?=[a-z])/g, '$1')
    .replace(/([^\n.!?:])\n(?=[a-z](?![.)]))/g, '$1 ')
    .trim();

/** Returns why a cleaned `text` cannot be read: `empty`, `tooLong`, `onlyLink` or `noEnglish`; or null. */
export const findOwnTextProblem = (text) => {
  if (text === '') return 'empty';
  if (countCodePoints(text) > MAX_OWN_TEXT_LENGTH) return 'tooLong';
  const textWithoutLinks = text.replace(LINK_PATTERN, '');
  if (textWithoutLinks.trim() === '') return 'onlyLink';
  return /[A-Za-z]/.test(textWithoutLinks) ? null : 'noEnglish';
};
