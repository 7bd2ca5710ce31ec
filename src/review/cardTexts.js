import {
  buildCourseSource,
  buildEntrySource,
  buildPhraseSource,
  buildUnlinkedCardId,
  removeNotes,
} from './cardSources';

// A card's text is {source, textEn, meaningBn, allMeaningsBn, forms, sentences, reportTarget}, and
// where its content has them: pos, ipa, audioUrl, pronunciationBn, synonyms, aliasId and pictureKey.

const MAX_SHOWN_MEANING_COUNT = 2;

/** Returns the first synonyms of the first sense. A comma inside brackets separates nothing. */
const shortenMeaning = (meaningBn) =>
  meaningBn
    .split(/; ?(?![^(]*\))/)[0]
    .split(/, ?(?![^(]*\))/)
    .slice(0, MAX_SHOWN_MEANING_COUNT)
    .join(', ');

export const buildEntryText = (entry, chunkId) => ({
  source: buildEntrySource(entry, chunkId),
  textEn: entry.headword,
  meaningBn: shortenMeaning(entry.meaningBn),
  allMeaningsBn: entry.meaningBn,
  pos: entry.pos,
  ipa: entry.ipa,
  audioUrl: entry.audioUrl,
  forms: entry.inflectedForms,
  synonyms: entry.synonyms,
  sentences: entry.examples,
  reportTarget: { targetType: 'word', targetId: entry.id },
});

/** Returns the unit's English sentences whose Bangla is a translation and not an instruction. */
const listUnitSentences = ({ lessons }) =>
  lessons.flatMap(({ exercises, dialogue = [] }) => [
    ...exercises
      .filter(({ type, promptEn, answer }) =>
        type === 'listen' ? answer.includes(promptEn) : type === 'translate' && !promptEn,
      )
      .map(({ answer, promptBn }) => ({ textEn: answer[0], textBn: promptBn }))
      .filter(({ textBn }) => !/[a-z]/i.test(textBn)),
    ...dialogue.map(({ textEn, textBn }) => ({ textEn, textBn })),
  ]);

/** A course word keeps the meaning and the sentences with which its unit teaches it. */
export const listUnitTexts = (unit) => {
  const sentences = listUnitSentences(unit);
  return unit.lessons
    .flatMap(({ newWords }) => newWords)
    .map((word) => ({
      source: buildCourseSource(unit, word),
      aliasId: buildUnlinkedCardId(word),
      textEn: removeNotes(word.textEn),
      // A note in English, such as "(do not)", would give the answer away.
      meaningBn: word.meaningBn.replace(/ ?\([^)]*[a-z][^)]*\)/gi, ''),
      allMeaningsBn: word.meaningBn,
      pos: word.wordId?.split(':').at(-1),
      pronunciationBn: word.pronunciationBn,
      pictureKey: word.textEn,
      forms: [],
      sentences,
      reportTarget: { targetType: 'unit', targetId: String(unit.id) },
    }));
};

export const listPackTexts = (pack) =>
  pack.phrases.map((phrase) => ({
    source: buildPhraseSource(pack.id, phrase),
    textEn: phrase.textEn,
    meaningBn: phrase.meaningBn,
    allMeaningsBn: phrase.meaningBn,
    isSentence: true,
    pronunciationBn: phrase.pronunciationBn,
    forms: [],
    sentences: [],
    reportTarget: { targetType: 'phrase_pack', targetId: `${pack.id}#${phrase.id}` },
  }));
