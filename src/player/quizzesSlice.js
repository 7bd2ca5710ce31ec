import { createSelector } from '@reduxjs/toolkit';

import { defineSlice } from '../storage/defineSlice';

/** The progress of each unfinished quiz, oldest first. `openId` is the one on screen, which a relaunch reopens. */
export const quizzesSlice = defineSlice({
  name: 'quizzes',
  scope: 'learner',
  initialState: { byId: {}, openId: null },
  mergeGuest: (account, guest) => ({ ...guest, byId: { ...account.byId, ...guest.byId } }),
  reducers: {
    addQuiz: (state, { payload: { progress } }) => {
      state.byId[progress.id] = progress;
      state.openId = progress.id;
    },
    resumeQuiz: (state, { payload: quizId }) => {
      state.openId = quizId;
    },
    suspendQuiz: (state) => {
      state.openId = null;
    },
    removeQuiz: (state, { payload: quizId }) => {
      delete state.byId[quizId];
      if (state.openId === quizId) state.openId = null;
    },
    updateQuiz: (state, { payload: { quizId, ...changes } }) => {
      if (state.byId[quizId]) Object.assign(state.byId[quizId], changes);
    },
    /** `draft` keeps what a restart must not undo of the unanswered question at `position`. */
    updateDraft: (state, { payload: { quizId, position, ...changes } }) => {
      const quiz = state.byId[quizId];
      if (quiz?.answers.length === position) Object.assign(quiz.draft, changes);
    },
    addAnswer: (state, { payload: { quizId, answer } }) => {
      state.byId[quizId].answers.push(answer);
      state.byId[quizId].draft = {};
    },
    extendQuiz: (state, { payload: { quizId, exerciseIndexes } }) => {
      state.byId[quizId].queue.push(...exerciseIndexes);
    },
    advanceQuiz: (state, { payload: quizId }) => {
      const quiz = state.byId[quizId];
      if (quiz) quiz.position = quiz.answers.length;
    },
  },
});

export const {
  addQuiz,
  resumeQuiz,
  suspendQuiz,
  removeQuiz,
  updateQuiz,
  updateDraft,
  addAnswer,
  extendQuiz,
  advanceQuiz,
} = quizzesSlice.actions;

/** The unchanging part of each quiz, by id. It is a slice of its own so that no answer rewrites it. */
export const quizPlansSlice = defineSlice({
  name: 'quizPlans',
  scope: 'learner',
  initialState: {},
  mergeGuest: (account, guest) => ({ ...account, ...guest }),
  extraReducers: (builder) =>
    builder
      .addCase(addQuiz, (state, { payload: { plan, progress } }) => {
        state[progress.id] = plan;
      })
      .addCase(removeQuiz, (state, { payload: quizId }) => void delete state[quizId]),
});

export const selectQuizPlan = (state, quizId) => state.quizPlans[quizId];

/** Returns a quiz's plan and progress as one object. */
export const selectQuiz = createSelector(
  [selectQuizPlan, (state, quizId) => state.quizzes.byId[quizId]],
  (plan, progress) => progress && { ...plan, ...progress },
);

/** Returns the progress of every unfinished quiz, oldest first. */
export const selectUnfinishedQuizzes = createSelector([(state) => state.quizzes.byId], (byId) =>
  Object.values(byId),
);
