import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { buildAttempt } from '../../dev/fakes/storedState';
import { loseHeart } from '../../src/hearts/heartsSlice';
import { recordWrongAnswer } from '../../src/mistakes/mistakesSlice';
import { updateOwner } from '../../src/owner/ownerSlice';
import { queueAttempts } from '../runtimeActions';
import { createPhone, launchRuntime, signInByMail } from './launchRuntime';
import { startRealServer } from './realServer';

// A day has 12 KB, of which content may take 3.
const MAX_DAY_BYTE_COUNT = 9000;

let server;
let proxy;
let byteCount = 0;

/** Counts HTTP's bytes in both directions, headers included. */
const forwardConnection = (socket) => {
  const upstream = connect(new URL(server.apiUrl).port, '127.0.0.1');
  for (const [source, target] of [
    [socket, upstream],
    [upstream, socket],
  ]) {
    source.on('data', (data) => (byteCount += data.length)).on('error', () => target.destroy());
    source.pipe(target);
  }
};

beforeAll(async () => {
  server = await startRealServer();
  proxy = createServer(forwardConnection).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
}, 600_000);
afterAll(() => Promise.all([proxy.close(), server.close()]));

const answerWrongly = ({ store }, exerciseId) => {
  store.dispatch(recordWrongAnswer({ exerciseId, chunkId: 'unit-1', nowMs: Date.now() }));
  store.dispatch(loseHeart(Date.now()));
};

test.each([0, 1095])(
  'a three-lesson day after %d days of study syncs within its budget',
  async (dayCount) => {
    const phone = await launchRuntime(
      createPhone({ apiUrl: `http://127.0.0.1:${proxy.address().port}` }),
    );
    const pastAttempts = Array.from({ length: dayCount }, (_, index) =>
      buildAttempt({ daysAgo: dayCount - index, lessonId: `lesson-${index % 400}` }),
    );
    queueAttempts(phone, pastAttempts);
    await signInByMail(phone, server, `${randomUUID()}@example.com`);
    await phone.subscriptionTask.run();
    phone.store.dispatch(updateOwner({ sessionRenewedMs: 0 }));
    byteCount = 0;

    await phone.syncTask.run();
    for (const lessonId of ['u01-l1', 'u01-l2', 'u01-l3']) {
      [1, 2].forEach((number) => answerWrongly(phone, `${lessonId}-0${number}`));
      queueAttempts(phone, [buildAttempt({ lessonId, correct: 8 })]);
      await phone.syncTask.sendAttempts();
    }
    await phone.syncTask.flush();

    expect(byteCount).toBeLessThan(MAX_DAY_BYTE_COUNT);
  },
);
