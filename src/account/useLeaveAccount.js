import { useDispatch, useSelector } from 'react-redux';

import { useDependency } from '../dependencies/useDependency';
import { selectHasQueuedAttempts } from '../progress/progressSlice';
import { hasRefusedRecords } from '../sync/recordSync';
import { useExclusiveMutation } from '../ui/useExclusiveMutation';
import { deleteAccount, removeProfile, signOut } from './accountThunks';
import { hasUnsentWork } from './signedOutAccounts';

const ACTION_THUNKS = { signOut, deleteAccount, deleteGuestData: deleteAccount, removeProfile };

/** A mutation whose `mutate` takes `signOut`, `deleteAccount`, `deleteGuestData` or `removeProfile`. */
export const useLeaveAccount = () => {
  const dispatch = useDispatch();
  const syncTask = useDependency('syncTask');
  const slices = useDependency('slices');
  return {
    ...useExclusiveMutation({ mutationFn: (actionName) => dispatch(ACTION_THUNKS[actionName]()) }),
    hasUnsentLessons: useSelector(selectHasQueuedAttempts),
    hasUnsentWork: useSelector((state) => hasUnsentWork(slices, state)),
    hasRefusedWork: useSelector((state) => hasRefusedRecords(slices, state)),
    sendLessons: syncTask.run,
  };
};
