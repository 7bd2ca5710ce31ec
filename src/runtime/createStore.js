import {
  configureStore,
  createDynamicMiddleware,
  createListenerMiddleware,
} from '@reduxjs/toolkit';
import { withExtraArgument } from 'redux-thunk';

import { createRootReducer } from '../storage/defineSlice';
import { FEATURES, SLICES } from './features';

/**
 * Most dependencies need the store, so thunks and listeners are connected afterwards: `connect`
 * gives a thunk the dependencies as its third argument, and a listener as `extra`.
 */
export const createStore = (preloadedState) => {
  const { middleware, addMiddleware } = createDynamicMiddleware();
  const store = configureStore({
    reducer: createRootReducer(SLICES),
    preloadedState,
    middleware: () => [middleware],
  });

  const connect = (dependencies) => {
    const listeners = createListenerMiddleware({
      extra: dependencies,
      onError: dependencies.reportError,
    });
    FEATURES.flatMap((feature) => feature.listeners ?? []).forEach(listeners.startListening);
    addMiddleware(withExtraArgument(dependencies), listeners.middleware);
  };

  return { store, connect };
};
