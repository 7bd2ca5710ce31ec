import { enqueueReport } from './reportsSlice';

export const submitReport =
  (report) =>
  (dispatch, getState, { crypto, syncTask }) => {
    dispatch(enqueueReport({ id: crypto.createUuid(), ...report }));
    syncTask.run();
  };
