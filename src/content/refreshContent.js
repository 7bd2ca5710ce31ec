import { HOUR_MS, isWithinLastDay } from '../../utils/dhakaTime';
import { selectIsOnline } from '../environment/environmentSlice';
import { markContentRefreshed, setDownloadErrorCode } from './contentSlices';
import { downloadPending } from './downloadPending';

const UNMETERED_REFRESH_INTERVAL_MS = HOUR_MS / 4;

const isRefreshDue = ({ content: { refreshedMs }, environment }, nowMs) => {
  if (!isWithinLastDay(refreshedMs, nowMs)) return true;
  return !environment.isMetered && nowMs - refreshedMs >= UNMETERED_REFRESH_INTERVAL_MS;
};

const updateContent = async (dependencies) => {
  const { store, content, features } = dependencies;
  const isDue = isRefreshDue(store.getState(), Date.now()) || content.listChunks().length === 0;
  if (isDue) {
    await content.refreshManifest();
    await downloadPending(dependencies, { isRequiredOnly: true });
    for (const feature of features) await feature.refreshContent?.(dependencies);
    store.dispatch(markContentRefreshed(Date.now()));
  }
  await downloadPending(dependencies);
};

/** Checks the manifest when that is due, and downloads whatever is pending. */
export const refreshContent = async (dependencies) => {
  const { store } = dependencies;
  if (!selectIsOnline(store.getState())) return;
  store.dispatch(setDownloadErrorCode(null));
  await updateContent(dependencies).catch((error) => {
    store.dispatch(setDownloadErrorCode(error.code ?? 'unknown'));
    throw error;
  });
};
