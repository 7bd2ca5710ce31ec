const KEY_PREFIX = 'moyna:chunk:';

const buildKey = (chunkId, hash) => `${KEY_PREFIX}${chunkId}:${hash}`;

/**
 * Chunk bodies in storage. A key holds its chunk's hash, so the key list is the inventory and a
 * new version is written before the old one is removed.
 */
export const openChunkCache = async ({ storage, crypto }) => {
  const hashesById = new Map();
  const supersededKeys = [];
  for (const key of await storage.getAllKeys()) {
    if (!key.startsWith(KEY_PREFIX)) continue;
    const [chunkId, hash] = key.slice(KEY_PREFIX.length).split(':');
    if (hashesById.has(chunkId)) supersededKeys.push(key);
    else hashesById.set(chunkId, hash);
  }
  if (supersededKeys.length > 0) await storage.multiRemove(supersededKeys);

  const removeChunk = async (chunkId) => {
    const key = buildKey(chunkId, hashesById.get(chunkId));
    hashesById.delete(chunkId);
    await storage.removeItem(key);
  };

  /** Resolves to undefined for a chunk that is absent or corrupt. */
  const readChunkText = async (chunkId) => {
    const hash = hashesById.get(chunkId);
    if (!hash) return undefined;
    const text = await storage.getItem(buildKey(chunkId, hash));
    if (text && (await crypto.hashText(text)) === hash) return text;
    if (hashesById.get(chunkId) !== hash) return readChunkText(chunkId);
    await removeChunk(chunkId);
    return undefined;
  };

  const writeChunk = async ({ id, hash }, text) => {
    await storage.setItem(buildKey(id, hash), text);
    const previousHash = hashesById.get(id);
    hashesById.set(id, hash);
    if (previousHash && previousHash !== hash) await storage.removeItem(buildKey(id, previousHash));
  };

  return {
    readChunkText,
    writeChunk,
    removeChunk,
    getHash: (chunkId) => hashesById.get(chunkId),
    listChunkIds: () => [...hashesById.keys()],
  };
};
