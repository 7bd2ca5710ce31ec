export const OUTLINE_CHUNK_ID = 'outline';

export const buildUnitChunkId = (unitId) => `unit-${unitId}`;

/** Returns undefined for a chunk that is not a unit's. */
export const parseUnitId = (chunkId) => Number(/^unit-(\d+)$/.exec(chunkId)?.[1]) || undefined;
