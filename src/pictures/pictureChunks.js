export const PICTURE_INDEX_CHUNK_ID = 'picture-index';

export const buildPicturesChunkId = (unitId) => `pictures-${unitId}`;

export const isPictureChunkId = (chunkId) =>
  chunkId === PICTURE_INDEX_CHUNK_ID || chunkId.startsWith('pictures-');
