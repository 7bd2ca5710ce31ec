import { createRetryingTask } from '../../utils/createRetryingTask';
import { selectIsOnline } from '../environment/environmentSlice';
import { selectIsSessionExpired, selectUser } from '../owner/ownerSlice';
import { filterSlices } from '../storage/defineSlice';
import { isPollDue } from './pollSchedule';
import { hasUnsentRecords, syncRecords } from './recordSync';

/**
 * Attempts, records and each optional upload retry on their own, so that a failure or a
 * `Retry-After` of one never delays another. A guest's attempts and records stay on the phone.
 */
export const createSyncTask = (dependencies) => {
  const { store, slices, features, createOwnerClient, reportError } = dependencies;
  const learnerSlices = filterSlices(slices, 'learner');
  let observedState = store.getState();
  let tickCount = 0;
  let idleTickCount = 0;
  let isRecordSyncPending = false;

  const canSend = () =>
    selectIsOnline(store.getState()) && !selectIsSessionExpired(store.getState());
  const canSyncAccount = () => canSend() && Boolean(selectUser(store.getState()));

  const attemptTask = createRetryingTask(async () => {
    features.forEach((feature) => feature.prepareSync?.(dependencies));
    if (!canSyncAccount()) return;
    const client = createOwnerClient();
    for (const feature of features) await feature.syncAccount?.(dependencies, client);
  }, reportError);

  const recordTask = createRetryingTask(async () => {
    // This stays set through a failure, so that polling does not defeat the backoff.
    isRecordSyncPending = true;
    if (canSyncAccount()) await syncRecords(dependencies, createOwnerClient());
    isRecordSyncPending = false;
  }, reportError);

  const optionalTasks = features
    .filter((feature) => feature.syncOptional)
    .map(({ syncOptional }) =>
      createRetryingTask(
        () => canSend() && syncOptional(dependencies, createOwnerClient()),
        reportError,
      ),
    );

  const runOptionalTasks = () => Promise.all(optionalTasks.map((task) => task.run()));

  const syncAccount = async () => {
    tickCount = 0;
    if (!(await attemptTask.run())) {
      // The caller does not wait for a second timeout.
      recordTask.run();
      return false;
    }
    // The records' response tells whether the totals need a refresh.
    const isSynced = (await recordTask.run()) && (await attemptTask.run());
    observedState = store.getState();
    return isSynced;
  };

  /** Resolves to whether attempts and records are in sync. It never rejects. */
  const run = async () => {
    const isSynced = await syncAccount();
    const optionalRun = runOptionalTasks();
    if (isSynced) await optionalRun;
    return isSynced;
  };

  /** Like `run`, but makes no request unless something is unsent. */
  const flush = async () => {
    await (hasUnsentRecords(slices, store.getState()) ? syncAccount() : attemptTask.run());
    await runOptionalTasks();
  };

  /** To be called every 15 s while the app is open. */
  const poll = () => {
    const state = store.getState();
    const isIdle = learnerSlices.every(({ name }) => state[name] === observedState[name]);
    observedState = state;
    tickCount += 1;
    idleTickCount = isIdle ? idleTickCount + 1 : 0;
    if (isRecordSyncPending || !canSyncAccount()) return;
    const { hasOtherDevices } = state.sync;
    const hasChanges = hasOtherDevices && hasUnsentRecords(slices, state);
    if (hasChanges || isPollDue({ tickCount, idleTickCount, hasOtherDevices })) syncAccount();
  };

  const stop = () => [attemptTask, recordTask, ...optionalTasks].forEach((task) => task.stop());

  return { run, sendAttempts: attemptTask.run, flush, poll, stop };
};
