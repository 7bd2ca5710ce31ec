export const BANK_INDEX_CHUNK_ID = 'bank-index';

export const buildBankChunkId = (topicId) => `bank-${topicId}`;

export const isBankChunkId = (chunkId) => chunkId.startsWith('bank-');
