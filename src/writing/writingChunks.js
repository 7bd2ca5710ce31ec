const FORMS_BY_CATEGORY = {
  paragraph: ['cause-effect', 'comparison', 'graph', 'summary', 'theme'],
  composition: [],
  dialogue: [],
  application: ['complaint', 'cv'],
  letter: ['email'],
  report: [],
  story: [],
};

export const CATEGORIES = Object.keys(FORMS_BY_CATEGORY);

/** Returns the category's own chunk and one for each of its forms. */
export const listCategoryChunkIds = (category) => [
  `models-${category}`,
  ...FORMS_BY_CATEGORY[category].map((form) => `models-${category}-${form}`),
];

export const MODEL_CHUNK_IDS = CATEGORIES.flatMap(listCategoryChunkIds);

/** Returns the chunks that can hold a model answer, whose id starts with its category and form. */
export const listModelChunkIds = (answerId) => {
  const chunkIds = MODEL_CHUNK_IDS.filter((id) => `models-${answerId}`.startsWith(`${id}-`));
  return chunkIds.length > 0 ? chunkIds : MODEL_CHUNK_IDS;
};
