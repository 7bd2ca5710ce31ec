import { listWordChunks } from './dictionaryChunks';

/** Brings a downloaded dictionary up to date now, without waiting for the daily check. */
export const updateDictionary =
  () =>
  async (dispatch, getState, { content }) => {
    await content.refreshManifest();
    const chunks = listWordChunks(content);
    if (!chunks.some(({ id }) => content.isCached(id))) return;
    for (const { id } of chunks) await content.downloadChunk(id);
  };
