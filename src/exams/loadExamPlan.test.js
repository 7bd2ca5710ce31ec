import { connectFixtureBackend } from '../../test/fakes/fixtureBackend';
import { launchPhone } from '../../test/fixturePhone';
import { buildGrammarChunkId, GRAMMAR_INDEX_CHUNK_ID } from '../practice/practiceChunks';
import { loadExamPlan } from './loadExamPlan';

let backend;
beforeEach(() => {
  backend = connectFixtureBackend();
});

const sleep = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

const launchWithTopics = async (topicCount) => {
  const runtime = await launchPhone();
  const summaries = await runtime.content.readChunk(GRAMMAR_INDEX_CHUNK_ID);
  const sscSummaries = summaries.filter(({ exams }) => exams.includes('ssc'));
  for (const { id } of sscSummaries.slice(0, topicCount))
    await runtime.content.downloadChunk(buildGrammarChunkId(id));
  return runtime;
};

/** Resolves to the plan, or to undefined if it is still loading after `durationMs`. */
const loadPlanWithin = async ({ store }, durationMs) => {
  let plan;
  store.dispatch(loadExamPlan('ssc')).then((loadedPlan) => (plan = loadedPlan));
  await jest.advanceTimersByTimeAsync(durationMs);
  return plan;
};

test("a server that never answers delays a test of the phone's topics by 4 s", async () => {
  const runtime = await launchWithTopics(1);
  backend.intercept = () => new Promise(() => {});

  const plan = await loadPlanWithin(runtime, 4000);

  expect(plan?.context).toEqual({ isShortened: true });
});

test('a slow download that keeps progressing gives the whole test', async () => {
  const runtime = await launchWithTopics(1);
  backend.intercept = async ({ onProgress }, send) => {
    for (let packetCount = 0; packetCount < 10; packetCount += 1) {
      await sleep(3000);
      onProgress();
    }
    return send();
  };

  const plan = await loadPlanWithin(runtime, 31_000);

  expect(plan?.context).toEqual({ isShortened: false });
});

test('a phone without any topic waits for a late response', async () => {
  const runtime = await launchWithTopics(0);
  backend.intercept = (request, send) => sleep(10_000).then(send);

  const plan = await loadPlanWithin(runtime, 11_000);

  expect(plan?.context).toEqual({ isShortened: false });
});

test('a topic that arrives after the short test was offered joins the next test', async () => {
  const runtime = await launchWithTopics(1);
  backend.intercept = (request, send) => sleep(10_000).then(send);
  await loadPlanWithin(runtime, 11_000);
  backend.isReachable = false;

  const plan = await loadPlanWithin(runtime, 0);

  expect(plan?.context).toEqual({ isShortened: false });
});
