import { createSlice } from '@reduxjs/toolkit';

/** One unfinished session per kind. `openKind` is the one on screen, which a relaunch reopens. */
const sessionsSlice = createSlice({
  name: 'sessions',
  initialState: { byKind: {}, openKind: null, lessonsSinceAdCount: 0 },
  reducers: {
    openQuiz: (state, { payload: session }) => {
      state.byKind[session.kind] = session;
      state.openKind = session.kind;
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
    setLessonsSinceAdCount: (state, { payload: count }) => {
      state.lessonsSinceAdCount = count;
    },
  },
});

export const selectQuiz = (state, kind) => state.sessions.byKind[kind];

export const {
  openQuiz,
  finishIntroduction,
  addAnswer,
  advanceQuiz,
  suspendQuiz,
  removeQuiz,
  setLessonsSinceAdCount,
} = sessionsSlice.actions;
export default sessionsSlice.reducer;
