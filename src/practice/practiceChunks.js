export const GRAMMAR_INDEX_CHUNK_ID = 'grammar-index';
export const LISTENING_CHUNK_ID = 'listening';
export const TWISTERS_CHUNK_ID = 'twisters';

export const buildGrammarChunkId = (topicId) => `grammar-${topicId}`;
