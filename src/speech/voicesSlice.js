import { defineSlice } from '../storage/defineSlice';

/** The phone's working text-to-speech voices. */
export const voicesSlice = defineSlice({
  name: 'voices',
  scope: 'memory',
  initialState: [],
  reducers: { setVoices: (state, { payload: voices }) => voices },
});

export const selectVoices = (state) => state.voices;

export const { setVoices } = voicesSlice.actions;
