/** Resolves to `fallbackValue` if `promise` rejects or is still pending after `timeoutMs`. */
export const resolveWithin = (promise, timeoutMs, fallbackValue) =>
  new Promise((resolve) => {
    const timer = setTimeout(resolve, timeoutMs, fallbackValue);
    promise.then(resolve, () => resolve(fallbackValue)).finally(() => clearTimeout(timer));
  });
