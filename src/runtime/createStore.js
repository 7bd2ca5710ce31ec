import { combineReducers, configureStore, createAction } from '@reduxjs/toolkit';

import badges from '../badges/badgesSlice';
import bookmarks from '../bookmarks/bookmarksSlice';
import dailyWords from '../dailyWord/dailyWordsSlice';
import dictionary from '../dictionary/dictionarySlice';
import environment from '../environment/environmentSlice';
import hearts from '../hearts/heartsSlice';
import mistakes from '../mistakes/mistakesSlice';
import sessions from '../player/quizzesSlice';
import practice from '../practice/practiceSlice';
import progress from '../progress/progressSlice';
import outbox from '../reports/reportsSlice';
import device from '../settings/deviceSlice';
import settings from '../settings/settingsSlice';
import subscription from '../subscription/subscriptionSlice';
import chat from '../teacher/chatSlice';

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
