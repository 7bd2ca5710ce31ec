// Keyboards encode the same visible text in several ways. Each replacement gives the NFC form.
const BANGLA_REPLACEMENTS = [
  [/\u09A4\u09CD\u200D/g, '\u09CE'],
  [/[\u200B-\u200D\uFEFF]/g, ''],
  [/\u0985\u09BE/g, '\u0986'],
  [/\u09C7\u09BE/g, '\u09CB'],
  [/\u09C7\u09D7/g, '\u09CC'],
  [/\u0981([\u09BE-\u09CC])/g, '$1\u0981'],
  [/\u09DC/g, '\u09A1\u09BC'],
  [/\u09DD/g, '\u09A2\u09BC'],
  [/\u09DF/g, '\u09AF\u09BC'],
  [/[^\u0980-\u09FF]+/g, ' '],
];

const ENGLISH_REPLACEMENTS = [
  [/[\u0300-\u036F\u200B-\u200D\uFEFF'‘’ʼ`.]/g, ''],
  [/[^a-z0-9]+/g, ' '],
];

/** Applies each `[pattern, replacement]` pair to `text`, in order. */
export const applyReplacements = (text, replacements) =>
  replacements.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );

export const hasBanglaScript = (text) => /[\u0980-\u09FF]/.test(text);

/** Returns the search key of Bangla text: its words in one encoding, separated by one space. */
export const normalizeBangla = (text) => applyReplacements(text, BANGLA_REPLACEMENTS).trim();

/** Returns the search key of Latin text: lower-case letters and digits, without accents or ligatures. */
export const normalizeEnglish = (text) =>
  /^[a-z]*$/.test(text)
    ? text
    : applyReplacements(text.normalize('NFKD').toLowerCase(), ENGLISH_REPLACEMENTS).trim();

export const normalizeApostrophes = (text) => text.replace(/[‘’ʼ`´]/g, "'");
