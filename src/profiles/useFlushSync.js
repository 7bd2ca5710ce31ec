import { useEffect } from 'react';

import { useDependency } from '../dependencies/useDependency';

/** A closed profile does not sync, so this sends what is unsent while the learner picks the next one. */
export const useFlushSync = () => {
  const syncTask = useDependency('syncTask');
  useEffect(() => void syncTask.flush(), [syncTask]);
};
