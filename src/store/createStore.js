import { combineReducers, configureStore, createAction } from '@reduxjs/toolkit';

import badges from './badgesSlice';
import bookmarks from './bookmarksSlice';
import chat from './chatSlice';
import dailyWords from './dailyWordsSlice';
import device from './deviceSlice';
import dictionary from './dictionarySlice';
import environment from './environmentSlice';
import hearts from './heartsSlice';
import mistakes from './mistakesSlice';
import outbox from './outboxSlice';
import practice from './practiceSlice';
import progress from './progressSlice';
import sessions from './sessionsSlice';
import settings from './settingsSlice';
import subscription from './subscriptionSlice';

const deviceReducers = { device, dailyWords };
const ownerReducers = {
  badges,
  bookmarks,
  chat,
  dictionary,
  hearts,
  mistakes,
  outbox,
  practice,
  progress,
  sessions,
  settings,
  subscription,
};

export const DEVICE_SLICE_NAMES = Object.keys(deviceReducers);
export const OWNER_SLICE_NAMES = Object.keys(ownerReducers);

/** Takes {user, slices}. An owner slice that `slices` omits returns to its initial state. */
export const switchOwner = createAction('owner/switch');

const combinedReducer = combineReducers({ environment, ...deviceReducers, ...ownerReducers });

const reduceOwnerState = combineReducers(ownerReducers);

/** Returns every owner slice, with the initial state for those that `slices` omits. */
export const completeOwnerSlices = (slices) => reduceOwnerState(slices, { type: switchOwner.type });

const reduceRoot = (state, action) => {
  if (!switchOwner.match(action)) return combinedReducer(state, action);
  const { user, slices } = action.payload;
  // A copy is a change to persistence, which then saves the slice under its new owner.
  const sliceCopies = Object.entries(completeOwnerSlices(slices)).map(([name, slice]) => [
    name,
    { ...slice },
  ]);
  return {
    ...state,
    ...Object.fromEntries(sliceCopies),
    environment: { ...state.environment, ownerSwitchCount: state.environment.ownerSwitchCount + 1 },
    device: { ...state.device, user, isSessionExpired: false, sessionRenewedMs: 0 },
  };
};

/** Thunks receive `runtime` as their third argument. */
export const createStore = (preloadedState, runtime) =>
  configureStore({
    reducer: reduceRoot,
    preloadedState,
    // Both checks walk the whole state on every action, which is too slow with a long history.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: runtime },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
