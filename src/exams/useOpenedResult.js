import { useState } from 'react';
import { useStore } from 'react-redux';

/** Returns the result with `resultId` as it was when the screen opened. A sync can delete the oldest result meanwhile. */
export const useOpenedResult = (selectResults, resultId) => {
  const store = useStore();
  const [result] = useState(() =>
    selectResults(store.getState()).find(({ id }) => id === resultId),
  );
  return result;
};
