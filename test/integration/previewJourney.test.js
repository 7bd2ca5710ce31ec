import { readFileSync } from 'node:fs';

import { launchChromium } from '../../dev/browser/launchChromium';
import { readUnits } from '../../dev/fixtures/contentFiles';
import { exportPreview } from '../../dev/screenshots/exportPreview';
import { openPreview } from '../../dev/screenshots/openPreview';
import { listIntroductions } from '../../src/player/introductions';
import { startRealServer } from './realServer';

const EMAIL = 'rina@example.com';
const [lesson] = JSON.parse(readFileSync('content/units/01.json')).lessons;
const introductions = listIntroductions({ ...readUnits()[0].lessons[0], dialogue: [] });

let server;
let browser;
beforeAll(async () => {
  exportPreview({ stdio: 'pipe' });
  [server, browser] = await Promise.all([startRealServer(), launchChromium()]);
}, 900_000);
afterAll(() => Promise.all([browser.close(), server.close()]));

const answerExercise = async ({ press }, { type, options, answer }) => {
  const labelsByType = {
    match: () => options.flatMap((option, index) => [option, answer[index]]),
    translate: () => [...answer[0].replace(/[.!?,]/g, '').split(' '), 'Check'],
  };
  for (const label of [...(labelsByType[type]?.() ?? [answer, 'Check']), 'Continue'])
    await press(label);
};

const openEnglishPreview = () => {
  const variant = { language: 'en', theme: 'light', viewport: { width: 360, height: 780 } };
  return openPreview({ browser, apiPort: new URL(server.apiUrl).port, variant });
};

test('a double tap on Start does not skip the daily goal', async () => {
  const { launch, page } = await openEnglishPreview();
  await launch();

  await page.getByRole('button', { name: 'Start' }).dblclick({ delay: 100 });
  await page.waitForTimeout(1000);

  expect(await page.getByRole('heading', { name: 'Daily goal' }).count()).toBe(1);
}, 60_000);

test('on screen, a guest finishes a lesson with the server stopped, signs in and sees that XP in the League', async () => {
  const preview = await openEnglishPreview();
  const { launch, press, type, waitForText, page } = preview;
  await launch();
  for (const label of ['Start', 'Continue', 'Continue as guest']) await press(label);
  await waitForText('Unit 1 · Lesson 1');

  await server.stop();
  await press('Continue');
  for (const [index, exercise] of lesson.exercises.entries()) {
    for (const { exerciseIndex } of introductions)
      if (exerciseIndex === index) await press('Continue');
    await answerExercise(preview, exercise);
  }
  await waitForText('Perfect!');
  await press('Continue');
  await waitForText('1-day streak');
  for (const label of ['Continue', 'League', 'Sign in']) await press(label);

  await server.start();
  await type('account.email', EMAIL);
  await press('Send code');
  await type('account.code', await server.readSignInCode(EMAIL));
  await type('account.name', 'Rina');
  await press('Save');
  await waitForText("You're in the lead!");

  expect(await page.getByText('25 XP', { exact: true }).count()).toBe(2);
}, 600_000);
