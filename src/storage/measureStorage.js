const encoder = new TextEncoder();

/** Reads one row at a time, so that the whole of storage is never in memory. */
export const measureStorageByteCount = async (storage) => {
  let byteCount = 0;
  for (const key of await storage.getAllKeys())
    byteCount += encoder.encode((await storage.getItem(key)) ?? '').length;
  return byteCount;
};
