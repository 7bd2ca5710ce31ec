import { buildModelsChunkId } from '../../src/writing/writingChunks';

export const CATEGORIES = [
  'paragraph',
  'composition',
  'dialogue',
  'application',
  'letter',
  'report',
  'story',
];

/** Returns the chunks that can hold a model answer: one if its id starts with its category, else all. */
export const listModelChunkIds = (answerId) => {
  const category = CATEGORIES.find((name) => answerId.startsWith(`${name}-`));
  return (category ? [category] : CATEGORIES).map(buildModelsChunkId);
};
