const NAME_PREFIX = 'chunk/';

const buildName = (chunkId, hash) => `${NAME_PREFIX}${chunkId}/${hash}`;

/** Chunk bodies in the database. A document's name holds its chunk's hash, so the names are the inventory. */
export const openChunkCache = ({ database, crypto }) => {
  const hashesById = new Map(
    database.listNames(NAME_PREFIX).map((name) => name.split('/').slice(1)),
  );

  const removeVersions = (transaction, chunkId) =>
    database.listNames(buildName(chunkId, '')).forEach(transaction.removeDocument);

  const removeChunk = async (chunkId) => {
    hashesById.delete(chunkId);
    await database.runTransaction((transaction) => removeVersions(transaction, chunkId));
  };

  /** Resolves to undefined for a chunk that is absent or corrupt. */
  const readChunkText = async (chunkId) => {
    const hash = hashesById.get(chunkId);
    if (!hash) return undefined;
    const text = await database.readText(buildName(chunkId, hash));
    if (text && (await crypto.hashText(text)) === hash) return text;
    if (hashesById.get(chunkId) !== hash) return readChunkText(chunkId);
    await removeChunk(chunkId);
    return undefined;
  };

  const writeChunk = async ({ id, hash }, text) => {
    await database.runTransaction((transaction) => {
      removeVersions(transaction, id);
      transaction.writeText(buildName(id, hash), text);
    });
    hashesById.set(id, hash);
  };

  return {
    readChunkText,
    writeChunk,
    removeChunk,
    getHash: (chunkId) => hashesById.get(chunkId),
    listChunkIds: () => [...hashesById.keys()],
  };
};
