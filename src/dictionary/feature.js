import { reportChunkChange } from '../content/contentSlices';
import { isWordChunkId, listWordChunks } from './dictionaryChunks';
import { dictionarySlice } from './dictionarySlice';
import { DICTIONARY_QUERY_KEY } from './loadDictionaryIndex';
import translations from './translations.json';

export const dictionaryFeature = {
  translations,
  slices: [dictionarySlice],
  listeners: [
    {
      actionCreator: reportChunkChange,
      // The index is built again only once every word chunk is current.
      effect: ({ payload: chunkId }, { extra: { content, queryClient } }) => {
        if (isWordChunkId(chunkId) && listWordChunks(content).every(content.isCurrent))
          queryClient.resetQueries({ queryKey: DICTIONARY_QUERY_KEY });
      },
    },
  ],
};
