import { fetchDailyWords } from '../../api/words';
import { HOUR_MS, isWithinLastDay } from '../../utils/dhakaTime';
import { setDailyWords } from '../dailyWord/dailyWordsSlice';
import { removeUnpublishedMistakes } from '../mistakes/mistakeExercises';
import { selectCurrentUnitId } from '../progress/progressSelectors';
import { updateDevice } from '../settings/deviceSlice';
import { ADS_CHUNK_ID, buildUnitChunkId, OUTLINE_CHUNK_ID } from './chunkIds';

const UNMETERED_REFRESH_INTERVAL_MS = HOUR_MS / 4;

const isRefreshDue = ({ device, environment }, nowMs) => {
  if (!isWithinLastDay(device.contentRefreshedMs, nowMs)) return true;
  return (
    !environment.isMetered && nowMs - device.contentRefreshedMs >= UNMETERED_REFRESH_INTERVAL_MS
  );
};

/**
 * Keeps the current and next unit on the phone and cached chunks up to date. On an unmetered
 * connection it downloads everything else too.
 */
export const refreshContent = async ({ store, content, publicClient }) => {
  const state = store.getState();
  if (!state.environment.isOnline) return;
  const isDue = isRefreshDue(state, Date.now()) || content.listChunks().length === 0;
  if (isDue) await content.refreshManifest();

  const unitId = selectCurrentUnitId(state);
  const priorityIds = [
    OUTLINE_CHUNK_ID,
    buildUnitChunkId(unitId),
    buildUnitChunkId(unitId + 1),
    ADS_CHUNK_ID,
  ];
  await content.downloadChunks(content.listChunks().filter(({ id }) => priorityIds.includes(id)));
  if (isDue) store.dispatch(setDailyWords(await fetchDailyWords(publicClient)));

  for (const chunk of content.listChunks()) {
    // The connection is read for each chunk, because the learner can leave Wi-Fi at any time.
    if (content.isCached(chunk.id) || !store.getState().environment.isMetered)
      await content.downloadChunks([chunk]);
  }
  if (!isDue) return;
  store.dispatch(updateDevice({ contentRefreshedMs: Date.now() }));
  await removeUnpublishedMistakes({ store, content });
};
