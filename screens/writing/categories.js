import { buildModelsChunkId } from '../../src/writing/writingChunks';

export const CATEGORY_TILES = {
  paragraph: { icon: 'reorder-four', color: 'writing' },
  composition: { icon: 'document-text', color: 'dictionary' },
  dialogue: { icon: 'chatbubbles', color: 'listening' },
  application: { icon: 'clipboard', color: 'twisters' },
  letter: { icon: 'mail', color: 'mistakes' },
  report: { icon: 'newspaper', color: 'teacher' },
  story: { icon: 'sparkles', color: 'writing' },
};

export const CATEGORIES = Object.keys(CATEGORY_TILES);

/** Returns the chunks that can hold a model answer: one if its id starts with its category, else all. */
export const listModelChunkIds = (answerId) => {
  const category = CATEGORIES.find((name) => answerId.startsWith(`${name}-`));
  return (category ? [category] : CATEGORIES).map(buildModelsChunkId);
};
