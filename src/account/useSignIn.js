import { useDispatch } from 'react-redux';

import { useExclusiveMutation } from '../ui/useExclusiveMutation';
import { saveDisplayName, sendSignInCode, signIn } from './accountThunks';

const useThunkMutation = (createThunk) => {
  const dispatch = useDispatch();
  return useExclusiveMutation({ mutationFn: (input) => dispatch(createThunk(input)) });
};

/** `mutate` takes a normalized email address. */
export const useSendSignInCode = () => useThunkMutation(sendSignInCode);

/** `mutate` takes {email, code}, and succeeds with the user. */
export const useSignIn = () => useThunkMutation(signIn);

/** `mutate` takes a normalized name. */
export const useSaveDisplayName = () => useThunkMutation(saveDisplayName);
