import { QueryClient } from '@tanstack/react-query';

import ApiError from '../../api/ApiError';
import { createApiClient } from '../../api/client';
import { createRetryingTask } from '../../utils/createRetryingTask';
import { openContentLibrary } from '../content/contentLibrary';
import { refreshContent } from '../content/refreshContent';
import { createDictionary } from '../dictionary/createDictionary';
import { advanceClock, updateEnvironment } from '../environment/environmentSlice';
import { createOwnerClientFactory } from '../owner/ownerClient';
import { selectOwnerId } from '../owner/ownerSlice';
import { createReadAloud } from '../speech/createReadAloud';
import { createPersistence } from '../storage/persistence';
import { createBilling } from '../subscription/createBilling';
import { createSyncTask } from '../sync/createSyncTask';
import { createStore } from './createStore';
import { FEATURES, SLICES } from './features';
import { openStorage } from './openStorage';

/**
 * Builds each dependency once, in order, and resolves to all of them and `services` by name.
 * It makes no network request.
 */
export const createRuntime = async (services) => {
  const { apiUrl, audio, billingStore, crashReporter, crypto, mediaCache, speech, tokenStore } =
    services;
  const { database, sliceStore, storedState } = await openStorage(services);
  const { store, connect } = createStore(storedState);
  const persistence = createPersistence({
    store,
    database,
    sliceStore,
    slices: SLICES,
    selectOwnerId,
    onSaveResult: (error) => store.dispatch(updateEnvironment({ hasSaveFailed: Boolean(error) })),
  });

  // A failed request is an expected event on these networks, not a defect.
  const reportError = (error) => error instanceof ApiError || crashReporter.recordError(error);
  const publicClient = createApiClient(apiUrl);
  const createOwnerClient = createOwnerClientFactory({ store, publicClient, tokenStore });
  const queryClient = new QueryClient({
    defaultOptions: { queries: { retry: false }, mutations: { networkMode: 'always' } },
  });
  const content = await openContentLibrary({ store, database, crypto, publicClient });
  const dictionary = createDictionary({ content, database, queryClient, reportError });
  const readAloud = createReadAloud({ store, apiUrl, speech, audio, mediaCache });
  const billing = createBilling({ store, billingStore, tokenStore, createOwnerClient });
  const ads = services.createAds({ store, content, apiUrl, mediaCache });

  const taskDependencies = {
    ...services,
    features: FEATURES,
    slices: SLICES,
    database,
    store,
    persistence,
    reportError,
    publicClient,
    createOwnerClient,
    queryClient,
    content,
    dictionary,
    readAloud,
    billing,
    ads,
  };
  const dependencies = {
    ...taskDependencies,
    syncTask: createSyncTask(taskDependencies),
    contentTask: createRetryingTask(
      () => refreshContent(taskDependencies).then(ads.preload),
      reportError,
    ),
    subscriptionTask: createRetryingTask(billing.getStatus, reportError),
  };

  connect(dependencies);
  store.dispatch(advanceClock(Date.now()));
  return dependencies;
};
