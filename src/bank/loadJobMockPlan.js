import { BANK_INDEX_CHUNK_ID, buildBankChunkId } from './bankChunks';
import { buildJobMockPlan } from './bankPlans';
import { selectBankAnswers } from './bankSlices';

export const loadJobMockPlan =
  (pattern) =>
  async (dispatch, getState, { content }) => {
    const topics = [];
    // One at a time, so that parsing the bank never blocks the screen for long.
    for (const { id } of await content.readChunk(BANK_INDEX_CHUNK_ID))
      topics.push(...(await content.readChunk(buildBankChunkId(id))));
    return buildJobMockPlan(pattern, topics, selectBankAnswers(getState()));
  };
