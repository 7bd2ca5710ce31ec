import { buildContent } from '../../test/fakes/content';
import { connectFixtureBackend } from '../../test/fakes/fixtureBackend';
import { launchPhone } from '../../test/fixturePhone';
import { playLesson } from '../../test/runtimeActions';
import { DAY_MS, HOUR_MS } from '../../utils/dhakaTime';
import { updateEnvironment } from '../environment/environmentSlice';
import { refreshContent } from './refreshContent';

let backend;
beforeEach(() => {
  backend = connectFixtureBackend();
});

const takeDownloadedChunkIds = () =>
  backend.requests.splice(0).flatMap(({ url }) => url.match(/chunk=([\w-]+)/)?.slice(1) ?? []);

const launchRefreshed = async ({ isMetered = true } = {}) => {
  const runtime = await launchPhone();
  runtime.store.dispatch(updateEnvironment({ isMetered }));
  await refreshContent(runtime);
  return runtime;
};

const publishUnitEdit = () => {
  const content = buildContent();
  content.units[0].explanationBn = 'নতুন ব্যাখ্যা।';
  backend.publishContent(content);
};

const readExplanation = async ({ content }) => (await content.readChunk('unit-1'))[0].explanationBn;

test('on mobile data only the outline, two units and the ads are downloaded unasked', async () => {
  await launchRefreshed();

  expect(takeDownloadedChunkIds()).toEqual(['outline', 'unit-1', 'unit-2', 'ads']);
});

test('on Wi-Fi everything is downloaded', async () => {
  const { content } = await launchRefreshed({ isMetered: false });

  expect(content.measureChunks(() => true).missingByteCount).toBe(0);
});

test('on mobile data content is refreshed at most daily', async () => {
  const runtime = await launchRefreshed();
  backend.requests.length = 0;
  jest.advanceTimersByTime(23 * HOUR_MS);

  await refreshContent(runtime);

  expect(backend.requests).toEqual([]);
});

test('an edit downloads only its own chunk', async () => {
  const runtime = await launchRefreshed({ isMetered: false });
  takeDownloadedChunkIds();
  publishUnitEdit();
  jest.advanceTimersByTime(DAY_MS);

  await refreshContent(runtime);

  expect(takeDownloadedChunkIds()).toEqual(['unit-1']);
});

test('a chunk that fails its hash leaves the old version usable', async () => {
  const runtime = await launchRefreshed();
  publishUnitEdit();
  jest.advanceTimersByTime(DAY_MS);
  backend.intercept = ({ url }, send) =>
    url.includes('chunk=') ? { status: 200, text: send().text.slice(0, 99) } : send();

  await expect(refreshContent(runtime)).rejects.toMatchObject({ code: 'invalid_response' });

  expect(await readExplanation(runtime)).toBe('দেখা হলে **hello** বলুন।');
});

test('a corrupt cached chunk is downloaded again', async () => {
  const runtime = await launchRefreshed();
  const { rows } = runtime.storage;

  rows.set(
    [...rows.keys()].find((key) => key.includes('chunk/unit-1/')),
    '[{"id":',
  );

  expect(await readExplanation(runtime)).toBe('দেখা হলে **hello** বলুন।');
});

test('a chunk that changed since the stored manifest is still readable on demand', async () => {
  const { content } = await launchRefreshed();

  backend.publishContent({ ...buildContent(), twisters: [] });

  expect(await content.readChunk('twisters')).toEqual([]);
});

test('when storage is full at the end of a lesson, cached media is evicted and the write is retried', async () => {
  const runtime = await launchRefreshed();
  const { storage, mediaCache } = runtime;
  const { multiSet } = storage;
  await mediaCache.downloadFile('/media/van.mp3');
  storage.multiSet = (rows) =>
    mediaCache.files.size > 0 ? Promise.reject(new Error('disk is full')) : multiSet(rows);

  await playLesson(runtime);

  expect(JSON.stringify([...storage.rows])).toContain('\\"lessonId\\":\\"u01-l1\\"');
});

test('the parts of a chunk that arrived before an outage are not downloaded again', async () => {
  const { content } = await launchRefreshed();
  const partIndexes = [];
  let isSecondPartReachable = false;
  backend.intercept = ({ url }, send) => {
    const partIndex = Number(url.match(/&part=(\d)/)?.[1]);
    if (Number.isNaN(partIndex) || (partIndex === 1 && !isSecondPartReachable)) return null;
    partIndexes.push(partIndex);
    const { text } = send();
    return { status: 200, text: partIndex === 0 ? text.slice(0, 20) : text.slice(20) };
  };
  await content.readChunk('twisters').catch(() => {});
  isSecondPartReachable = true;

  await content.readChunk('twisters');

  expect(partIndexes).toEqual([0, 1]);
});

test('one broken chunk does not hold up the others', async () => {
  backend.intercept = ({ url }, send) =>
    url.includes('chunk=listening') ? { status: 500 } : send();
  const runtime = await launchPhone();
  runtime.store.dispatch(updateEnvironment({ isMetered: false }));

  await refreshContent(runtime).catch(() => {});

  expect(runtime.content.measureChunks(() => true).missingChunkIds).toEqual(['listening']);
});

describe('a large update on mobile data', () => {
  const launchWithLargeUpdate = async () => {
    const runtime = await launchRefreshed();
    await runtime.content.readChunk('twisters');
    const content = buildContent();
    content.twisters[0].tipBn = 'নতুন পরামর্শ।';
    backend.publishContent(content);
    backend.database.chunks.find(({ id }) => id === 'twisters').byteCount = 400_000;
    takeDownloadedChunkIds();
    jest.advanceTimersByTime(DAY_MS);
    await refreshContent(runtime);
    return runtime;
  };

  test('is not downloaded unasked', async () => {
    await launchWithLargeUpdate();

    expect(takeDownloadedChunkIds()).toEqual([]);
  });

  test('is offered with its size', async () => {
    const { content } = await launchWithLargeUpdate();

    expect(content.measureChunks((id) => id === 'twisters').missingByteCount).toBe(400_000);
  });
});
