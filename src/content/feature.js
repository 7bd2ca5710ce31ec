import { addRequestedIds, contentSlice, downloadsSlice, reportChunkChange } from './contentSlices';

export const contentFeature = {
  slices: [contentSlice, downloadsSlice],
  listeners: [
    {
      actionCreator: addRequestedIds,
      effect: (action, { extra: { contentTask } }) => void contentTask.run(),
    },
    {
      actionCreator: reportChunkChange,
      effect: ({ payload: chunkId }, { extra: { queryClient } }) =>
        queryClient.invalidateQueries({
          predicate: ({ queryKey }) => queryKey[0] === 'content' && queryKey.includes(chunkId),
        }),
    },
  ],
};
