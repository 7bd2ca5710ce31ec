const KEY_FIELDS = ['answers', 'explanationBn', 'grammarTopicId'];
const MODEL_FIELDS = ['modelEn', 'keyPoints'];

/** The fields that each input type uses, in its question and in each of its items. */
export const QUESTION_TYPES = {
  choices: {
    label: 'Multiple choice',
    fields: [],
    itemFields: ['promptEn', 'options', ...KEY_FIELDS],
  },
  gaps: {
    label: 'Gaps in a text',
    fields: ['textEn', 'wordBox', 'isOpen'],
    itemFields: ['hintEn', ...KEY_FIELDS],
  },
  table: { label: 'Table', fields: ['headings', 'rows', 'isOpen'], itemFields: KEY_FIELDS },
  sentences: {
    label: 'Typed sentences',
    fields: ['textEn', 'wordBox', 'isOpen'],
    itemFields: ['promptEn', 'hintEn', ...KEY_FIELDS],
  },
  columns: { label: 'Three columns', fields: ['columns'], itemFields: KEY_FIELDS },
  rearrange: {
    label: 'Rearranging',
    fields: ['orders'],
    itemFields: ['promptEn', 'explanationBn'],
  },
  punctuation: {
    label: 'Punctuation',
    fields: ['textEn'],
    itemFields: ['promptEn', ...KEY_FIELDS],
  },
  'flow-chart': { label: 'Flow chart', fields: ['textEn'], itemFields: MODEL_FIELDS },
  'short-answers': {
    label: 'Short answers',
    fields: ['answerCount'],
    itemFields: ['promptEn', ...MODEL_FIELDS],
  },
  writing: {
    label: 'Writing',
    fields: ['textEn', 'category', 'form', 'targetWordCount', 'chart'],
    itemFields: MODEL_FIELDS,
  },
};

export const getItemLetter = (index) => String.fromCharCode('a'.charCodeAt(0) + index);
