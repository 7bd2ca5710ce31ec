import { applyReplacements } from './normalizeText';

const compileSuffix = (words) =>
  new RegExp(`(\\s+(${words.trim().normalize('NFC').split(/\s+/).join('|')}))+$`, 'i');

// Learners type a question around the word: "honest meaning in bangla", "সাহস এর ইংরেজি কি".
const FRAME_REPLACEMENTS = [
  [/[?!"“”।:,]+/g, ' '],
  [/([a-z])([\u0980-\u09FF])/gi, '$1 $2'],
  [/^\s+|\s+$/g, ''],
  [
    /^(what(?: is|'s| does)? )?(the )?(bangla |bengali |english )?(meaning|english|bangla) (of|for) /i,
    '',
  ],
  [/^(what is|what's|what does|define|translate) /i, ''],
  [/\s+(in|into|to) (bangla|bengali|english)(\s+meaning)?$/i, ''],
  [
    compileSuffix(`
      meanings? means? mane ortho bangla bengali english ingreji er ki
      মানে অর্থ বাংলা ইংরেজি ইংরেজী ইংরেজিতে ইংলিশ এর শব্দের শব্দটির কি কী`),
    '',
  ],
];

/** Returns the word or phrase that `query` asks about, or `query` itself. */
export const removeFrame = (query) => applyReplacements(query, FRAME_REPLACEMENTS);
