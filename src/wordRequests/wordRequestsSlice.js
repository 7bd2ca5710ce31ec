import { defineSlice } from '../storage/defineSlice';

export const wordRequestsSlice = defineSlice({
  name: 'wordRequests',
  scope: 'learner',
  initialState: { requests: [] },
  mergeGuest: (account, guest) => ({ requests: [...guest.requests, ...account.requests] }),
  reducers: {
    addWordRequest: (state, { payload: request }) => {
      state.requests = [request, ...state.requests.filter(({ id }) => id !== request.id)];
    },
    setWordRequests: (state, { payload: requests }) => {
      state.requests = requests;
    },
  },
});

export const selectWordRequests = (state) => state.wordRequests.requests;

export const { addWordRequest, setWordRequests } = wordRequestsSlice.actions;
