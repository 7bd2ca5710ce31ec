import { voicesSlice } from './voicesSlice';

export const speechFeature = {
  slices: [voicesSlice],
};
