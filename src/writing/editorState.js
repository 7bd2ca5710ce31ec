import { getStoredFindings } from './draftsSlice';
import { listOpenFindings, locateFindings, replaceSpan, trackEdit } from './findings';

/**
 * - `findings`: null until a check has answered.
 * - `quota`: null until a check has answered since the editor opened.
 * - `isReviewing`: the text is shown with its findings, in place of the input.
 * - `requestedText`: the text when Check was pressed, until that check ends.
 * - `textsSinceSent`: each version of the text since it was sent, for moving the findings to the last.
 */
export const createEditorState = (draft) => ({
  text: draft?.text ?? '',
  findings: getStoredFindings(draft),
  selectedId: null,
  isReviewing: false,
  requestedText: draft?.isCheckWaiting ? draft.text : null,
  textsSinceSent: null,
  quota: null,
  checkError: null,
});

const setText = (state, { text, findings }) => ({
  ...state,
  text,
  findings,
  textsSinceSent: state.textsSinceSent && [...state.textsSinceSent, text],
});

const findFirstOpenId = (text, findings) => listOpenFindings(text, findings)[0]?.id ?? null;

const endCheck = (state) => ({ ...state, requestedText: null, textsSinceSent: null });

const receiveCheck = (state, { findings: sentFindings, ...quota }) => {
  if (!state.textsSinceSent) return state;
  const [sentText, ...laterTexts] = state.textsSinceSent;
  const findings = laterTexts.reduce(
    (moved, text, index) => trackEdit(moved, state.textsSinceSent[index], text),
    locateFindings(sentText, sentFindings),
  );
  return {
    ...endCheck(state),
    findings,
    quota,
    selectedId: findFirstOpenId(state.text, findings),
    // A learner who has gone on typing keeps the keyboard.
    isReviewing: state.isReviewing || state.text === state.requestedText,
  };
};

const REDUCERS = {
  typeText: (state, text) =>
    setText(state, {
      text,
      findings: state.findings && trackEdit(state.findings, state.text, text),
    }),
  replaceFinding: (state, { id, spanText }) => setText(state, replaceSpan(state, id, spanText)),
  selectFinding: (state, selectedId) => ({ ...state, selectedId }),
  startReview: (state) => ({
    ...state,
    isReviewing: true,
    selectedId: findFirstOpenId(state.text, state.findings),
  }),
  startEditing: (state) => ({ ...state, isReviewing: false }),
  requestCheck: (state) => ({
    ...state,
    requestedText: state.text,
    selectedId: null,
    checkError: null,
  }),
  sendCheck: (state, text) => ({ ...state, textsSinceSent: [text] }),
  receiveCheck,
  failCheck: (state, checkError) => ({ ...endCheck(state), checkError }),
};

export const EDITOR_ACTION_NAMES = Object.keys(REDUCERS);

export const reduceEditorState = (state, { type, payload }) => REDUCERS[type](state, payload);

/** Returns `text` with `phrase` at `index`, spaced from its neighbours and without its final "…". */
export const insertPhrase = (text, index, phrase) => {
  const [before, after] = [text.slice(0, index), text.slice(index)];
  const leadingSpace = /\S$/.test(before) ? ' ' : '';
  const trailingSpace = /^\s/.test(after) ? '' : ' ';
  return before + leadingSpace + phrase.replace(/\s*…$/, '') + trailingSpace + after;
};
