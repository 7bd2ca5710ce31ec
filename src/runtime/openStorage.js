import { GUEST_OWNER_ID, selectOwnerId } from '../owner/ownerSlice';
import { openDatabase } from '../storage/database';
import { migrateDatabase } from '../storage/migrateDatabase';
import { readStoredState } from '../storage/persistence';
import { createSliceStore } from '../storage/sliceStore';
import { SLICES } from './features';
import version2 from './migrations/version2';

// These change the database as a whole. A change to one slice's shape goes in that slice.
const MIGRATIONS = [version2];

/** Opens and migrates the phone's storage, and reads the current owner's state. */
export const openStorage = async ({ storage, mediaCache, tokenStore }) => {
  const database = await openDatabase({ storage, freeSpace: mediaCache.clearFiles });
  // The iOS keychain outlives an uninstall.
  if (database.isEmpty) await tokenStore.deleteToken(GUEST_OWNER_ID);
  await migrateDatabase({ database, storage }, MIGRATIONS);
  const sliceStore = createSliceStore(database);
  const storedState = await readStoredState({ sliceStore, slices: SLICES, selectOwnerId });
  return { database, sliceStore, storedState };
};
