import { QueryClient } from '@tanstack/react-query';

import ApiError from '../../api/ApiError';
import { createApiClient } from '../../api/client';
import { createObservable } from '../../utils/createObservable';
import { createRetryingTask } from '../../utils/createRetryingTask';
import { openContentLibrary } from '../content/contentLibrary';
import { invalidateContent } from '../content/invalidateContent';
import { refreshContent } from '../content/refreshContent';
import { advanceClock, updateEnvironment } from '../environment/environmentSlice';
import { createOwnerClientFactory } from '../owner/ownerClient';
import { GUEST_OWNER_ID } from '../settings/deviceSlice';
import { createReadAloud } from '../speech/createReadAloud';
import { openDocumentStore } from '../storage/documentStore';
import { createPersistence, readStoredState } from '../storage/persistence';
import { createBilling } from '../subscription/createBilling';
import { runSync } from '../sync/runSync';
import { createStore } from './createStore';

/** Opens the stored state and wires everything that screens use. It makes no network request. */
export const createRuntime = async (services) => {
  const runtime = {
    services,
    publicClient: createApiClient(services.apiUrl),
    queryClient: new QueryClient({
      defaultOptions: { queries: { retry: false }, mutations: { networkMode: 'always' } },
    }),
    visibleAd: createObservable(null),
    // A failed request is an expected event on these networks, not a defect.
    reportError: (error) => error instanceof ApiError || services.crashReporter.recordError(error),
  };

  const documents = await openDocumentStore(services.storage);
  // The iOS keychain outlives an uninstall.
  if (documents.isNewInstall) await services.tokenStore.deleteToken(GUEST_OWNER_ID);
  const [storedState, content] = await Promise.all([
    readStoredState(documents),
    openContentLibrary({
      ...runtime,
      onChunkChange: (chunkId) => invalidateContent(runtime, chunkId),
    }),
  ]);

  runtime.content = content;
  runtime.store = createStore(storedState, runtime);
  runtime.persistence = createPersistence({
    store: runtime.store,
    documents,
    freeSpace: services.mediaCache.clearFiles,
    onSaveResult: (error) =>
      runtime.store.dispatch(updateEnvironment({ hasSaveFailed: Boolean(error) })),
  });
  runtime.store.dispatch(advanceClock(Date.now()));

  runtime.createOwnerClient = createOwnerClientFactory(runtime);
  runtime.readAloud = createReadAloud(services);
  runtime.billing = createBilling(runtime);
  runtime.ads = services.createAds(runtime);
  runtime.syncTask = createRetryingTask(() => runSync(runtime), runtime.reportError);
  runtime.contentTask = createRetryingTask(
    () => refreshContent(runtime).then(runtime.ads.preload),
    runtime.reportError,
  );
  runtime.subscriptionTask = createRetryingTask(runtime.billing.getStatus, runtime.reportError);
  return runtime;
};
