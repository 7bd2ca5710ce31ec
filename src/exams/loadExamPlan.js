import { selectIsOnline } from '../environment/environmentSlice';
import { buildGrammarChunkId, GRAMMAR_INDEX_CHUNK_ID } from '../practice/practiceChunks';
import { buildExamPlan, pickExamTopicIds } from './mockExam';

export const loadExamPlan =
  (examName) =>
  async (dispatch, getState, { content }) => {
    const summaries = await content.readChunk(GRAMMAR_INDEX_CHUNK_ID);
    const cachedSummaries = summaries.filter(({ id }) => content.isCached(buildGrammarChunkId(id)));
    const cachedTopicIds = pickExamTopicIds(examName, cachedSummaries);
    // Offline, the test is drawn from the topics that are on the phone.
    const isDrawnFromCache = !selectIsOnline(getState()) && cachedTopicIds.length > 0;
    const topicIds = isDrawnFromCache ? cachedTopicIds : pickExamTopicIds(examName, summaries);
    const topics = await Promise.all(
      topicIds.map((id) => content.readChunk(buildGrammarChunkId(id))),
    );
    return buildExamPlan(examName, topics.flat());
  };
