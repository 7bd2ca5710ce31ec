import ApiError from '../../api/ApiError';
import { fetchManifest, isReadableChunk, validateChunkText } from '../../api/content';
import { sumValues } from '../../utils/arrays';
import { openChunkCache } from './chunkCache';
import { createChunkTransfer } from './chunkTransfer';
import { reportChunkChange, reportManifestChange } from './contentSlices';
import { createProgressMonitor } from './progressMonitor';

const FORMAT_VERSION = 1;
const NOT_FOUND_STATUS = 404;
const MANIFEST_NAME = 'manifest';

const sumByteCounts = (chunks) => sumValues(chunks.map(({ byteCount }) => byteCount));

// The manifest also lists the kinds of chunk that only a later version of the app can read.
const listReadableChunks = (manifest) => manifest?.chunks.filter(isReadableChunk) ?? [];

/** Published content, read from the cache and downloaded when absent. */
export const openContentLibrary = async ({ store, database, crypto, publicClient }) => {
  const cache = openChunkCache({ database, crypto });
  const { client, waitUntilStalled } = createProgressMonitor(publicClient);
  const fetchChunk = createChunkTransfer({ publicClient: client, crypto });
  const pendingDownloads = new Map();
  // The next refresh replaces a corrupt manifest.
  let manifest = await database.readJson(MANIFEST_NAME).catch(() => undefined);
  let chunks = listReadableChunks(manifest);
  let pendingRefresh = null;

  const findChunk = (chunkId) => chunks.find(({ id }) => id === chunkId);
  const isCached = (chunkId) => Boolean(cache.getHash(chunkId));
  const isCurrent = ({ id, hash }) => cache.getHash(id) === hash;

  const replaceManifest = async () => {
    const nextManifest = await fetchManifest(client, manifest);
    if (nextManifest.formatVersion !== FORMAT_VERSION) {
      throw new ApiError(
        'update_required',
        `formatVersion=${nextManifest.formatVersion}, expected ${FORMAT_VERSION}`,
      );
    }
    if (nextManifest !== manifest)
      await database.runTransaction(({ writeJson }) => writeJson(MANIFEST_NAME, nextManifest));
    manifest = nextManifest;
    chunks = listReadableChunks(manifest);
    for (const chunkId of cache.listChunkIds().filter((id) => !findChunk(id))) {
      await cache.removeChunk(chunkId);
      store.dispatch(reportChunkChange(chunkId));
    }
    store.dispatch(reportManifestChange());
  };

  const refreshManifest = () => {
    pendingRefresh ??= replaceManifest().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  };

  const storeChunk = async (chunk, text) => {
    await cache.writeChunk(chunk, text);
    store.dispatch(reportChunkChange(chunk.id));
  };

  const fetchAndStoreChunk = async (chunk) => {
    const text = await fetchChunk(chunk);
    await validateChunkText(chunk, text);
    await storeChunk(chunk, text);
  };

  /** Stores a `text` that was assembled on the phone from valid items, if it has the chunk's hash. */
  const storeIfMatching = async (chunk, text) => {
    if ((await crypto.hashText(text)) === chunk.hash) await storeChunk(chunk, text);
  };

  const downloadListedVersion = async (chunkId) => {
    const chunk = findChunk(chunkId);
    if (!chunk || isCurrent(chunk)) return;
    if (!pendingDownloads.has(chunk.url)) {
      pendingDownloads.set(
        chunk.url,
        fetchAndStoreChunk(chunk).finally(() => pendingDownloads.delete(chunk.url)),
      );
    }
    await pendingDownloads.get(chunk.url);
  };

  /** Downloads the chunk unless it is current or unpublished. */
  const downloadChunk = (chunkId) =>
    downloadListedVersion(chunkId).catch(async (error) => {
      if (error.status !== NOT_FOUND_STATUS) throw error;
      // The stored manifest names a version that the server has replaced.
      await refreshManifest();
      await downloadListedVersion(chunkId);
    });

  /** Resolves to the chunk's items; to none if the chunk is not published. */
  const readChunk = async (chunkId) => {
    const cachedText = await cache.readChunkText(chunkId);
    if (cachedText) return JSON.parse(cachedText);
    if (!manifest) await refreshManifest();
    await downloadChunk(chunkId);
    return JSON.parse((await cache.readChunkText(chunkId)) ?? '[]');
  };

  /**
   * Resolves to the items of each chunk that is on the phone or can be downloaded now, and the ids
   * of the rest. If the caller `hasFallback` on the phone, it does not wait for a stalled download.
   */
  const readAvailableChunks = async (chunkIds, { hasFallback = chunkIds.some(isCached) } = {}) => {
    const results = new Map();
    const reads = Promise.allSettled(
      chunkIds.map(async (id) => results.set(id, await readChunk(id))),
    );
    await (hasFallback ? waitUntilStalled(reads) : reads);
    return {
      itemsByChunkId: new Map(
        chunkIds.filter((id) => results.has(id)).map((id) => [id, results.get(id)]),
      ),
      missingChunkIds: chunkIds.filter((id) => !results.has(id)),
    };
  };

  /** Returns the download sizes of the chunks whose id satisfies `isIncluded`, and the ids of those that are absent or outdated. */
  const measureChunks = (isIncluded) => {
    const includedChunks = chunks.filter(({ id }) => isIncluded(id));
    const missingChunks = includedChunks.filter((chunk) => !isCurrent(chunk));
    return {
      totalByteCount: sumByteCounts(includedChunks),
      missingByteCount: sumByteCounts(missingChunks),
      missingChunkIds: missingChunks.map(({ id }) => id),
    };
  };

  return {
    listChunks: () => chunks,
    getContentVersion: () => manifest?.contentVersion,
    isCached,
    isCurrent,
    getCachedHash: cache.getHash,
    refreshManifest,
    downloadChunk,
    storeIfMatching,
    readChunk,
    readAvailableChunks,
    measureChunks,
  };
};
