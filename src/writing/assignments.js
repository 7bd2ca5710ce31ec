import { countWords } from './measures';

// An assignment is what the editor opens on: {id, category, form, title, titleBn, task, bodyEn}.
// A model answer is one. `task` is the API's WritingTask, and `bodyEn` is the model text.

const BLANK_PAGE_WORD_COUNT = 80;

/** Returns the arguments of `navigate` for {answerId}, {assignment}, {draftId}, or a blank page. */
export const buildEditorRoute = (params = {}) => ['WritingEditor', params];

export const getTargetWordCount = ({ task, bodyEn, targetWordCount }) =>
  task?.targetWordCount ??
  targetWordCount ??
  (bodyEn ? Math.ceil(countWords(bodyEn) / 10) * 10 : BLANK_PAGE_WORD_COUNT);

/** Returns the part of an assignment that its draft stores, so that the draft opens without the content. */
export const summarizeAssignment = (assignment) => {
  const { id, category, form, title } = assignment;
  const fields = { id, category, form, title, targetWordCount: getTargetWordCount(assignment) };
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
};
