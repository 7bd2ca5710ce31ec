import { isPlainObject } from '@reduxjs/toolkit';

import { updateSegments } from './segments';

/** The names of a slice's documents are this prefix and a segment index. */
export const buildSlicePrefix = (slice, ownerId) =>
  `slice/${slice.scope === 'device' ? 'device' : ownerId}/${slice.name}/`;

const fillDefaults = (value, defaults) => {
  if (value === undefined) return defaults;
  if (!isPlainObject(value) || !isPlainObject(defaults)) return value;
  const filledFields = Object.keys(defaults).map((key) => [
    key,
    fillDefaults(value[key], defaults[key]),
  ]);
  return filledFields.length > 0 ? { ...value, ...Object.fromEntries(filledFields) } : value;
};

const parseSegment = (slice, text) => {
  const { version, value } = JSON.parse(text);
  if (version > slice.migrations.length) {
    throw new Error(
      `slice name=${slice.name} has stored version=${version}, expected at most ${slice.migrations.length}`,
    );
  }
  return slice.migrations.slice(version).reduce((segment, migrate) => migrate(segment), value);
};

/** Converts slices to documents and back. It remembers what is stored, so that it writes only what differs. */
export const createSliceStore = (database) => {
  const storedSegmentsByPrefix = new Map();

  /** Resolves to undefined for a slice that was never stored. */
  const readSlice = async (slice, ownerId) => {
    const prefix = buildSlicePrefix(slice, ownerId);
    const names = database.listNames(prefix).map((_, index) => prefix + index);
    if (names.length === 0) return undefined;
    const segments = (await database.readTexts(names)).map((text) => parseSegment(slice, text));
    storedSegmentsByPrefix.set(prefix, segments);
    return fillDefaults(Object.assign({}, ...segments), slice.getInitialState());
  };

  /** A null `value` deletes the slice. Returns the function to call once `transaction` has committed. */
  const writeSlice = (transaction, { slice, ownerId, value }) => {
    const prefix = buildSlicePrefix(slice, ownerId);
    const storedSegments = storedSegmentsByPrefix.get(prefix) ?? [];
    let segments = value ? [value] : [];
    if (value && slice.recordsPerSegment)
      segments = updateSegments(storedSegments, value, slice.recordsPerSegment);

    segments.forEach((segment, index) => {
      if (segment !== storedSegments[index])
        transaction.writeJson(prefix + index, { version: slice.migrations.length, value: segment });
    });
    const storedCount = database.listNames(prefix).length;
    for (let index = segments.length; index < storedCount; index += 1)
      transaction.removeDocument(prefix + index);
    return () => storedSegmentsByPrefix.set(prefix, segments);
  };

  return { readSlice, writeSlice };
};

/** Resolves to those of `slices` that `readSlice` finds, by name. */
export const readSlices = async (readSlice, slices, ownerId) => {
  const entries = await Promise.all(
    slices.map(async (slice) => [slice.name, await readSlice(slice, ownerId)]),
  );
  return Object.fromEntries(entries.filter(([, value]) => value));
};
