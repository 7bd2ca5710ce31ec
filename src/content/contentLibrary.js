import ApiError from '../../api/ApiError';
import { fetchChunkText, fetchManifest, validateChunkText } from '../../api/content';
import { splitIntoGroups, sumValues } from '../../utils/arrays';
import { openChunkCache } from './chunkCache';
import { reportChunkChange, reportManifestChange } from './contentSlices';

const FORMAT_VERSION = 1;
const MANIFEST_NAME = 'manifest';
const CONCURRENT_DOWNLOAD_COUNT = 4;

const sumByteCounts = (chunks) => sumValues(chunks.map(({ byteCount }) => byteCount));

/** Published content, read from the cache and downloaded when absent. */
export const openContentLibrary = async ({ store, database, crypto, publicClient }) => {
  const cache = openChunkCache({ database, crypto });
  // The next refresh replaces a corrupt manifest.
  let manifest = await database.readJson(MANIFEST_NAME).catch(() => undefined);
  const pendingDownloads = new Map();

  const listChunks = () => manifest?.chunks ?? [];
  const findChunk = (chunkId) => listChunks().find(({ id }) => id === chunkId);
  const isCached = (chunkId) => Boolean(cache.getHash(chunkId));

  const refreshManifest = async () => {
    const nextManifest = await fetchManifest(publicClient);
    if (nextManifest.formatVersion !== FORMAT_VERSION) {
      throw new ApiError(
        'update_required',
        `formatVersion=${nextManifest.formatVersion}, expected ${FORMAT_VERSION}`,
      );
    }
    await database.runTransaction((transaction) =>
      transaction.writeJson(MANIFEST_NAME, nextManifest),
    );
    manifest = nextManifest;
    for (const chunkId of cache.listChunkIds().filter((id) => !findChunk(id))) {
      await cache.removeChunk(chunkId);
      store.dispatch(reportChunkChange(chunkId));
    }
    store.dispatch(reportManifestChange());
  };

  const fetchAndStoreChunk = async (chunk) => {
    const text = await fetchChunkText(publicClient, chunk);
    if ((await crypto.hashText(text)) !== chunk.hash) {
      throw new ApiError(
        'invalid_response',
        `chunk id=${chunk.id} does not match hash=${chunk.hash}`,
      );
    }
    validateChunkText(chunk, text);
    await cache.writeChunk(chunk, text);
    store.dispatch(reportChunkChange(chunk.id));
  };

  const downloadChunk = (chunk) => {
    if (cache.getHash(chunk.id) === chunk.hash) return undefined;
    if (!pendingDownloads.has(chunk.url)) {
      pendingDownloads.set(
        chunk.url,
        fetchAndStoreChunk(chunk).finally(() => pendingDownloads.delete(chunk.url)),
      );
    }
    return pendingDownloads.get(chunk.url);
  };

  /** Downloads, in order, those of `chunks` that are absent or outdated. */
  const downloadChunks = async (chunks) => {
    for (const group of splitIntoGroups(chunks, CONCURRENT_DOWNLOAD_COUNT))
      await Promise.all(group.map(downloadChunk));
  };

  const downloadChunkById = (chunkId) =>
    downloadChunks(listChunks().filter(({ id }) => id === chunkId));

  /** Resolves to the chunk's items; to none if the chunk is not published. */
  const readChunk = async (chunkId) => {
    const cachedText = await cache.readChunkText(chunkId);
    if (cachedText) return JSON.parse(cachedText);
    if (!manifest) await refreshManifest();
    await downloadChunkById(chunkId).catch(async (error) => {
      if (error.code === 'unreachable') throw error;
      // The stored manifest may name a version that the server has replaced.
      await refreshManifest();
      await downloadChunkById(chunkId);
    });
    return JSON.parse((await cache.readChunkText(chunkId)) ?? '[]');
  };

  /** Returns the download sizes of the chunks whose id satisfies `isIncluded`. */
  const measureChunks = (isIncluded) => {
    const chunks = listChunks().filter(({ id }) => isIncluded(id));
    return {
      totalByteCount: sumByteCounts(chunks),
      missingByteCount: sumByteCounts(chunks.filter(({ id }) => !isCached(id))),
    };
  };

  /** Refreshes the manifest, then downloads the chunks whose id satisfies `isIncluded`. */
  const downloadMatchingChunks = async (isIncluded) => {
    await refreshManifest();
    await downloadChunks(listChunks().filter(({ id }) => isIncluded(id)));
  };

  return {
    listChunks,
    isCached,
    getCachedHash: cache.getHash,
    refreshManifest,
    downloadChunks,
    downloadMatchingChunks,
    readChunk,
    measureChunks,
  };
};
