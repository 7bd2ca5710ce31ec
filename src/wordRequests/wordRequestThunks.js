import { fetchWordRequests, postWordRequest } from '../../api/words';
import { updateDictionary } from '../dictionary/updateDictionary';
import { hasServerIdentity } from '../owner/ownerClient';
import { addWordRequest, selectWordRequests, setWordRequests } from './wordRequestsSlice';

const listAddedIds = (requests) =>
  requests.filter(({ status }) => status === 'added').map(({ id }) => id);

export const refreshWordRequests =
  () =>
  async (dispatch, getState, { store, tokenStore, createOwnerClient }) => {
    if (!(await hasServerIdentity({ store, tokenStore }))) return;
    const requests = await fetchWordRequests(createOwnerClient());
    const addedIds = listAddedIds(selectWordRequests(getState()));
    // Search must find a word by the time that its request says "Added".
    if (listAddedIds(requests).some((id) => !addedIds.includes(id)))
      await dispatch(updateDictionary());
    dispatch(setWordRequests(requests));
  };

/** Resolves to the stored request, or to {wordId} for a word that the dictionary has. */
export const submitWordRequest =
  ({ word, note }) =>
  async (dispatch, getState, { createOwnerClient }) => {
    const response = await postWordRequest(createOwnerClient(), { word, note });
    if (!response.wordId) dispatch(addWordRequest(response));
    return response;
  };
