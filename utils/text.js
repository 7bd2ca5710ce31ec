const BANGLA_DIGITS = '০১২৩৪৫৬৭৮৯';

export const countCodePoints = (text) => [...text].length;

export const hasBangla = (text) => /[\u0980-\u09FF]/.test(text);

export const convertToBanglaDigits = (text) => text.replace(/\d/g, (digit) => BANGLA_DIGITS[digit]);

export const convertToAsciiDigits = (text) =>
  text.replace(/[০-৯]/g, (digit) => BANGLA_DIGITS.indexOf(digit));

/** Removes the Markdown that content and teacher replies use, for read-aloud and sharing. */
export const stripMarkdown = (markdown) =>
  markdown
    .replace(/^[|:\- ]+$/gm, '')
    .replace(/^(#+|>|-) ?/gm, '')
    .replace(/ ?\| ?/g, ' ')
    .replace(/[*`]|~~|\\(?=\W)/g, '')
    .trim();

export const normalizeName = (text) => text.normalize('NFC').replace(/\s+/g, ' ').trim();
