export const PATTERNS_CHUNK_ID = 'exam-patterns';
export const PAPER_INDEX_CHUNK_ID = 'paper-index';

export const buildPaperChunkId = (paperId) => `paper-${paperId}`;
