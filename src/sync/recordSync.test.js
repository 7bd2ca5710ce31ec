import { measureJsonBytes } from '../../api/progress';
import { createServices } from '../../test/fakes/createServices';
import { API_URL, connectFixtureBackend } from '../../test/fakes/fixtureBackend';
import {
  launchSignedIn,
  listRequestBodies,
  RINA,
  signInAs,
  syncPhones,
} from '../../test/fixturePhone';
import { buildAttempts, queueAttempts } from '../../test/runtimeActions';
import { formatTimestamp } from '../../utils/dhakaTime';
import { selectBookmarkedIds } from '../bookmarks/bookmarksSlice';
import { recordExamResult, selectExamResults } from '../exams/examResultsSlice';
import { recordPracticeScore, selectAveragePercent } from '../practice/practiceScoresSlice';
import { createRuntime } from '../runtime/createRuntime';
import { syncRecords } from './recordSync';

let backend;
beforeEach(() => {
  backend = connectFixtureBackend();
});

const buildBookmarks = (count) =>
  Object.fromEntries(
    Array.from({ length: count }, (_, index) => [
      `word/${index}`,
      {
        targetType: 'word',
        targetId: `${index}`,
        isDeleted: false,
        updatedAt: '2027-01-01T00:00:00.000Z',
      },
    ]),
  );

const countBookmarks = ({ store }) => selectBookmarkedIds(store.getState(), 'word').length;

const listUploadedKeys = () =>
  listRequestBodies(backend, '/records').flatMap(({ records = [] }) =>
    records.map(({ key }) => key),
  );

const loseEveryThirdResponse = () => {
  let requestCount = 0;
  backend.intercept = ({ url }, send) => {
    const reply = send();
    return url === '/records' && ++requestCount % 3 === 0 ? null : reply;
  };
};

const recordExam = ({ store }, id, text = '') =>
  store.dispatch(recordExamResult({ id, text, completedAt: formatTimestamp(Date.now()) }));

const listExamIds = ({ store }) => selectExamResults(store.getState()).map(({ id }) => id);

test('an upload goes in pages of about 32 KB', async () => {
  await launchSignedIn({ bookmarks: buildBookmarks(1000) });

  const byteCounts = listRequestBodies(backend, '/records').map(measureJsonBytes);
  expect(Math.max(...byteCounts)).toBeLessThan(32_500);
});

test('4,500 records upload and restore although every third response is lost', async () => {
  loseEveryThirdResponse();
  await launchSignedIn({ bookmarks: buildBookmarks(4500) });

  const phone = await launchSignedIn();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(countBookmarks(phone)).toBe(4500);
});

test('a record that the server has is not uploaded by another phone', async () => {
  await launchSignedIn({ bookmarks: buildBookmarks(3) });
  backend.requests.length = 0;

  await launchSignedIn({ bookmarks: buildBookmarks(4) });

  expect(listUploadedKeys().filter((key) => key.startsWith('word/'))).toEqual(['word/3']);
});

test('a restore continues from its last page after a restart', async () => {
  await launchSignedIn({ bookmarks: buildBookmarks(600) });
  backend.intercept = ({ url, body }, send) =>
    url === '/records' && JSON.parse(body).cursor > 0 ? null : send();
  const services = createServices({ apiUrl: API_URL });
  const firstLaunch = await createRuntime(services);
  await signInAs(firstLaunch, RINA);
  firstLaunch.syncTask.stop();
  backend.intercept = (request, send) => send();
  backend.requests.length = 0;

  const phone = await createRuntime(services);
  await phone.syncTask.run();

  expect(listRequestBodies(backend, '/records')[0].cursor).toBe(500);
  expect(countBookmarks(phone)).toBe(600);
});

test('a text of 4,000 code points syncs whole', async () => {
  const phone = await launchSignedIn();
  recordExam(phone, 'long', '😀'.repeat(4000));
  await phone.syncTask.run();

  const { store } = await launchSignedIn();

  expect(selectExamResults(store.getState())[0].text).toBe('😀'.repeat(4000));
});

test('a record that is too large stays on the phone and holds up no other', async () => {
  const phone = await launchSignedIn();
  recordExam(phone, 'large', 'a'.repeat(70_000));
  recordExam(phone, 'small');

  await phone.syncTask.run();

  expect(listExamIds(phone)).toEqual(['large', 'small']);
  expect(listExamIds(await launchSignedIn())).toEqual(['small']);
});

test('a record that the server rejects is not sent at every sync', async () => {
  const phone = await launchSignedIn();
  recordExam(phone, 'rejected');
  backend.intercept = ({ body }, send) => {
    const reply = send();
    if (!body?.includes('"rejected"')) return reply;
    return { ...reply, text: JSON.stringify({ ...JSON.parse(reply.text), rejectedIndexes: [0] }) };
  };

  await syncPhones(phone);

  expect(listUploadedKeys().filter((key) => key === 'rejected')).toHaveLength(1);
});

test("a later version's collection is fetched once the app declares it", async () => {
  const firstPhone = await launchSignedIn();
  const secondPhone = await launchSignedIn();
  recordExam(firstPhone, 'exam');
  await firstPhone.syncTask.run();
  const olderSlices = secondPhone.slices.filter(({ name }) => name !== 'examResults');
  await syncRecords({ ...secondPhone, slices: olderSlices }, secondPhone.createOwnerClient());

  await secondPhone.syncTask.run();

  expect(listExamIds(secondPhone)).toEqual(['exam']);
});

test('a badge is celebrated only on the phone that earned it', async () => {
  const phone = await launchSignedIn();
  queueAttempts(phone, buildAttempts(1));
  await phone.syncTask.run();

  const { store } = await launchSignedIn();

  expect(phone.store.getState().badges['lessons-1'].isNew).toBe(true);
  expect(store.getState().badges['lessons-1']).toEqual({
    badgeId: 'lessons-1',
    earnedAt: '2027-01-13T06:00:00.000Z',
  });
});

test("two phones' practice scores make one average", async () => {
  const phones = [await launchSignedIn(), await launchSignedIn()];
  phones[0].store.dispatch(recordPracticeScore({ sourceId: 'listening', percent: 100 }));
  phones[1].store.dispatch(recordPracticeScore({ sourceId: 'listening', percent: 60 }));

  await syncPhones(...phones);

  expect(selectAveragePercent(phones[0].store.getState(), 'listening')).toBe(80);
});
