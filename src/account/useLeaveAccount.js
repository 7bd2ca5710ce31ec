import { useDispatch, useSelector } from 'react-redux';

import { useDependency } from '../dependencies/useDependency';
import { selectHasQueuedAttempts } from '../progress/progressSlice';
import { useExclusiveMutation } from '../ui/useExclusiveMutation';
import { deleteAccount, signOut } from './accountThunks';

const ACTION_THUNKS = { signOut, deleteAccount, deleteGuestData: deleteAccount };

/** A mutation whose `mutate` takes `signOut`, `deleteAccount` or `deleteGuestData`. */
export const useLeaveAccount = () => {
  const dispatch = useDispatch();
  const syncTask = useDependency('syncTask');
  return {
    ...useExclusiveMutation({ mutationFn: (actionName) => dispatch(ACTION_THUNKS[actionName]()) }),
    hasUnsentLessons: useSelector(selectHasQueuedAttempts),
    sendLessons: syncTask.run,
  };
};
