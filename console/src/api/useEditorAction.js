import { useMutation } from '@tanstack/react-query';
import { useNotify, useRefresh } from 'react-admin';

import { sendBody } from './client';

/** A change made from a list. It announces its result and reloads what is on screen. */
export const useEditorAction = (name, successMessage, method) => {
  const notify = useNotify();
  const refresh = useRefresh();
  return useMutation({
    mutationFn: (body) => sendBody(`/editor/${name}`, body, method),
    onSuccess: () => notify(successMessage, { type: 'success' }),
    onError: (error) => notify(error.message, { type: 'error', autoHideDuration: 10_000 }),
    onSettled: () => refresh(),
  });
};
