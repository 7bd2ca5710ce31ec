import { defineQuizKind } from '../player/defineQuizKind';
import { recordScore } from '../practice/practiceKinds';

const LEARNER_WORDS_PER_MINUTE = 80;

export const readingKind = defineQuizKind({ name: 'reading', onFinish: recordScore });

export const buildReadingSourceId = (readingId) => `reading/${readingId}`;

export const estimateReadingMinutes = (wordCount) =>
  Math.ceil(wordCount / LEARNER_WORDS_PER_MINUTE);

/** Returns the unread text nearest to `unitId`, and of two equally near the easier. `summaries` are in unit order. */
export const findNextReading = (summaries, unitId, isRead) => {
  const getDistance = (summary) => Math.abs(summary.unitId - unitId);
  return summaries
    .filter((summary) => !isRead(summary))
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
};

export const buildReadingPlan = ({ id, titleEn, bodyEn, exercises }) => ({
  kind: readingKind.name,
  sourceId: buildReadingSourceId(id),
  exercises: exercises.map((exercise) => ({
    ...exercise,
    reportTarget: { targetType: 'exercise', targetId: exercise.id },
  })),
  passage: { titleEn, bodyEn },
});
