import { useEffect, useEffectEvent, useState } from 'react';
import { useSelector } from 'react-redux';

import { postWritingCheck } from '../../api/writing';
import { createRetryingTask } from '../../utils/createRetryingTask';
import { useDependency } from '../dependencies/useDependency';
import { selectIsOnline } from '../environment/environmentSlice';

/**
 * While `isRequested`, sends the latest `text` as soon as the server can be reached, and reports
 * to the editor's `actions`. Returns whether the check is waiting for the network.
 */
export const useWritingCheck = ({ isRequested, text, actions }) => {
  const createOwnerClient = useDependency('createOwnerClient');
  const reportError = useDependency('reportError');
  const isOnline = useSelector(selectIsOnline);
  const [isUnreachable, setIsUnreachable] = useState(false);

  const sendText = useEffectEvent(() => {
    actions.sendCheck(text);
    return postWritingCheck(createOwnerClient(), text);
  });

  useEffect(() => {
    if (!isRequested || !isOnline) return undefined;
    let isActive = true;
    const task = createRetryingTask(async () => {
      try {
        const response = await sendText();
        if (isActive) actions.receiveCheck(response);
      } catch (error) {
        if (!isActive) return;
        if (error.code !== 'unreachable') return actions.failCheck(error);
        setIsUnreachable(true);
        throw error;
      }
    }, reportError);
    task.run();
    return () => {
      isActive = false;
      task.stop();
      setIsUnreachable(false);
    };
  }, [isRequested, isOnline, actions, reportError]);

  return isRequested && (!isOnline || isUnreachable);
};
