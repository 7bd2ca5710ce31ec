import { useMutation } from '@tanstack/react-query';
import { useNotify, useRefresh } from 'react-admin';

import { isOutcomeUnknown, sendBody } from './client';

const UNKNOWN_OUTCOME_MESSAGE =
  'No answer came from the server, so the change may or may not be made. Check the list before you repeat it.';

/** A change made from a list. It announces its result and reloads what is on screen. */
export const useEditorAction = (name, successMessage, method) => {
  const notify = useNotify();
  const refresh = useRefresh();
  return useMutation({
    mutationFn: (body) => sendBody(`/editor/${name}`, body, method),
    onSuccess: () => notify(successMessage, { type: 'success' }),
    onError: (error) =>
      notify(isOutcomeUnknown(error) ? UNKNOWN_OUTCOME_MESSAGE : error.message, {
        type: 'error',
        autoHideDuration: 10_000,
      }),
    onSettled: () => refresh(),
  });
};
