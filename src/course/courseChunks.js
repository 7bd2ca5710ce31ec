export const OUTLINE_CHUNK_ID = 'outline';

export const buildUnitChunkId = (unitId) => `unit-${unitId}`;
