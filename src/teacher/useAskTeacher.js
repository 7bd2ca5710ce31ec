import { useMutation } from '@tanstack/react-query';
import { useDispatch } from 'react-redux';

import { useDependency } from '../dependencies/useDependency';
import { askTeacher } from './chatThunks';

/** `sendingQuestionId` is the id of the question in flight, if there is one. */
export const useAskTeacher = () => {
  const crypto = useDependency('crypto');
  const dispatch = useDispatch();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (question) => dispatch(askTeacher(question)),
  });
  return {
    sendingQuestionId: isPending ? variables.id : null,
    sendQuestion: (text) => mutate({ id: crypto.createUuid(), text }),
    retryQuestion: ({ id, text }) => mutate({ id, text }),
  };
};
