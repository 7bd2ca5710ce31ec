// A UTF-16 code unit takes at most 3 bytes of UTF-8, so a row stays under 256 KB.
const MAX_ROW_LENGTH = 80_000;
const KEY_PREFIX = 'moyna:state:';
const HEAD_KEY = `${KEY_PREFIX}head`;

const SCHEMA_VERSION = 1;

const splitIntoRows = (text) => {
  const rows = [];
  for (let start = 0; start < text.length;) {
    let end = start + MAX_ROW_LENGTH;
    // Storage would replace half of a surrogate pair with U+FFFD.
    if (/[\uD800-\uDBFF]/.test(text.charAt(end - 1))) end -= 1;
    rows.push(text.slice(start, end));
    start = end;
  }
  return rows;
};

const listRowKeys = (name, { slot, rowCount }) =>
  Array.from({ length: rowCount }, (_, index) => `${KEY_PREFIX}${name}:${slot}:${index}`);

/**
 * Named JSON documents of any size with atomic commits. A commit writes each document to the slot
 * that the head row does not refer to, then replaces the head row, so an interrupted commit leaves
 * the previous documents whole. Callers run one commit at a time.
 */
export const openDocumentStore = async (storage) => {
  const storedHead = await storage.getItem(HEAD_KEY);
  let head = storedHead ? JSON.parse(storedHead) : { schemaVersion: SCHEMA_VERSION, documents: {} };
  if (head.schemaVersion !== SCHEMA_VERSION) {
    throw new Error(`stored schemaVersion=${head.schemaVersion}, expected ${SCHEMA_VERSION}`);
  }

  /** Resolves to undefined for a document that does not exist. */
  const readDocument = async (name) => {
    const location = head.documents[name];
    if (!location) return undefined;
    const rows = await storage.multiGet(listRowKeys(name, location));
    return JSON.parse(rows.map(([, text]) => text).join(''));
  };

  /** `changes` maps a document's name to its new value, or to null to delete it. */
  const commitDocuments = async (changes) => {
    const documents = { ...head.documents };
    const newRows = [];
    const obsoleteKeys = [];
    for (const [name, value] of changes) {
      const previousLocation = documents[name];
      if (previousLocation) obsoleteKeys.push(...listRowKeys(name, previousLocation));
      delete documents[name];
      if (value === null) continue;
      const rows = splitIntoRows(JSON.stringify(value));
      documents[name] = { slot: previousLocation?.slot === 0 ? 1 : 0, rowCount: rows.length };
      newRows.push(...listRowKeys(name, documents[name]).map((key, index) => [key, rows[index]]));
    }
    if (newRows.length > 0) await storage.multiSet(newRows);
    await storage.setItem(HEAD_KEY, JSON.stringify({ ...head, documents }));
    head = { ...head, documents };
    if (obsoleteKeys.length > 0) await storage.multiRemove(obsoleteKeys);
  };

  return { isNewInstall: !storedHead, readDocument, commitDocuments };
};
