import { formatTimestamp } from '../../utils/dhakaTime';
import { recordWrongAnswer } from '../mistakes/mistakesSlice';
import { earnPracticeXp } from '../progress/earnXp';
import { summarizeAssignment } from '../writing/assignments';
import { selectLatestDraft } from '../writing/draftsSlice';
import { finishDraft, saveDraft } from '../writing/draftThunks';
import { canBeDrilled } from './gapExercises';
import { calculateScore, countResponses, markQuestion } from './marking/markQuestion';
import { buildPaperChunkId } from './paperChunks';
import { buildAssignment, buildItemId, extractQuestion } from './paperParts';
import { recordPaperResult, recordQuestionScore } from './resultSlices';
import {
  addSitting,
  removeSitting,
  selectAnswer,
  selectAnswers,
  selectPaperCopy,
  selectSitting,
  selectSittingOf,
  selectSittings,
  updateSitting,
} from './sittingSlices';

const listOutcomes = (state, sittingId) =>
  selectPaperCopy(state, sittingId).questions.flatMap((question) =>
    markQuestion(question, selectAnswer(state, sittingId, question.id)).map((outcome) => ({
      ...outcome,
      question,
    })),
  );

const isUntouchedPractice = (state, { id, practiceQuestionId }) =>
  Boolean(practiceQuestionId) &&
  countResponses(
    selectPaperCopy(state, id).questions[0],
    selectAnswer(state, id, practiceQuestionId),
  ).count === 0;

/**
 * Resolves to the id of the unfinished sitting of `paperId`, or of a new one; to undefined if the
 * paper is no longer published. Takes `durationMs` for a whole paper, or `questionId` for practice.
 */
export const openSitting =
  ({ paperId, questionId, durationMs }) =>
  async (dispatch, getState, { content, crypto, persistence }) => {
    const findSittingId = () => selectSittingOf(getState(), paperId, questionId)?.id;
    if (findSittingId()) return findSittingId();
    const chunkId = buildPaperChunkId(paperId);
    const [wholePaper] = await content.readChunk(chunkId);
    if (!wholePaper || findSittingId()) return findSittingId();

    const paper = questionId
      ? extractQuestion(wholePaper, questionId)
      : { ...wholePaper, practiceQuestions: [] };
    if (!paper) return undefined;
    const sitting = {
      id: crypto.createUuid(),
      paperId,
      paperHash: content.getCachedHash(chunkId),
      ...(questionId ? { practiceQuestionId: questionId } : { durationMs }),
      elapsedMs: 0,
      questionIndex: 0,
      flaggedIds: [],
      isHandedIn: false,
      xp: 0,
    };
    persistence.runTransaction(() => {
      for (const other of selectSittings(getState()))
        if (isUntouchedPractice(getState(), other)) dispatch(removeSitting(other.id));
      dispatch(addSitting({ sitting, paper }));
    });
    return sitting.id;
  };

/** Gives 1 XP for each right outcome, creates a Mistake for each wrong gap, and returns the XP. */
const recordOutcomes = (sitting, outcomes) => (dispatch) => {
  const { paperId, practiceQuestionId } = sitting;
  const chunkId = buildPaperChunkId(paperId);
  for (const { question, item, status } of outcomes) {
    if (status === 'wrong' && canBeDrilled(question, item))
      dispatch(
        recordWrongAnswer({ exerciseId: buildItemId(paperId, item), chunkId, nowMs: Date.now() }),
      );
  }
  return dispatch(
    earnPracticeXp({
      sourceId: `${practiceQuestionId ? 'paperPractice' : 'exam'}/${paperId}`,
      correct: outcomes.filter(({ status, isUncounted }) => status === 'correct' && !isUncounted)
        .length,
      total: outcomes.length,
    }),
  );
};

const saveWritingAsDraft = (paper, question, text) =>
  saveDraft({ text, assignment: summarizeAssignment(buildAssignment(paper, question)) });

/** Makes `text` the draft of a writing question that has none, so that the editor opens with it. */
export const restoreWritingDraft = (paper, question, text) => (dispatch, getState) => {
  if (!selectLatestDraft(getState(), buildAssignment(paper, question).id))
    dispatch(saveWritingAsDraft(paper, question, text));
};

const finishWritings = (paper, outcomes) => (dispatch) =>
  outcomes
    .filter(({ question, response }) => question.type === 'writing' && response)
    .map(({ question, response }) => dispatch(saveWritingAsDraft(paper, question, response)))
    .reduce((xp, draft) => xp + dispatch(finishDraft(draft.id)), 0);

const recordPractice = (sittingId) => (dispatch, getState) => {
  const { id: paperId, pattern, questions } = selectPaperCopy(getState(), sittingId);
  const [question] = questions;
  const score = calculateScore(question, selectAnswer(getState(), sittingId, question.id));
  dispatch(
    recordQuestionScore({ paperId, questionId: question.id, pattern, score, nowMs: Date.now() }),
  );
};

/** Ends the answering, and records what the app marks. Self-marking follows. */
export const handInSitting =
  (sittingId) =>
  (dispatch, getState, { persistence }) => {
    const sitting = selectSitting(getState(), sittingId);
    if (!sitting || sitting.isHandedIn) return;
    const outcomes = listOutcomes(getState(), sittingId);
    const appOutcomes = outcomes.filter(({ isSelfMarked }) => !isSelfMarked);
    persistence.runTransaction(() => {
      const xp =
        dispatch(recordOutcomes(sitting, appOutcomes)) +
        dispatch(finishWritings(selectPaperCopy(getState(), sittingId), outcomes));
      dispatch(updateSitting({ id: sittingId, isHandedIn: true, questionIndex: 0, xp }));
    });
  };

const recordResult = (sitting) => (dispatch, getState) => {
  const { id, paperId, paperHash, elapsedMs } = sitting;
  const { pattern, number, questions } = selectPaperCopy(getState(), id);
  const answers = selectAnswers(getState(), id);
  const scores = questions.map((question) => calculateScore(question, answers[question.id]));
  const completedAt = formatTimestamp(Date.now());
  dispatch(
    recordPaperResult({
      id,
      paperId,
      paperHash,
      pattern,
      number,
      completedAt,
      elapsedMs,
      scores,
      answers,
    }),
  );
};

/** Replaces a handed-in sitting with its result, which has the same id. Returns all the XP that it earned. */
export const finishSitting =
  (sittingId) =>
  (dispatch, getState, { persistence }) => {
    const sitting = selectSitting(getState(), sittingId);
    if (!sitting?.isHandedIn) return 0;
    const selfOutcomes = listOutcomes(getState(), sittingId).filter(
      ({ question, isSelfMarked }) => isSelfMarked && question.type !== 'writing',
    );
    let { xp } = sitting;
    persistence.runTransaction(() => {
      xp += dispatch(recordOutcomes(sitting, selfOutcomes));
      dispatch(sitting.practiceQuestionId ? recordPractice(sittingId) : recordResult(sitting));
      dispatch(removeSitting(sittingId));
    });
    return xp;
  };

/** Removes a sitting without a result. Its right answers still earn their XP, and its writing stays as drafts. */
export const discardSitting =
  (sittingId) =>
  (dispatch, getState, { persistence }) =>
    void persistence.runTransaction(() => {
      dispatch(handInSitting(sittingId));
      dispatch(removeSitting(sittingId));
    });
