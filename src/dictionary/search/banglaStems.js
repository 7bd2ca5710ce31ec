import { normalizeBangla } from './normalizeText';

const splitWords = (text) => normalizeBangla(text).split(' ');

const EMPHATIC_ENDINGS = splitWords('ই ও');
const CASE_ENDINGS = splitWords('র ের য়ের এর কে েরকে রে ে য় য়ে তে েতে');
const NUMBER_ENDINGS = splitWords(
  'টি টা টুকু খানা খানি গুলো গুলি গুলা রা েরা য়েরা দের দেরকে গণ সমূহ জন ভাবে',
);
const VERB_ENDINGS = splitWords(`
  ি ো ে েন িস ুন ন ই ও য় তে লে ার ব বো বে বেন বি ল লো লাম লেন ত তো তাম তেন
  ছি ছ ছো ছে ছেন ছিল ছিলে ছিলাম ছিলেন চ্ছি চ্ছ চ্ছো চ্ছে চ্ছেন চ্ছিল চ্ছিলে চ্ছিলাম চ্ছিলেন
  েছি েছ েছো েছে েছেন েছিল েছিলে েছিলাম েছিলেন য়ে য়েছি য়েছ য়েছো য়েছে য়েছেন য়েছিল য়েছিলাম য়েছিলেন
  িয়ে িয়েছি িয়েছ িয়েছে িয়েছেন িয়েছিল িয়েছিলাম িয়েছিলেন িনি েনি েননি
`);
const VERBAL_NOUN_ENDINGS = splitWords('া ওয়া ানো');
const IRREGULAR_ROOTS = { গে: 'যা', গি: 'যা', এস: 'আস', এন: 'আন' };

// Conjugation raises a root's vowel: লেখা gives লিখি, শোনা gives শুনি, রাখা gives রেখে.
const LOWERED_VOWELS = { 'ি': 'ে', 'ু': 'ো', 'ে': 'া', উ: 'ও' };

const removeEndings = (word, endings) =>
  endings
    .filter((ending) => word.endsWith(ending) && word.length - ending.length >= 1)
    .map((ending) => word.slice(0, -ending.length));

const listVerbalNouns = (word) =>
  removeEndings(word, VERB_ENDINGS)
    .flatMap((root) => [
      IRREGULAR_ROOTS[root] ?? root,
      root.replace(/[িুেউ](?=[^িুেউ ]*$)/, (vowel) => LOWERED_VOWELS[vowel]),
    ])
    .flatMap((root) => VERBAL_NOUN_ENDINGS.map((ending) => (root + ending).replace('াা', 'া')));

/**
 * Returns the dictionary forms that normalized `text` may inflect, the likeliest first. The list
 * overgenerates, so the caller keeps only the forms that are in the index.
 */
export const listBanglaStems = (text) => {
  const withoutEmphasis = [text, ...removeEndings(text, EMPHATIC_ENDINGS)];
  const withoutCase = withoutEmphasis.flatMap((word) => [
    word,
    ...removeEndings(word, CASE_ENDINGS),
  ]);
  const nouns = withoutCase.flatMap((word) => [word, ...removeEndings(word, NUMBER_ENDINGS)]);
  const stems = [...nouns, ...withoutEmphasis.flatMap(listVerbalNouns)];
  return Array.from(new Set(stems)).filter((stem) => stem !== text && stem.length > 1);
};
