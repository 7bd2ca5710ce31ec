import { sampleArray, shuffleArray } from '../../utils/arrays';
import { defineQuizKind } from '../player/defineQuizKind';
import { recordScore } from '../practice/practiceKinds';
import FEMALE_CASTS from './femaleCasts.json';
import { findClipUrl } from './speakingChunks';
import { LETTERS_PROGRESS_KEY, markDone } from './speakingSlices';

const OPTION_COUNT = 4;
const WORDINGS_PER_ROUND = 2;
const LETTER_SOURCE_PREFIX = 'letters/';

export const phraseListeningKind = defineQuizKind({
  name: 'phraseListening',
  onFinish: recordScore,
});

export const lettersKind = defineQuizKind({
  name: 'letters',
  repeatsMissed: true,
  onFinish: ({ quiz }) =>
    markDone({
      progressKey: LETTERS_PROGRESS_KEY,
      id: quiz.sourceId.slice(LETTER_SOURCE_PREFIX.length),
    }),
});

export const buildPackListeningSourceId = (packId) => `phrasebook/${packId}`;

const buildChoices = (answer, candidates) => {
  const wrongOptions = sampleArray(
    candidates.filter((candidate) => candidate !== answer),
    OPTION_COUNT - 1,
  );
  return { options: shuffleArray([answer, ...wrongOptions]), answer: [answer] };
};

// The clips of a question's wordings alternate between a man's voice and a woman's. The
// substitutes wear no uniform, so they fit any pack.
const getWordingCast = ({ dialogue }, wordingIndex) => {
  const isFemaleVoice = wordingIndex % 2 === 1;
  const { cast } = dialogue.roles[1];
  if (FEMALE_CASTS.includes(cast) === isFemaleVoice) return cast;
  return isFemaleVoice ? 'office-worker' : 'shopkeeper';
};

/** Hears two wordings of each thing that the other person says. Every option is in Bangla. */
export const buildPackListeningPlan = (pack, t) => {
  const meanings = pack.listening.map(({ meaningBn }) => meaningBn);
  const exercises = pack.listening.flatMap(({ id, meaningBn, wordings, replyId }) => {
    const reply = pack.phrases.find((phrase) => phrase.id === replyId);
    return sampleArray(wordings, WORDINGS_PER_ROUND).map((wording, index) => ({
      id: `${id}/${index}`,
      type: 'listen',
      promptEn: wording,
      promptBn: t('phrasebook.listeningQuestion'),
      audioUrl: findClipUrl(pack, wording),
      scene: pack.scene,
      cast: getWordingCast(pack, wordings.indexOf(wording)),
      explanationBn: [`“${wording}”`, reply && t('phrasebook.reply', reply)]
        .filter(Boolean)
        .join('\n'),
      ...buildChoices(meaningBn, meanings),
    }));
  });
  return {
    kind: phraseListeningKind.name,
    sourceId: buildPackListeningSourceId(pack.id),
    exercises: shuffleArray(exercises),
  };
};

const buildHearingExercise = (lesson, { id, textEn, pronunciationBn }, t) => ({
  id: `${id}/hear`,
  type: 'listen',
  promptEn: textEn,
  promptBn: t('letters.whichIs', { pronunciationBn }),
  audioUrl: findClipUrl(lesson, textEn),
  explanationBn: t('letters.readAs', { textEn, pronunciationBn }),
  ...buildChoices(
    textEn,
    lesson.cards.map((card) => card.textEn),
  ),
});

const buildReadingExercise = ({ cards }, card, t) => {
  const isLetter = card.type === 'letter';
  const getAnswer = isLetter ? ({ textEn }) => textEn.toLowerCase() : ({ meaningBn }) => meaningBn;
  return {
    id: `${card.id}/read`,
    type: 'mcq',
    promptEn: card.textEn,
    promptBn: t(isLetter ? 'letters.findLowerCase' : 'letters.findMeaning'),
    explanationBn: card.noteBn,
    ...buildChoices(getAnswer(card), cards.map(getAnswer)),
  };
};

/** Each card is first recognised by ear, and then read. */
export const buildLetterPlan = (lesson, t) => ({
  kind: lettersKind.name,
  sourceId: `${LETTER_SOURCE_PREFIX}${lesson.id}`,
  exercises: [buildHearingExercise, buildReadingExercise].flatMap((buildExercise) =>
    shuffleArray(lesson.cards).map((card) => buildExercise(lesson, card, t)),
  ),
});
