import { createSerialQueue } from '../../utils/createSerialQueue';

// A UTF-16 code unit takes at most 3 bytes of UTF-8, so a row stays under 256 KB.
const MAX_ROW_LENGTH = 80_000;
const HEAD_KEY = 'moyna:head';
const ROW_KEY_PATTERN = /^moyna:row:(\d+):(\d+):(.+)$/;
const INITIAL_HEAD = { schemaVersion: 1, commitNumber: 0, obsoleteRowIds: [] };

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

const parseRowKey = (key) => {
  const [, commitNumber, rowNumber, name] = key.match(ROW_KEY_PATTERN) ?? [];
  // The id omits the name, which keeps the head row small and free of a deleted owner's id.
  const id = name ? `${commitNumber}:${rowNumber}` : key;
  return { key, id, name, commitNumber: Number(commitNumber), rowNumber: Number(rowNumber) };
};

/** Sorts `keys` into the rows of committed documents and those that an interrupted commit left. */
const classifyKeys = (keys, head) => {
  const obsoleteRowIds = new Set(head.obsoleteRowIds);
  const isStale = (row) => obsoleteRowIds.has(row.id) || row.commitNumber > head.commitNumber;
  const rows = keys.map(parseRowKey);
  const documentRows = rows
    .filter((row) => row.name && !isStale(row))
    .sort((first, second) => first.rowNumber - second.rowNumber);
  const rowKeysByName = new Map();
  for (const { name, key } of documentRows)
    rowKeysByName.set(name, [...(rowKeysByName.get(name) ?? []), key]);
  return { rowKeysByName, staleKeys: rows.filter(isStale).map(({ key }) => key) };
};

/**
 * Named text documents of any size in AsyncStorage. A transaction writes its rows under a new
 * commit number and then replaces the head row, so a kill at any write leaves all of it or none.
 * `freeSpace` runs before the one retry of a failed transaction.
 */
export const openDatabase = async ({ storage, freeSpace }) => {
  const [storedHead, keys] = await Promise.all([storage.getItem(HEAD_KEY), storage.getAllKeys()]);
  const head = storedHead ? JSON.parse(storedHead) : INITIAL_HEAD;
  const { rowKeysByName, staleKeys } = classifyKeys(keys, head);
  // A stale row with a later commit number would join the next commit, so this removal must succeed.
  if (staleKeys.length > 0) await storage.multiRemove(staleKeys);

  const enqueue = createSerialQueue();
  let { schemaVersion, commitNumber } = head;
  // Each head row lists these until they are removed, so they are never read as a document.
  let unremovedKeys = [];

  const removeStaleRows = async () => {
    if (unremovedKeys.length === 0) return;
    try {
      await storage.multiRemove(unremovedKeys);
      unremovedKeys = [];
    } catch {
      // The next commit removes them.
    }
  };

  const commitChanges = async ({ textsByName, removedKeys, nextSchemaVersion }) => {
    commitNumber += 1;
    let rowNumber = 0;
    const rowsByName = [...textsByName].map(([name, text]) => [
      name,
      splitIntoRows(text).map((row) => [`moyna:row:${commitNumber}:${rowNumber++}:${name}`, row]),
    ]);
    const rows = rowsByName.flatMap(([, documentRows]) => documentRows);
    const replacedKeys = [...textsByName.keys()].flatMap((name) => rowKeysByName.get(name) ?? []);
    const obsoleteKeys = [...unremovedKeys, ...replacedKeys, ...removedKeys];
    const nextHead = {
      schemaVersion: nextSchemaVersion ?? schemaVersion,
      commitNumber,
      obsoleteRowIds: obsoleteKeys.map((key) => parseRowKey(key).id),
    };
    try {
      if (rows.length > 0) await storage.multiSet(rows);
      await storage.setItem(HEAD_KEY, JSON.stringify(nextHead));
    } catch (error) {
      unremovedKeys = [...unremovedKeys, ...rows.map(([key]) => key)];
      await removeStaleRows();
      throw error;
    }
    schemaVersion = nextHead.schemaVersion;
    unremovedKeys = obsoleteKeys;
    for (const [name, documentRows] of rowsByName) {
      const rowKeys = documentRows.map(([key]) => key);
      if (rowKeys.length > 0) rowKeysByName.set(name, rowKeys);
      else rowKeysByName.delete(name);
    }
    await removeStaleRows();
  };

  /** `change` receives the transaction and is synchronous. The result rejects if nothing was stored. */
  const runTransaction = (change) =>
    enqueue(async () => {
      const changes = { textsByName: new Map(), removedKeys: [], nextSchemaVersion: undefined };
      change({
        writeText: (name, text) => changes.textsByName.set(name, text),
        writeJson: (name, value) => changes.textsByName.set(name, JSON.stringify(value)),
        removeDocument: (name) => changes.textsByName.set(name, ''),
        removeRows: (rowKeys) => changes.removedKeys.push(...rowKeys),
        setSchemaVersion: (version) => Object.assign(changes, { nextSchemaVersion: version }),
      });
      await commitChanges(changes).catch(async () => {
        await freeSpace();
        await commitChanges(changes);
      });
    });

  /** Resolves to each document's text, or to undefined where it does not exist. */
  const readTexts = (names) =>
    enqueue(async () => {
      const rowKeyLists = names.map((name) => rowKeysByName.get(name));
      const rowKeys = rowKeyLists.flatMap((rowKeyList) => rowKeyList ?? []);
      const rows = new Map(rowKeys.length > 0 ? await storage.multiGet(rowKeys) : []);
      return rowKeyLists.map((rowKeyList) => rowKeyList?.map((key) => rows.get(key)).join(''));
    });

  const readText = async (name) => (await readTexts([name]))[0];

  const readJson = async (name) => {
    const text = await readText(name);
    return text && JSON.parse(text);
  };

  /** Reads one row at a time, so that the whole of storage is never in memory. */
  const measureByteCount = async () => {
    const encoder = new TextEncoder();
    let byteCount = 0;
    for (const key of [...rowKeysByName.values()].flat())
      byteCount += encoder.encode((await storage.getItem(key)) ?? '').length;
    return byteCount;
  };

  return {
    isEmpty: !keys.some((key) => key.startsWith('moyna:')),
    getSchemaVersion: () => schemaVersion,
    listNames: (prefix) => [...rowKeysByName.keys()].filter((name) => name.startsWith(prefix)),
    readText,
    readTexts,
    readJson,
    measureByteCount,
    runTransaction,
  };
};
