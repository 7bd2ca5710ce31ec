/** Increase this whenever the stored parts or any search key changes, so that apps rebuild. */
export const INDEX_FORMAT_VERSION = 4;

// A UTF-16 code unit takes at most 3 bytes of UTF-8, so a part stays under 240,000 bytes.
const MAX_PART_LENGTH = 79000;
const MAX_PART_VALUE_COUNT = 10000;

const serialiseSlice = (path, values) => {
  const part = JSON.stringify([INDEX_FORMAT_VERSION, path, values]);
  if (part.length <= MAX_PART_LENGTH || values.length === 1) return [part];
  const sliceLength = Math.ceil(values.length / Math.ceil(part.length / MAX_PART_LENGTH + 0.5));
  const parts = [];
  for (let start = 0; start < values.length; start += sliceLength) {
    parts.push(...serialiseSlice(path, values.slice(start, start + sliceLength)));
  }
  return parts;
};

/** Serialises a table, an object whose properties are arrays, to strings of bounded size. */
export const serialiseTable = async (tableName, table, yieldToEventLoop) => {
  const parts = [];
  for (const [columnName, values] of Object.entries(table)) {
    for (let start = 0; start === 0 || start < values.length; start += MAX_PART_VALUE_COUNT) {
      await yieldToEventLoop();
      const slice = values.slice(start, start + MAX_PART_VALUE_COUNT);
      parts.push(...serialiseSlice([tableName, columnName], slice));
    }
  }
  return parts;
};

/** Appends the values of `part` to their column in `tables`. Parts come in their original order. */
export const parsePart = (tables, part) => {
  const [version, [tableName, columnName], values] = JSON.parse(part);
  if (version !== INDEX_FORMAT_VERSION) {
    throw new Error(`Index part has version=${version}, expected ${INDEX_FORMAT_VERSION}`);
  }
  tables[tableName] = tables[tableName] ?? {};
  tables[tableName][columnName] = (tables[tableName][columnName] ?? []).concat(values);
};
