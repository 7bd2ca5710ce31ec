import { createAction, createSelector } from '@reduxjs/toolkit';

import { defineSlice } from '../storage/defineSlice';
import { EMPTY_ANSWER } from './marking/markQuestion';

// A sitting is one attempt at a paper, or at one question of it in practice. Its progress, its copy
// of the paper and each question's answer are separate documents, so a keystroke writes only one answer.

/** Takes {sitting, paper}. */
export const addSitting = createAction('papers/addSitting');

/** Takes the sitting's id. */
export const removeSitting = createAction('papers/removeSitting');

const SLICE_OPTIONS = {
  scope: 'learner',
  initialState: {},
  recordsPerSegment: 1,
  mergeGuest: (account, guest) => ({ ...account, ...guest }),
};

const buildAnswerKey = (sittingId, questionId) => `${sittingId}/${questionId}`;

/**
 * Sittings by id: {id, paperId, paperHash, practiceQuestionId, durationMs, elapsedMs, questionIndex,
 * flaggedIds, isHandedIn, xp}. A practice has `practiceQuestionId` and no clock.
 */
export const sittingsSlice = defineSlice({
  ...SLICE_OPTIONS,
  name: 'paperSittings',
  reducers: {
    updateSitting: (state, { payload: { id, ...changes } }) => {
      if (state[id]) Object.assign(state[id], changes);
    },
    toggleFlag: (state, { payload: { sittingId, questionId } }) => {
      const { flaggedIds } = state[sittingId];
      state[sittingId].flaggedIds = flaggedIds.includes(questionId)
        ? flaggedIds.filter((id) => id !== questionId)
        : [...flaggedIds, questionId];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(addSitting, (state, { payload: { sitting } }) => {
        state[sitting.id] = sitting;
      })
      .addCase(removeSitting, (state, { payload: id }) => void delete state[id]),
});

/** Each sitting's paper, which later edits and unpublishing do not reach. */
export const paperCopiesSlice = defineSlice({
  ...SLICE_OPTIONS,
  name: 'paperCopies',
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(addSitting, (state, { payload: { sitting, paper } }) => {
        state[sitting.id] = paper;
      })
      .addCase(removeSitting, (state, { payload: id }) => void delete state[id]),
});

const updateAnswerPart =
  (partName) =>
  (state, { payload: { sittingId, questionId, key, value } }) => {
    const answerKey = buildAnswerKey(sittingId, questionId);
    state[answerKey] ??= { responses: {}, selfMarks: {} };
    if (value) state[answerKey][partName][key] = value;
    else delete state[answerKey][partName][key];
  };

export const paperAnswersSlice = defineSlice({
  ...SLICE_OPTIONS,
  name: 'paperAnswers',
  reducers: {
    setResponse: updateAnswerPart('responses'),
    setSelfMark: updateAnswerPart('selfMarks'),
  },
  extraReducers: (builder) =>
    builder.addCase(removeSitting, (state, { payload: id }) => {
      for (const key of Object.keys(state))
        if (key.startsWith(buildAnswerKey(id, ''))) delete state[key];
    }),
});

export const selectSitting = (state, sittingId) => state.paperSittings[sittingId];

export const selectSittings = createSelector([(state) => state.paperSittings], Object.values);

/** Without `questionId`, finds the unfinished sitting of the whole paper. */
export const selectSittingOf = (state, paperId, questionId) =>
  selectSittings(state).find(
    (sitting) => sitting.paperId === paperId && sitting.practiceQuestionId === questionId,
  );

export const selectPaperCopy = (state, sittingId) => state.paperCopies[sittingId];

export const selectAnswer = (state, sittingId, questionId) =>
  state.paperAnswers[buildAnswerKey(sittingId, questionId)] ?? EMPTY_ANSWER;

/** Returns a new object of the answers by question id, so a component needs `shallowEqual`. */
export const selectAnswers = (state, sittingId) =>
  Object.fromEntries(
    (selectPaperCopy(state, sittingId)?.questions ?? []).map(({ id }) => [
      id,
      selectAnswer(state, sittingId, id),
    ]),
  );

export const { updateSitting, toggleFlag } = sittingsSlice.actions;
export const { setResponse, setSelfMark } = paperAnswersSlice.actions;
