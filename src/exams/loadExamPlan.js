import ApiError from '../../api/ApiError';
import { buildGrammarChunkId, GRAMMAR_INDEX_CHUNK_ID } from '../practice/practiceChunks';
import { buildExamPlan, EXAM_TOPIC_COUNT, rankExamTopicIds } from './mockExam';

/** A topic that cannot be downloaded now gives way to one on the phone. With too few, the test is shortened. */
export const loadExamPlan =
  (examName) =>
  async (dispatch, getState, { content }) => {
    const summaries = await content.readChunk(GRAMMAR_INDEX_CHUNK_ID);
    const chunkIds = rankExamTopicIds(examName, summaries).map(buildGrammarChunkId);
    const chosenIds = chunkIds.slice(0, EXAM_TOPIC_COUNT);
    const { itemsByChunkId, missingChunkIds } = await content.readAvailableChunks(chosenIds, {
      hasFallback: chunkIds.some(content.isCached),
    });
    const substitutes = await content.readAvailableChunks(
      chunkIds.slice(EXAM_TOPIC_COUNT).filter(content.isCached).slice(0, missingChunkIds.length),
    );
    const topics = [...itemsByChunkId.values(), ...substitutes.itemsByChunkId.values()].flat();
    if (topics.length === 0 && missingChunkIds.length > 0)
      throw new ApiError('unreachable', `no topic of examName=${examName} is on the phone`);
    const isShortened = substitutes.itemsByChunkId.size < missingChunkIds.length;
    return buildExamPlan(examName, topics, isShortened);
  };
