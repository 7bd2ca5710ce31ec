const MAX_ROW_BYTE_COUNT = 256 * 1024;

/** AsyncStorage in memory. It enforces the row limit that the app keeps to for Android's sake. */
export const createMemoryStorage = (initialRows = []) => {
  const rows = new Map(initialRows);

  const multiSet = async (entries) => {
    for (const [key, value] of entries) {
      const byteCount = Buffer.byteLength(value);
      if (byteCount > MAX_ROW_BYTE_COUNT)
        throw new Error(`key=${key} has byteCount=${byteCount}, over the row limit`);
      rows.set(key, value);
    }
  };

  return {
    rows,
    multiSet,
    getItem: async (key) => rows.get(key) ?? null,
    setItem: (key, value) => multiSet([[key, value]]),
    removeItem: async (key) => void rows.delete(key),
    multiGet: async (keys) => keys.map((key) => [key, rows.get(key) ?? null]),
    multiRemove: async (keys) => keys.forEach((key) => rows.delete(key)),
    getAllKeys: async () => [...rows.keys()],
  };
};
