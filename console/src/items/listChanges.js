import { intersection, isEqual, isPlainObject, union } from 'lodash-es';

import { formatInstant } from '../ui/format';
import { isSameBody } from './isSameBody';

const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;
const CONTEXT_WORD_COUNT = 6;
const MAX_EXCERPT_LENGTH = 200;

const joinPath = (path, name) => (path ? `${path}.${name}` : String(name));

const formatValue = (value) => {
  if (Array.isArray(value)) return value.map(formatValue).join(' / ');
  if (isPlainObject(value)) {
    const { id, type, ...fields } = value;
    return Object.values(fields).filter(Boolean).map(formatValue).filter(Boolean).join(' · ');
  }
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  return INSTANT_PATTERN.test(value) ? formatInstant(value) : String(value ?? '');
};

const countSharedWords = (first, second) => {
  const index = first.findIndex((word, wordIndex) => word !== second[wordIndex]);
  return index < 0 ? first.length : index;
};

/** Shortens two long texts to where they start to differ. */
const buildChange = (field, beforeValue, afterValue) => {
  const [beforeWords, afterWords] = [beforeValue, afterValue].map((value) =>
    formatValue(value).split(' '),
  );
  const startIndex = Math.max(countSharedWords(beforeWords, afterWords) - CONTEXT_WORD_COUNT, 0);
  const buildExcerpt = (words) => {
    const text = `${startIndex > 0 ? '… ' : ''}${words.slice(startIndex).join(' ')}`;
    return text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text;
  };
  return { field, before: buildExcerpt(beforeWords), after: buildExcerpt(afterWords) };
};

/** Entries correspond by id, or else by position. */
const listEntryChanges = (before, after, path) => {
  const [beforeIds, afterIds] = [before, after].map((entries) =>
    entries.map(({ id }, index) => id ?? index),
  );
  const changes = union(afterIds, beforeIds).flatMap((id) => {
    const [beforeIndex, afterIndex] = [beforeIds.indexOf(id), afterIds.indexOf(id)];
    return listChanges(
      before[beforeIndex],
      after[afterIndex],
      joinPath(path, afterIndex < 0 ? beforeIndex : afterIndex),
    );
  });
  const isReordered = !isEqual(
    intersection(beforeIds, afterIds),
    intersection(afterIds, beforeIds),
  );
  return isReordered ? [{ field: path, before: '', after: 'A new order' }, ...changes] : changes;
};

/** Returns `{ field, before, after }` for each difference between two bodies. */
export const listChanges = (before, after, path = '') => {
  if (isSameBody({ value: before }, { value: after })) return [];
  if (isPlainObject(before) && isPlainObject(after)) {
    return union(Object.keys(after), Object.keys(before)).flatMap((name) =>
      listChanges(before[name], after[name], joinPath(path, name)),
    );
  }
  const isEntryList = (value) => Array.isArray(value) && value.every(isPlainObject);
  if (isEntryList(before) && isEntryList(after)) return listEntryChanges(before, after, path);
  return [buildChange(path, before, after)];
};
