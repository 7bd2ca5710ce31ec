import { combineReducers, createAction, createSlice } from '@reduxjs/toolkit';

const SCOPES = ['memory', 'device', 'learner'];

/**
 * `createSlice`, with how the slice is stored. A stored slice is an object, and a field that
 * storage lacks takes its value from `initialState`.
 *
 * - `scope`: `memory` (never stored), `device` (one for the phone) or `learner` (one per owner).
 * - `mergeGuest(account, guest)`: a learner slice's state after a guest signs in.
 * - `recordsPerSegment`: set where the state maps keys to records. A change then rewrites only the
 *   segments that it touches.
 * - `migrations`: each converts the stored state, or one segment, to the next shape. Only append.
 * - `sync`: what src/sync exchanges with the server.
 */
export const defineSlice = ({
  scope,
  mergeGuest,
  recordsPerSegment,
  migrations = [],
  sync,
  ...options
}) => {
  if (!SCOPES.includes(scope))
    throw new Error(`slice name=${options.name} has scope=${scope}, expected one of ${SCOPES}`);
  if (scope === 'learner' && !mergeGuest)
    throw new Error(`learner slice name=${options.name} has no mergeGuest`);
  return { ...createSlice(options), scope, mergeGuest, recordsPerSegment, migrations, sync };
};

export const filterSlices = (slices, scope) => slices.filter((slice) => slice.scope === scope);

/** Returns an object with `getValue(slice)` under each slice's name. */
export const mapSlices = (slices, getValue) =>
  Object.fromEntries(slices.map((slice) => [slice.name, getValue(slice)]));

/** Takes the new state of several slices by name, and replaces them in one step. */
export const replaceSlices = createAction('storage/replaceSlices');

export const createRootReducer = (slices) => {
  const reduceSlices = combineReducers(mapSlices(slices, ({ reducer }) => reducer));
  return (state, action) =>
    replaceSlices.match(action) ? { ...state, ...action.payload } : reduceSlices(state, action);
};
