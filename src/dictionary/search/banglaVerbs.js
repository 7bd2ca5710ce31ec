import { VERB_TABLE } from './banglaData';
import { addValue } from './sortedTable';

const LAST_VOWEL_PATTERN = /[আএও\u09BE-\u09CC](?=[^\u09BE-\u09CC]*$)/;
const CLASS_NAMES_BY_LEMMA = new Map(VERB_TABLE.verbs);
// These have forms that do not begin with a root: গেল, এল, আয়, খাইয়ে, ছিল.
const IRREGULAR_LEMMAS = Object.keys({
  ...VERB_TABLE.irregularStems,
  ...VERB_TABLE.suppletiveTenses,
});

/** The verbs of the conjugation table, the most common first. */
export const VERB_LEMMAS = Array.from(CLASS_NAMES_BY_LEMMA.keys());

const replaceLastVowel = (root, replacements) =>
  root.replace(LAST_VOWEL_PATTERN, (vowel) => replacements[vowel] ?? vowel);

// লেখা has the low root লেখ and the high root লিখ; রাখা has the fronted root রেখ.
const buildRoots = (lemma) => {
  const { suffixes } = VERB_TABLE.classes[CLASS_NAMES_BY_LEMMA.get(lemma)];
  const low = lemma.slice(0, -suffixes.find((suffix) => lemma.endsWith(suffix)).length);
  const high = VERB_TABLE.unraisedVerbs.includes(lemma)
    ? low
    : replaceLastVowel(low, VERB_TABLE.highVowels);
  return { low, high, fronted: replaceLastVowel(high, VERB_TABLE.frontedVowels) };
};

// `templates` is a space-separated list, whose items are literal or "stemName+ending".
const expandTemplates = (templates, stems) =>
  templates
    .split(' ')
    .filter(Boolean)
    .flatMap((template) => {
      const [stemName, ending] = template.split('+');
      if (ending === undefined) return template;
      return expandTemplates(stems[stemName], stems).map((stem) => stem + ending);
    });

/** Returns `{ text, tense, person }` for each form of `lemma`. A non-finite form has no person. */
export const listVerbForms = (lemma) => {
  const stems = {
    lemma,
    ...buildRoots(lemma),
    ...VERB_TABLE.classes[CLASS_NAMES_BY_LEMMA.get(lemma)].stems,
    ...VERB_TABLE.irregularStems[lemma],
  };
  const tenses = { ...VERB_TABLE.tenses, ...VERB_TABLE.suppletiveTenses[lemma] };
  return Object.entries(tenses).flatMap(([tense, cells]) =>
    cells.flatMap((templates, personIndex) => {
      const person = cells.length > 1 ? VERB_TABLE.persons[personIndex] : undefined;
      return expandTemplates(templates, stems).map((text) => ({ text, tense, person }));
    }),
  );
};

// Conjugating every verb would block the thread, so each is conjugated when a query first needs it.
const lemmasByRoot = new Map();
const lemmasByForm = new Map();
const conjugatedLemmas = new Set();

const indexForms = (lemma) => {
  if (conjugatedLemmas.has(lemma)) return;
  conjugatedLemmas.add(lemma);
  listVerbForms(lemma).forEach(({ text }) => addValue(lemmasByForm, text, lemma));
};

const indexRoots = () => {
  VERB_LEMMAS.forEach((lemma) =>
    Object.values(buildRoots(lemma)).forEach((root) => addValue(lemmasByRoot, root, lemma)),
  );
  IRREGULAR_LEMMAS.forEach(indexForms);
};

/** Returns the verbs that have the normalized `word` as a form, the most common first. */
export const findVerbLemmas = (word) => {
  if (lemmasByRoot.size === 0) indexRoots();
  for (let length = 1; length <= word.length; length += 1) {
    lemmasByRoot.get(word.slice(0, length))?.forEach(indexForms);
  }
  return (lemmasByForm.get(word) ?? [])
    .slice()
    .sort((first, second) => VERB_LEMMAS.indexOf(first) - VERB_LEMMAS.indexOf(second));
};
