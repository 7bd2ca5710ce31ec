export const OUTLINE_CHUNK_ID = 'outline';
export const GRAMMAR_INDEX_CHUNK_ID = 'grammar-index';
export const LISTENING_CHUNK_ID = 'listening';
export const TWISTERS_CHUNK_ID = 'twisters';
export const ADS_CHUNK_ID = 'ads';

export const buildUnitChunkId = (unitId) => `unit-${unitId}`;

export const buildGrammarChunkId = (topicId) => `grammar-${topicId}`;

export const buildModelsChunkId = (category) => `models-${category}`;

export const isWordChunkId = (chunkId) => chunkId.startsWith('words-');
