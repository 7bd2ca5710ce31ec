import { splitIntoGroups } from '../../utils/arrays';

const pickRecords = (records, keys) => Object.fromEntries(keys.map((key) => [key, records[key]]));

/**
 * Returns the segments that hold `records`. A record stays in its segment, and new ones join the
 * last. A segment of `previousSegments` whose records are unchanged keeps its identity. Empty
 * segments at the end are dropped.
 */
export const updateSegments = (previousSegments, records, recordsPerSegment) => {
  const newKeys = new Set(Object.keys(records));
  const segments = previousSegments.map((segment) => {
    const keys = Object.keys(segment);
    const remainingKeys = keys.filter((key) => newKeys.delete(key));
    const isUnchanged = keys.every((key) => segment[key] === records[key]);
    return isUnchanged ? segment : pickRecords(records, remainingKeys);
  });
  while (segments.length > 0 && Object.keys(segments.at(-1)).length === 0) segments.pop();
  if (newKeys.size === 0) return segments;

  const lastKeys = Object.keys(segments.at(-1) ?? {});
  const hasOpenSegment = segments.length > 0 && lastKeys.length < recordsPerSegment;
  const appendedKeys = [...(hasOpenSegment ? lastKeys : []), ...newKeys];
  return [
    ...(hasOpenSegment ? segments.slice(0, -1) : segments),
    ...splitIntoGroups(appendedKeys, recordsPerSegment).map((keys) => pickRecords(records, keys)),
  ];
};
