import { listWordChunks } from './dictionaryChunks';
import { patchWordChunks } from './patchWordChunks';

/** Brings a downloaded dictionary up to date now, without waiting for the daily check. */
export const updateDictionary = () => async (dispatch, getState, dependencies) => {
  const { content, dictionary } = dependencies;
  await content.refreshManifest();
  const chunks = listWordChunks(content);
  if (!chunks.some(({ id }) => content.isCached(id))) return;
  await patchWordChunks(dependencies);
  for (const { id } of chunks) await content.downloadChunk(id);
  await dictionary.loadCurrentIndex();
};
