/** Returns `enqueue(operation)`, which runs the operations one at a time and resolves to each one's result. */
export const createSerialQueue = () => {
  let lastOperation = Promise.resolve();
  return (operation) => {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => {});
    return result;
  };
};
