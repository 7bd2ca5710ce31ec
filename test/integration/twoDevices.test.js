import axios from 'axios';
import fc from 'fast-check';

import { postAttempts } from '../../api/progress';
import { sumValues } from '../../utils/arrays';
import { PROPERTY_OPTIONS } from '../propertyOptions';
import { getTotalXp, playLesson } from '../runtimeActions';
import { createPhone, launchRuntime, signInByMail, stopRuntime } from './launchRuntime';
import { startRealServer } from './realServer';

const sendRequest = axios.getAdapter('http');
let delivery = 'normal';
let server;

beforeAll(async () => {
  server = await startRealServer();
  axios.defaults.adapter = async (config) => {
    const mode = ['/attempts', '/records'].includes(config.url) ? delivery : 'normal';
    if (mode === 'duplicated') await sendRequest(config);
    const response = await sendRequest(config);
    if (mode === 'lost') throw new Error('the response was lost');
    return response;
  };
}, 600_000);
afterAll(() => server.close());

const step = fc.record({
  deviceIndex: fc.nat(1),
  action: fc.constantFrom('lesson', 'lesson', 'sync', 'restart', 'signIn'),
  stepDelivery: fc.constantFrom('normal', 'lost', 'duplicated'),
});

test('on two devices and the server, XP is the sum of the distinct attempts', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 25 }), async (steps) => {
      const email = `${crypto.randomUUID()}@example.com`;
      const phones = [createPhone(server), createPhone(server)];
      const devices = await Promise.all(phones.map((phone) => launchRuntime(phone)));
      const earnedXpValues = [];
      const signInOnce = (device) =>
        device.store.getState().owner.user ?? signInByMail(device, server, email);
      const actions = {
        lesson: async (index) => earnedXpValues.push((await playLesson(devices[index])).xp),
        sync: (index) => devices[index].syncTask.run(),
        signIn: (index) => signInOnce(devices[index]),
        restart: async (index) => {
          await devices[index].syncTask.run();
          stopRuntime(devices[index]);
          devices[index] = await launchRuntime(phones[index]);
        },
      };

      for (const { deviceIndex, action, stepDelivery } of steps) {
        delivery = stepDelivery;
        await actions[action](deviceIndex);
      }
      delivery = 'normal';
      for (const device of [...devices, ...devices]) {
        await signInOnce(device);
        await device.syncTask.run();
      }

      const { progress } = await postAttempts(devices[0].createOwnerClient(), []);
      const expectedXp = sumValues(earnedXpValues);
      expect(progress.totalXp).toBe(expectedXp);
      for (const device of devices) expect(getTotalXp(device)).toBe(expectedXp);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 15 },
  );
});
