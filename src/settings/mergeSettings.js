import { pickGreater, pickLaterRecord } from '../sync/syncedRecord';

export const listSettingNames = ({ updatedAt, changedMsByField, isDirty, ...values }) =>
  Object.keys(values);

/** Returns the `changedMsByField` that gives every setting the same time. */
export const stampAllSettings = (settings, changedMs) =>
  Object.fromEntries(listSettingNames(settings).map((name) => [name, changedMs]));

const pickSetting = (first, second, name) =>
  pickGreater(
    { value: first[name], changedMs: first.changedMsByField[name] },
    { value: second[name], changedMs: second.changedMsByField[name] },
    ({ value, changedMs = -Infinity }) => [changedMs, Number(value !== undefined)],
  );

/** Each setting takes its latest change. One that was never changed has no time, and loses. */
export const mergeSettings = (first, second) => {
  const merged = { updatedAt: pickLaterRecord(first, second).updatedAt, changedMsByField: {} };
  for (const name of listSettingNames({ ...first, ...second })) {
    const { value, changedMs } = pickSetting(first, second, name);
    merged[name] = value;
    if (changedMs !== undefined) merged.changedMsByField[name] = changedMs;
  }
  return merged;
};
