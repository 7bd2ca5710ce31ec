export const isWordChunkId = (chunkId) => chunkId.startsWith('words-');

export const listWordChunks = (content) =>
  content.listChunks().filter(({ id }) => isWordChunkId(id));

export const isWordListChunkId = (chunkId) => chunkId.startsWith('wordlist-');

export const listOutdatedChunks = (content, isIncluded) =>
  content
    .listChunks()
    .filter(
      (chunk) => isIncluded(chunk.id) && content.isCached(chunk.id) && !content.isCurrent(chunk),
    );
