import { createSlice } from '@reduxjs/toolkit';

/** One unfinished session per kind. `openKind` is the one on screen, which a relaunch reopens. */
const sessionsSlice = createSlice({
  name: 'sessions',
  initialState: { byKind: {}, openKind: null, lessonsSinceAdCount: 0 },
  reducers: {
    openSession: (state, { payload: session }) => {
      state.byKind[session.kind] = session;
      state.openKind = session.kind;
    },
    finishIntroduction: (state, { payload: kind }) => {
      state.byKind[kind].isIntroductionVisible = false;
    },
    addAnswer: (state, { payload: { kind, answer } }) =>
      void state.byKind[kind].answers.push(answer),
    advanceSession: (state, { payload: kind }) => {
      state.byKind[kind].exerciseIndex = state.byKind[kind].answers.length;
    },
    suspendSession: (state) => {
      state.openKind = null;
    },
    removeSession: (state, { payload: kind }) => {
      delete state.byKind[kind];
      state.openKind = null;
    },
    setLessonsSinceAdCount: (state, { payload: count }) => {
      state.lessonsSinceAdCount = count;
    },
  },
});

export const selectSession = (state, kind) => state.sessions.byKind[kind];

export const {
  openSession,
  finishIntroduction,
  addAnswer,
  advanceSession,
  suspendSession,
  removeSession,
  setLessonsSinceAdCount,
} = sessionsSlice.actions;
export default sessionsSlice.reducer;
