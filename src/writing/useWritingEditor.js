import { useEffect, useMemo, useReducer } from 'react';
import { useDispatch } from 'react-redux';

import { countCodePoints } from '../../utils/text';
import { setCheckWaiting } from './draftsSlice';
import { finishDraft } from './draftThunks';
import { createEditorState, EDITOR_ACTION_NAMES, reduceEditorState } from './editorState';
import { listOpenFindings } from './findings';
import { countWords, MAX_CHECKED_LENGTH } from './measures';
import { useDraftAutosave } from './useDraftAutosave';
import { useWritingCheck } from './useWritingCheck';

const bindActions = (dispatchAction) =>
  Object.fromEntries(
    EDITOR_ACTION_NAMES.map((type) => [type, (payload) => dispatchAction({ type, payload })]),
  );

/** Returns the fields of editorState.js, one function for each of its actions, and what follows from them. */
export const useWritingEditor = ({ initialDraft, assignment, answerId }) => {
  const dispatch = useDispatch();
  const [state, dispatchAction] = useReducer(reduceEditorState, initialDraft, createEditorState);
  const actions = useMemo(() => bindActions(dispatchAction), []);
  const { text, findings } = state;
  const { savedDraft, hasUnsavedText, saveNow } = useDraftAutosave({
    initialDraft,
    text,
    findings,
    assignment,
    answerId,
  });
  const wordCount = countWords(text);
  const excessLength = Math.max(0, countCodePoints(text) - MAX_CHECKED_LENGTH);
  const canCheck = wordCount > 0 && excessLength === 0;
  const isCheckRequested = state.requestedText !== null && canCheck;
  const isCheckWaiting = useWritingCheck({ isRequested: isCheckRequested, text, actions });

  // A check that still waits when the editor closes runs when the draft next opens.
  useEffect(() => {
    if (savedDraft)
      dispatch(setCheckWaiting({ id: savedDraft.id, isCheckWaiting: isCheckRequested }));
  }, [dispatch, savedDraft, isCheckRequested]);

  const requestCheck = () => {
    actions.requestCheck();
    saveNow();
  };

  /** Returns what the report shows. `topicIds` has one entry per finding, and is null without a check. */
  const finishWriting = () => {
    const { id, originId } = saveNow();
    const topicIds = findings?.map(({ topicId }) => topicId) ?? null;
    return { text, originId, topicIds, earnedXp: dispatch(finishDraft(id)) };
  };

  return {
    ...state,
    ...actions,
    requestCheck,
    finishWriting,
    savedDraft,
    hasUnsavedText,
    wordCount,
    excessLength,
    canCheck,
    isCheckWaiting,
    isChecking: isCheckRequested && !isCheckWaiting,
    openFindings: listOpenFindings(text, findings ?? []),
  };
};
