import { fetchWordRequests, postWordRequest } from '../../api/words';
import { hasServerIdentity } from '../owner/ownerClient';
import { addWordRequest, setWordRequests } from './wordRequestsSlice';

export const refreshWordRequests =
  () =>
  async (dispatch, getState, { store, tokenStore, createOwnerClient }) => {
    if (await hasServerIdentity({ store, tokenStore }))
      dispatch(setWordRequests(await fetchWordRequests(createOwnerClient())));
  };

/** Resolves to the stored request, or to {wordId} for a word that the dictionary has. */
export const submitWordRequest =
  ({ word, note }) =>
  async (dispatch, getState, { createOwnerClient }) => {
    const response = await postWordRequest(createOwnerClient(), { word, note });
    if (!response.wordId) dispatch(addWordRequest(response));
    return response;
  };
