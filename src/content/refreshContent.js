import { HOUR_MS, isWithinLastDay } from '../../utils/dhakaTime';
import { markContentRefreshed } from './contentSlices';

const UNMETERED_REFRESH_INTERVAL_MS = HOUR_MS / 4;

const isRefreshDue = ({ content: { refreshedMs }, environment }, nowMs) => {
  if (!isWithinLastDay(refreshedMs, nowMs)) return true;
  return !environment.isMetered && nowMs - refreshedMs >= UNMETERED_REFRESH_INTERVAL_MS;
};

/**
 * Keeps the chunks that features require on the phone, and cached chunks up to date. On an
 * unmetered connection it downloads everything else too.
 */
export const refreshContent = async (dependencies) => {
  const { store, content, features } = dependencies;
  const state = store.getState();
  if (!state.environment.isOnline) return;
  const isDue = isRefreshDue(state, Date.now()) || content.listChunks().length === 0;
  if (isDue) await content.refreshManifest();

  const requiredIds = features.flatMap((feature) => feature.selectRequiredChunkIds?.(state) ?? []);
  await content.downloadChunks(content.listChunks().filter(({ id }) => requiredIds.includes(id)));
  if (isDue) for (const feature of features) await feature.refreshContent?.(dependencies);

  for (const chunk of content.listChunks()) {
    // The connection is read for each chunk, because the learner can leave Wi-Fi at any time.
    if (content.isCached(chunk.id) || !store.getState().environment.isMetered)
      await content.downloadChunks([chunk]);
  }
  if (isDue) store.dispatch(markContentRefreshed(Date.now()));
};
