import { defineSlice } from '../storage/defineSlice';

/** The last text that the learner pasted or shared. It never syncs. */
export const ownTextSlice = defineSlice({
  name: 'ownText',
  scope: 'learner',
  initialState: { text: '' },
  mergeGuest: (account, guest) => (guest.text ? guest : account),
  reducers: {
    setOwnText: (state, { payload: text }) => {
      state.text = text;
    },
  },
});

export const { setOwnText } = ownTextSlice.actions;

export const selectOwnText = (state) => state.ownText.text;
