import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { useDispatch } from 'react-redux';

import { useDependency } from '../dependencies/useDependency';
import { askTeacher } from './chatThunks';

const mutationKey = ['askTeacher'];

/** `sendingQuestionId` is the id of the question in flight, also if an earlier visit to the screen sent it. */
export const useAskTeacher = () => {
  const crypto = useDependency('crypto');
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationKey,
    mutationFn: (question) => dispatch(askTeacher(question)),
  });
  const [sendingQuestionId] = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables.id,
  });

  const sendUnlessBusy = ({ id, text }) => {
    if (queryClient.isMutating({ mutationKey }) === 0) mutate({ id, text });
  };

  return {
    sendingQuestionId,
    sendQuestion: (text) => sendUnlessBusy({ id: crypto.createUuid(), text }),
    retryQuestion: sendUnlessBusy,
  };
};
