import { formatSentence } from '../exercises/exerciseTypes';
import { findClipUrl } from '../speaking/speakingChunks';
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

/** A note such as "(do not)" would give the answer away. */
const removeEnglishNotes = (meaningBn) => meaningBn.replace(/ ?\([^)]*[a-z][^)]*\)/gi, '');

const parsePos = (wordId) => wordId?.split(':').at(-1);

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
  meaningBn: shortenMeaning(removeEnglishNotes(entry.meaningBn)),
  allMeaningsBn: entry.meaningBn,
  pos: entry.pos,
  ipa: entry.ipa,
  audioUrl: entry.audioUrl,
  forms: entry.inflectedForms,
  synonyms: entry.synonyms,
  sentences: entry.examples,
  reportTarget: { targetType: 'word', targetId: entry.id },
});

const isTranslation = ({ type, promptEn, promptBn, answer }) =>
  (type === 'listen' ? answer.includes(promptEn) : type === 'translate' && !promptEn) &&
  !/[a-z]/i.test(promptBn);

/** Returns the exercise's correct sentence. Only a translation's `promptBn` is surely its meaning. */
const listExerciseSentences = (exercise) => {
  const textEn = formatSentence(exercise, exercise.answer[0]);
  if (isTranslation(exercise)) return [{ textEn, textBn: exercise.promptBn }];
  const isWholeSentence = /^[A-Z][^()/→:]*[.?!]$/.test(textEn);
  return ['fill', 'translate'].includes(exercise.type) && isWholeSentence ? [{ textEn }] : [];
};

const listUnitSentences = ({ lessons }) =>
  lessons.flatMap(({ exercises, dialogue = [] }) => [
    ...exercises.flatMap(listExerciseSentences),
    ...dialogue.map(({ textEn, textBn }) => ({ textEn, textBn })),
  ]);

/** A unit lists no forms. A made-up one matches no sentence, but a short word's may be another word. */
const listRegularForms = (textEn, pos) => {
  if (!/^[a-z]{4,}$/.test(textEn)) return [];
  if (pos === 'verb')
    return [`${textEn}s`, ...['ed', 'ing'].map((end) => textEn.replace(/e?$/, end))];
  return pos === 'noun' ? [`${textEn}s`] : [];
};

/** A course word keeps the meaning and the sentences with which its unit teaches it. */
export const listUnitTexts = (unit) => {
  const sentences = listUnitSentences(unit);
  return unit.lessons
    .flatMap(({ newWords }) => newWords)
    .map((word) => ({
      source: buildCourseSource(unit, word),
      aliasId: buildUnlinkedCardId(word),
      textEn: removeNotes(word.textEn),
      meaningBn: removeEnglishNotes(word.meaningBn),
      allMeaningsBn: word.meaningBn,
      pos: parsePos(word.wordId),
      pronunciationBn: word.pronunciationBn,
      pictureKey: word.textEn,
      forms: listRegularForms(word.textEn, parsePos(word.wordId)),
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
    audioUrl: findClipUrl(pack, phrase.textEn),
    forms: [],
    sentences: [],
    reportTarget: { targetType: 'phrase_pack', targetId: `${pack.id}#${phrase.id}` },
  }));
