import { enqueueAttempt } from '../progress/progressSlice';
import { defineSlice } from '../storage/defineSlice';

/** Anonymous impression and click counts that wait for a connection. */
export const adEventsSlice = defineSlice({
  name: 'adEvents',
  scope: 'learner',
  initialState: { pendingEvents: [] },
  mergeGuest: (account, guest) => ({
    pendingEvents: [...account.pendingEvents, ...guest.pendingEvents],
  }),
  reducers: {
    enqueueAdEvent: (state, { payload: event }) => void state.pendingEvents.push(event),
    removeAdEvents: (state, { payload: count }) => void state.pendingEvents.splice(0, count),
  },
});

export const interstitialSlice = defineSlice({
  name: 'interstitial',
  scope: 'learner',
  initialState: { lessonsSinceAdCount: 0 },
  mergeGuest: (account, guest) => guest,
  reducers: {
    resetLessonsSinceAdCount: (state) => {
      state.lessonsSinceAdCount = 0;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(enqueueAttempt, (state, { payload: attempt }) => {
      if (attempt.type === 'lesson') state.lessonsSinceAdCount += 1;
    }),
});

/** `visibleAd` is the {campaign, format} on screen. `outcome` is how the last one was closed. */
export const adOverlaySlice = defineSlice({
  name: 'adOverlay',
  scope: 'memory',
  initialState: { visibleAd: null, outcome: null },
  reducers: {
    openAd: (state, { payload: visibleAd }) => ({ visibleAd, outcome: null }),
    closeAd: (state, { payload: outcome }) => ({ visibleAd: null, outcome }),
  },
});

export const selectVisibleAd = (state) => state.adOverlay.visibleAd;

export const { enqueueAdEvent, removeAdEvents } = adEventsSlice.actions;
export const { resetLessonsSinceAdCount } = interstitialSlice.actions;
export const { openAd, closeAd } = adOverlaySlice.actions;
