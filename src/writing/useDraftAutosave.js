import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';

import { useIsForeground } from '../ui/useIsForeground';
import { summarizeAssignment } from './assignments';
import { storeFindings } from './draftsSlice';
import { saveDraft } from './draftThunks';

const SAVE_INTERVAL_MS = 1000;

/**
 * Saves `text` and its `findings` at most once per interval, and at once when the editor closes or the app goes to
 * the background. `saveNow()` returns the stored draft's {id, revision, originId}.
 */
export const useDraftAutosave = ({ initialDraft, text, findings, assignment, answerId }) => {
  const dispatch = useDispatch();
  const store = useStore();
  const isForeground = useIsForeground();
  const [switchCount] = useState(store.getState().owner.switchCount);
  const [saved, setSaved] = useState({ base: initialDraft, text, findings });
  const latestSaved = useRef(saved);

  const saveNow = () => {
    const { base, text: savedText, findings: savedFindings } = latestSaved.current;
    const isSameLearner = store.getState().owner.switchCount === switchCount;
    const isSaved = text === savedText && findings === savedFindings;
    if (isSaved || !isSameLearner) return base;
    const draft = { base, text, answerId, assignment: summarizeAssignment(assignment) };
    const nextBase = text === savedText ? base : dispatch(saveDraft(draft));
    if (findings)
      dispatch(storeFindings({ id: nextBase.id, revision: nextBase.revision, findings }));
    latestSaved.current = { base: nextBase, text, findings };
    setSaved(latestSaved.current);
    return nextBase;
  };
  const handleSaveDue = useEffectEvent(saveNow);
  const hasUnsavedText = text !== saved.text;
  const isSaveDue = hasUnsavedText || findings !== saved.findings;

  useEffect(() => {
    if (!isSaveDue) return undefined;
    const timer = setInterval(() => handleSaveDue(), SAVE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isSaveDue]);

  useEffect(() => () => void handleSaveDue(), [isForeground]);

  return { savedDraft: saved.base, hasUnsavedText, saveNow };
};
