import { selectIsOnline } from '../environment/environmentSlice';
import { selectIsSessionExpired, selectUser } from '../owner/ownerSlice';
import { syncRecords } from './recordSync';

/** One pass over everything that waits for the server. A guest's attempts and records stay on the phone. */
export const runSync = async (dependencies) => {
  const { store, features, createOwnerClient } = dependencies;
  features.forEach((feature) => feature.prepareSync?.(dependencies));
  const state = store.getState();
  if (!selectIsOnline(state) || selectIsSessionExpired(state)) return;

  const client = createOwnerClient();
  if (selectUser(state)) {
    for (const feature of features) await feature.syncAccount?.(dependencies, client);
    await syncRecords(dependencies, client);
  }
  for (const feature of features) await feature.syncOptional?.(dependencies, client);
};
