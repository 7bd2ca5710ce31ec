import { isAnyOf } from '@reduxjs/toolkit';

import { reportChunkChange, reportManifestChange } from '../content/contentSlices';
import { DICTIONARY_QUERY_KEY } from './createDictionary';
import { isWordChunkId, listOutdatedChunks, listWordChunks } from './dictionaryChunks';
import { dictionarySlice } from './dictionarySlice';
import { patchWordChunks } from './patchWordChunks';
import translations from './translations.json';
import { setWordChunksVersion, wordChunksSlice } from './wordChunksSlice';

const recordWordChunksVersion = (action, { dispatch, getState, extra: { content } }) => {
  const contentVersion = content.getContentVersion() ?? null;
  const isRecorded = contentVersion === getState().wordChunks.contentVersion;
  if (!isRecorded && listOutdatedChunks(content, isWordChunkId).length === 0)
    dispatch(setWordChunksVersion(contentVersion));
};

const refreshIndex = ({ payload: chunkId }, { extra }) => {
  const { content, dictionary, queryClient, reportError } = extra;
  if (!isWordChunkId(chunkId) || !listWordChunks(content).every(content.isCurrent)) return;
  // An open index keeps answering until its successor is ready.
  if (queryClient.getQueryData(DICTIONARY_QUERY_KEY))
    dictionary.loadCurrentIndex().catch(reportError);
  else queryClient.resetQueries({ queryKey: DICTIONARY_QUERY_KEY });
};

export const dictionaryFeature = {
  translations,
  slices: [dictionarySlice, wordChunksSlice],
  refreshContent: patchWordChunks,
  listeners: [
    { matcher: isAnyOf(reportManifestChange, reportChunkChange), effect: recordWordChunksVersion },
    { actionCreator: reportChunkChange, effect: refreshIndex },
  ],
};
