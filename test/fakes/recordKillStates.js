/**
 * Makes `storage` write one row at a time, as iOS does. The returned list then grows by the rows
 * that a kill before each write would leave.
 */
export const recordKillStates = (storage) => {
  const states = [];
  for (const method of ['setItem', 'removeItem']) {
    const write = storage[method];
    storage[method] = (...parameters) => {
      states.push([...storage.rows]);
      return write(...parameters);
    };
  }
  storage.multiSet = async (rows) => {
    for (const [key, value] of rows) await storage.setItem(key, value);
  };
  storage.multiRemove = async (keys) => {
    for (const key of keys) await storage.removeItem(key);
  };
  return states;
};
