import { defineSlice } from '../storage/defineSlice';

/**
 * The last text that the learner pasted or shared. It never syncs.
 * `isOnlineLookupAllowed` is the learner's choice for this text alone.
 */
export const ownTextSlice = defineSlice({
  name: 'ownText',
  scope: 'learner',
  initialState: { text: '', isOnlineLookupAllowed: false },
  mergeGuest: (account, guest) => (guest.text ? guest : account),
  reducers: {
    setOwnText: (state, { payload: text }) => {
      if (text !== state.text) state.isOnlineLookupAllowed = false;
      state.text = text;
    },
    setOnlineLookupAllowed: (state, { payload: isAllowed }) => {
      state.isOnlineLookupAllowed = isAllowed;
    },
  },
});

export const { setOwnText, setOnlineLookupAllowed } = ownTextSlice.actions;

export const selectOwnText = (state) => state.ownText.text;

export const selectIsOnlineLookupAllowed = (state) => state.ownText.isOnlineLookupAllowed;
