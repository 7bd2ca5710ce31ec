import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';

import { useIsForeground } from '../ui/useIsForeground';
import { summarizeAssignment } from './assignments';
import { saveDraft } from './draftThunks';

const SAVE_INTERVAL_MS = 1000;

/**
 * Saves `text` at most once per interval, and at once when the editor closes or the app goes to
 * the background. `saveNow()` returns the stored draft's {id, revision, originId}.
 */
export const useDraftAutosave = ({ initialDraft, text, assignment, answerId }) => {
  const dispatch = useDispatch();
  const store = useStore();
  const isForeground = useIsForeground();
  const [switchCount] = useState(store.getState().owner.switchCount);
  const [saved, setSaved] = useState({ base: initialDraft, text });
  const latestSaved = useRef(saved);

  const saveNow = () => {
    const { base, text: savedText } = latestSaved.current;
    const isSameLearner = store.getState().owner.switchCount === switchCount;
    if (text === savedText || !isSameLearner) return base;
    const draft = { base, text, answerId, assignment: summarizeAssignment(assignment) };
    latestSaved.current = { base: dispatch(saveDraft(draft)), text };
    setSaved(latestSaved.current);
    return latestSaved.current.base;
  };
  const handleSaveDue = useEffectEvent(saveNow);
  const hasUnsavedText = text !== saved.text;

  useEffect(() => {
    if (!hasUnsavedText) return undefined;
    const timer = setInterval(() => handleSaveDue(), SAVE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasUnsavedText]);

  useEffect(() => () => void handleSaveDue(), [isForeground]);

  return { savedDraft: saved.base, hasUnsavedText, saveNow };
};
