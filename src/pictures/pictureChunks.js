export const buildPicturesChunkId = (unitId) => `pictures-${unitId}`;
