import { listRespellings, trimPunctuation } from '../../src/dictionary/listRespellings';
import { buildPronunciation, removeStress } from '../../src/dictionary/respellInBangla';

/** Returns the `lookUpWords` of listRespellings for the rows of readDictionary. */
export const createWordLookup = (words) => {
  const wordsBySpelling = new Map();
  for (const word of words)
    for (const form of [word.headword, ...word.inflectedForms]) {
      const spelling = form.toLowerCase();
      wordsBySpelling.set(spelling, [...(wordsBySpelling.get(spelling) ?? []), word]);
    }
  return (spelling) => wordsBySpelling.get(spelling) ?? [];
};

/** `writtenText` chooses among a heteronym's respellings, and is kept for a capitalised word that has none. */
const chooseRespelling = (word, writtenText, respellings) => {
  if (respellings.length === 1) return respellings[0];
  if (respellings.includes(writtenText)) return writtenText;
  const matches = respellings.filter((text) => removeStress(text) === writtenText);
  if (matches.length === 1) return matches[0];
  if (respellings.length > 0)
    throw new Error(`word=${word} has several sounds; write one of ${respellings.join(', ')}`);
  if (/^[a-z]/.test(trimPunctuation(word)))
    throw new Error(`word=${word} has no sound; add it to the dictionary or to formSounds.json`);
  if (!writtenText) throw new Error(`word=${word} is a name; write its sound`);
  return writtenText;
};

/** Returns the pronunciation fields of a phrase or dialogue line. It throws if a word needs the author's choice. */
export const derivePronunciation = async (line, lookUpWords) => {
  const words = line.textEn.trim().split(/\s+/);
  const writtenTexts = (line.stressedPronunciationBn ?? line.pronunciationBn ?? '').split(' ');
  const texts = await Promise.all(
    words.map(async (word, index) =>
      chooseRespelling(
        word,
        writtenTexts.length === words.length ? writtenTexts[index] : '',
        await listRespellings(word, lookUpWords),
      ),
    ),
  );
  return buildPronunciation(texts.join(' '));
};
