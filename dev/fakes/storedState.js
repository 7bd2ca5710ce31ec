import { randomUUID } from 'node:crypto';

import { createStore } from '../../src/runtime/createStore';
import { GUEST_OWNER_ID } from '../../src/settings/deviceSlice';
import { openDocumentStore } from '../../src/storage/documentStore';
import { buildDocumentName } from '../../src/storage/persistence';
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

/** Returns the storage rows of a guest whose slices have the given fields. */
export const buildStoredRows = async (slices) => {
  const initialState = createStore().getState();
  const storage = createMemoryStorage();
  const documents = await openDocumentStore(storage);
  await documents.commitDocuments(
    Object.entries(slices).map(([name, fields]) => [
      buildDocumentName(GUEST_OWNER_ID, name),
      { ...initialState[name], ...fields },
    ]),
  );
  return [...storage.rows];
};
