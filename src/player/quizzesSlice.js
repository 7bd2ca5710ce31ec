import { defineSlice } from '../storage/defineSlice';

/** One unfinished quiz per kind. `openKind` is the one on screen, which a relaunch reopens. */
export const quizzesSlice = defineSlice({
  name: 'quizzes',
  scope: 'learner',
  initialState: { byKind: {}, openKind: null },
  mergeGuest: (account, guest) => ({ ...guest, byKind: { ...account.byKind, ...guest.byKind } }),
  reducers: {
    openQuiz: (state, { payload: quiz }) => {
      state.byKind[quiz.kind] = quiz;
      state.openKind = quiz.kind;
    },
    finishIntroduction: (state, { payload: kind }) => {
      state.byKind[kind].isIntroductionVisible = false;
    },
    addAnswer: (state, { payload: { kind, answer } }) =>
      void state.byKind[kind].answers.push(answer),
    advanceQuiz: (state, { payload: kind }) => {
      state.byKind[kind].exerciseIndex = state.byKind[kind].answers.length;
    },
    suspendQuiz: (state) => {
      state.openKind = null;
    },
    removeQuiz: (state, { payload: kind }) => {
      delete state.byKind[kind];
      state.openKind = null;
    },
  },
});

export const selectQuiz = (state, kind) => state.quizzes.byKind[kind];

export const { openQuiz, finishIntroduction, addAnswer, advanceQuiz, suspendQuiz, removeQuiz } =
  quizzesSlice.actions;
