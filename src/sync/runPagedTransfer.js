/**
 * Calls `transferPage` until it resolves to false. A dropped connection is retried at once if the
 * previous page arrived, so a long transfer on 2G does not build up a backoff.
 */
export const runPagedTransfer = async (transferPage) => {
  let hasMore = true;
  let didPreviousPageArrive = false;
  while (hasMore) {
    try {
      hasMore = await transferPage();
      didPreviousPageArrive = true;
    } catch (error) {
      if (error.code !== 'unreachable' || !didPreviousPageArrive) throw error;
      didPreviousPageArrive = false;
    }
  }
};
