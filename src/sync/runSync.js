import { refreshSession } from '../../api/account';
import { isWithinLastDay } from '../../utils/dhakaTime';
import { sealFullSegments, uploadAttempts } from '../progress/attemptQueue';
import { flushOutbox } from '../reports/uploadReports';
import { updateDevice } from '../settings/deviceSlice';
import { syncRecords } from './recordSync';

const renewSession = async ({ store, services }, client) => {
  if (isWithinLastDay(store.getState().device.sessionRenewedMs, Date.now())) return;
  const { token, user } = await refreshSession(client);
  store.dispatch(updateDevice({ user, sessionRenewedMs: Date.now() }));
  await services.tokenStore.writeToken(user.id, token);
};

/** One pass over everything that waits for the server. A guest's attempts stay queued. */
export const runSync = async (runtime) => {
  sealFullSegments(runtime);
  const { device, environment } = runtime.store.getState();
  if (!environment.isOnline || device.isSessionExpired) return;

  const client = runtime.createOwnerClient();
  if (device.user) {
    await uploadAttempts(runtime, client);
    runtime.queryClient.invalidateQueries({ queryKey: ['league'] });
    await syncRecords(runtime, client);
    await renewSession(runtime, client);
  }
  await flushOutbox(runtime, client);
};
