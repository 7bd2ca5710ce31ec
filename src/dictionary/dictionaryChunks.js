export const isWordChunkId = (chunkId) => chunkId.startsWith('words-');

export const listWordChunks = (content) =>
  content.listChunks().filter(({ id }) => isWordChunkId(id));
