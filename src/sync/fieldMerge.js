import { markChanged, pickGreater, pickLaterRecord } from './syncedRecord';

const listFieldNames = ({ updatedAt, changedMsByField, isDirty, ...values }) => Object.keys(values);

/** Returns the `changedMsByField` that gives every field the same time. */
export const stampAllFields = (record, changedMs) =>
  Object.fromEntries(listFieldNames(record).map((name) => [name, changedMs]));

const pickField = (first, second, name) =>
  pickGreater(
    { value: first[name], changedMs: first.changedMsByField[name] },
    { value: second[name], changedMs: second.changedMsByField[name] },
    ({ value, changedMs = -Infinity }) => [changedMs, Number(value !== undefined)],
  );

/** Each field takes its latest change. One that was never changed has no time, and loses. */
export const mergeFields = (first, second) => {
  const merged = { updatedAt: pickLaterRecord(first, second).updatedAt, changedMsByField: {} };
  for (const name of listFieldNames({ ...first, ...second })) {
    const { value, changedMs } = pickField(first, second, name);
    merged[name] = value;
    if (changedMs !== undefined) merged.changedMsByField[name] = changedMs;
  }
  return merged;
};

/** The case reducer of a single record that `mergeFields` merges. Its action takes the changed fields. */
export const updateFieldsReducer = {
  prepare: (changes) => ({ payload: { changes, nowMs: Date.now() } }),
  reducer: (state, { payload: { changes, nowMs } }) => {
    Object.assign(state, markChanged(changes, state, nowMs));
    Object.assign(state.changedMsByField, stampAllFields(changes, Date.parse(state.updatedAt)));
  },
};
