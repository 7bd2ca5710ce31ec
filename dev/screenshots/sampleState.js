import { buildAttempt } from '../fakes/storedState';

export const ONBOARDED = { device: { isOnboarded: true } };

/** A learner on unit 3 with a 12-day streak that includes one frozen day. */
export const buildExperiencedLearner = () => ({
  ...ONBOARDED,
  hearts: { count: 4 },
  progress: {
    openAttempts: [
      ...[1, 2, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13].map((daysAgo) =>
        buildAttempt({ daysAgo, lessonId: `u0${1 + (daysAgo % 2)}-l${1 + (daysAgo % 8)}` }),
      ),
      ...[1, 2].map((unitId) =>
        buildAttempt({
          daysAgo: unitId * 2,
          type: 'unit_test',
          lessonId: `unit-${unitId}-test`,
          correct: 14,
          total: 15,
        }),
      ),
      buildAttempt({ lessonId: 'u03-l1', correct: 4 }),
    ],
  },
});

export const readChunk = (api, chunkId) =>
  JSON.parse(api.database.chunks.find(({ id }) => id === chunkId).text);
