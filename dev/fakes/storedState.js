import { randomUUID } from 'node:crypto';

import { GUEST_OWNER_ID } from '../../src/owner/ownerSlice';
import { buildQuiz } from '../../src/player/quiz';
import { SLICES } from '../../src/runtime/features';
import { openStorage } from '../../src/runtime/openStorage';
import { DAY_MS, formatTimestamp } from '../../utils/dhakaTime';
import { createMemoryStorage } from './memoryStorage';

/** A perfect lesson, worth 25 XP, that was completed `daysAgo` days ago. */
export const buildAttempt = ({ daysAgo = 0, ...fields } = {}) => ({
  id: randomUUID(),
  type: 'lesson',
  lessonId: 'u01-l1',
  correct: 10,
  total: 10,
  dailyGoalXp: 20,
  completedAt: formatTimestamp(Date.now() - daysAgo * DAY_MS),
  ...fields,
});

/** Returns the slices of a phone that was killed with a new quiz of `plan` on screen. */
export const buildOpenQuiz = (plan) => {
  const id = randomUUID();
  const quiz = buildQuiz(id, plan);
  return { quizzes: { openId: id, byId: { [id]: quiz.progress } }, quizPlans: { [id]: quiz.plan } };
};

const openRows = (storage) =>
  openStorage({ storage, mediaCache: {}, tokenStore: { deleteToken: () => {} } });

/** Returns the storage rows of a guest whose slices store only the given fields. */
export const buildStoredRows = async (valuesBySliceName) => {
  const storage = createMemoryStorage();
  const { database, sliceStore } = await openRows(storage);
  await database.runTransaction((transaction) => {
    for (const [name, value] of Object.entries(valuesBySliceName)) {
      const slice = SLICES.find((candidate) => candidate.name === name);
      if (!slice) throw new Error(`no slice has name=${name}`);
      sliceStore.writeSlice(transaction, { slice, ownerId: GUEST_OWNER_ID, value });
    }
  });
  return [...storage.rows];
};

/** Resolves to the slices that a launch would read from `storage`, which it leaves untouched. */
export const readStoredSlices = async (storage) =>
  (await openRows(createMemoryStorage(storage.rows))).storedState;
