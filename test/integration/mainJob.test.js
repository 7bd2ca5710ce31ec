import { readFileSync } from 'node:fs';

import { fetchLeagueWeek } from '../../api/league';
import { saveDisplayName } from '../../src/account/accountThunks';
import { toggleBookmark } from '../../src/bookmarks/bookmarksSlice';
import { refreshContent } from '../../src/content/refreshContent';
import { updateEnvironment } from '../../src/environment/environmentSlice';
import { loseHeart } from '../../src/hearts/heartsSlice';
import { recordWrongAnswer } from '../../src/mistakes/mistakesSlice';
import { updateSettings } from '../../src/settings/settingsSlice';
import { askTeacher, refreshChat } from '../../src/teacher/chatThunks';
import { getTotalXp, playLesson } from '../runtimeActions';
import { createPhone, launchRuntime, signInByMail } from './launchRuntime';
import { startRealServer } from './realServer';

let server;
beforeAll(async () => {
  server = await startRealServer();
}, 600_000);
afterAll(() => server.close());

const launchNewPhone = () => launchRuntime(createPhone(server));

test('a guest finishes a lesson with the server stopped, signs in by mail and sees that XP in the League', async () => {
  const phone = createPhone(server);
  await refreshContent(await launchRuntime(phone));
  await server.stop();
  const runtime = await launchRuntime(phone);
  const { xp } = await playLesson(runtime);

  await server.start();
  await signInByMail(runtime, server, 'rina@example.com');
  await runtime.store.dispatch(saveDisplayName('রিনা'));

  expect(xp).toBe(25);
  expect((await fetchLeagueWeek(runtime.createOwnerClient())).entries).toEqual([
    { rank: 1, displayName: 'রিনা', weeklyXp: 25, isCurrentUser: true },
  ]);
});

test("signing in on a new phone restores a former guest's progress, records and chat", async () => {
  const bookmark = { targetType: 'word', targetId: 'book:noun' };
  const oldPhone = await launchNewPhone();
  await playLesson(oldPhone);
  oldPhone.store.dispatch(toggleBookmark(bookmark));
  oldPhone.store.dispatch(updateSettings({ theme: 'dark' }));
  oldPhone.store.dispatch(loseHeart(Date.now()));
  oldPhone.store.dispatch(
    recordWrongAnswer({ exerciseId: 'u01-l1-01', chunkId: 'unit-1', nowMs: Date.now() }),
  );
  await oldPhone.store.dispatch(askTeacher({ id: crypto.randomUUID(), text: 'honest মানে কী?' }));
  await signInByMail(oldPhone, server, 'joy@example.com');

  const newPhone = await launchNewPhone();
  await signInByMail(newPhone, server, 'joy@example.com');
  await newPhone.store.dispatch(refreshChat());

  expect(getTotalXp(newPhone)).toBe(25);
  expect(newPhone.store.getState()).toMatchObject({
    settings: { theme: 'dark' },
    hearts: { count: 4 },
    mistakes: { 'u01-l1-01': { wrongCount: 1 } },
    bookmarks: { 'word/book:noun': { isDeleted: false } },
    badges: { 'lessons-1': { badgeId: 'lessons-1' } },
    chat: {
      messages: oldPhone.store.getState().chat.messages.map(({ id, text }) => ({ id, text })),
    },
  });
});

test('all published content passes the schemas, fits the row limit and is searchable', async () => {
  const runtime = await launchNewPhone();

  runtime.store.dispatch(updateEnvironment({ isMetered: false }));
  await refreshContent(runtime);

  expect((await runtime.dictionary.loadCurrentIndex()).search(' Went ').entries[0].headword).toBe(
    'go',
  );
});

test('a clip travels from the import through S3 to playback', async () => {
  const { content, readAloud, audio, mediaCache } = await launchNewPhone();
  const [{ id, audioUrl }] = await content.readChunk('listening');
  const authoredItem = JSON.parse(readFileSync('content/listening.json')).find(
    (item) => item.id === id,
  );

  await readAloud.play({ text: '', audioUrl });

  expect(audio.playClip).toHaveBeenCalledWith(mediaCache.findFileUri(server.apiUrl + audioUrl), 1);
  expect(mediaCache.files.get(server.apiUrl + audioUrl)).toEqual(
    readFileSync(`content/${authoredItem.audioUrl}`),
  );
});

test.each(['active', 'grace', 'expired'])(
  "the fake store's %s purchase gets that status from the server",
  async (status) => {
    const { billing, outcomes } = await launchNewPhone();
    outcomes.purchase = status;

    await billing.purchase();

    expect(await billing.getStatus()).toBe(status);
  },
);
