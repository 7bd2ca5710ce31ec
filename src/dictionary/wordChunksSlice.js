import { defineSlice } from '../storage/defineSlice';

/** Every cached word chunk has the changes up to `contentVersion`, so a patch starts there. */
export const wordChunksSlice = defineSlice({
  name: 'wordChunks',
  scope: 'device',
  initialState: { contentVersion: null },
  reducers: {
    setWordChunksVersion: (state, { payload: contentVersion }) => {
      state.contentVersion = contentVersion;
    },
  },
});

export const { setWordChunksVersion } = wordChunksSlice.actions;
