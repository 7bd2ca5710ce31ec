/** A value with change listeners, in the shape that React's useSyncExternalStore takes. */
export const createObservable = (initialValue) => {
  let value = initialValue;
  const listeners = new Set();

  return {
    getValue: () => value,
    setValue: (nextValue) => {
      value = nextValue;
      listeners.forEach((listener) => listener(value));
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
