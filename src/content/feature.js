import { contentRevisionSlice, contentSlice, reportChunkChange } from './contentSlices';

export const contentFeature = {
  slices: [contentSlice, contentRevisionSlice],
  listeners: [
    {
      actionCreator: reportChunkChange,
      effect: ({ payload: chunkId }, { extra: { queryClient } }) =>
        queryClient.invalidateQueries({
          predicate: ({ queryKey }) => queryKey[0] === 'content' && queryKey.includes(chunkId),
        }),
    },
  ],
};
