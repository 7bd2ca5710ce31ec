import { useAvailableChunks, useChunk } from '../content/contentQueries';
import { GRAMMAR_INDEX_CHUNK_ID } from '../practice/practiceChunks';
import { listModelChunkIds } from './writingChunks';

/** Finding nothing means "unpublished" only once every chunk has been read. */
const requireResult = (query, hasResult) =>
  hasResult || query.missingChunkIds.length === 0
    ? query
    : { ...query, data: undefined, isError: !query.isFetching };

/** The model answers of those `chunkIds` that can be read. */
export const useModelAnswers = (chunkIds) => {
  const query = useAvailableChunks(chunkIds);
  return requireResult(query, query.data?.length > 0);
};

/** Returns {query, answer}. Without an `answerId`, nothing is read. */
export const useModelAnswer = (answerId) => {
  const query = useAvailableChunks(answerId ? listModelChunkIds(answerId) : []);
  const answer = query.data?.find(({ id }) => id === answerId);
  return { query: requireResult(query, Boolean(answer)), answer };
};

/** Returns the published grammar topics' summaries by id; none until their index is on the phone. */
export const useGrammarTopicsById = () =>
  new Map(useChunk(GRAMMAR_INDEX_CHUNK_ID).data?.map((topic) => [topic.id, topic]));
