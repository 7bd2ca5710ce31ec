import { advanceClock } from '../environment/environmentSlice';
import { earnPracticeXp } from '../progress/earnXp';
import { selectStudyDate } from '../progress/progressSelectors';
import { getReplicaId } from '../sync/syncSlice';
import { deleteDraft, storeDraft } from './draftsSlice';
import {
  recordFinishedWriting,
  selectHasFinishedWritingOn,
  selectIsFinished,
} from './finishedWritingsSlice';
import { countMissingWords } from './measures';

export const WRITING_XP = 10;

/**
 * Stores `text` as the successor of `base`, which is the {id, revision, originId} that the editor
 * opened or last saved, if any. Returns the same three fields of the stored draft.
 */
export const saveDraft =
  ({ base, text, assignment, answerId }) =>
  (dispatch, getState, { crypto, persistence }) => {
    const nowMs = Date.now();
    const replicaId = dispatch(getReplicaId());
    const stored = base && getState().writingDrafts[base.id];
    const isContinued = stored?.replicaId === replicaId && stored.revision === base.revision;
    const id = isContinued ? base.id : crypto.createUuid();
    const revision = isContinued ? base.revision + 1 : 1;
    const originId = base?.originId ?? id;
    const draft = {
      text,
      assignment,
      ...(answerId && { answerId }),
      originId,
      replicaId,
      revision,
    };
    persistence.runTransaction(() => {
      dispatch(storeDraft({ id, draft, nowMs }));
      if (base && !isContinued) dispatch(deleteDraft({ ...base, nowMs }));
    });
    return { id, revision, originId };
  };

/** Records a draft that is long enough as finished, and returns the XP that this earned. */
export const finishDraft =
  (id) =>
  (dispatch, getState, { persistence }) => {
    const { text, originId, assignment } = getState().writingDrafts[id];
    const isLongEnough = text && countMissingWords(text, assignment.targetWordCount) === 0;
    if (!isLongEnough || selectIsFinished(getState(), originId)) return 0;
    dispatch(advanceClock(Date.now()));
    const date = selectStudyDate(getState());
    const xp = selectHasFinishedWritingOn(getState(), date) ? 0 : WRITING_XP;
    persistence.runTransaction(() => {
      dispatch(recordFinishedWriting({ originId, date }));
      dispatch(earnPracticeXp({ sourceId: 'writing/task', correct: xp }));
    });
    return xp;
  };
