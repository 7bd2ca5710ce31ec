// A reading's own chunk has the reading's id.
export const READINGS_INDEX_CHUNK_ID = 'readings-index';

export const isReadingChunkId = (chunkId) => chunkId.startsWith('reading-');
