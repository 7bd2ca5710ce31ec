export const buildModelsChunkId = (category) => `models-${category}`;
