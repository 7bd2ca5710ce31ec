import { readFileSync } from 'node:fs';

import { launchChromium } from '../../dev/browser/launchChromium';
import { readJson, readUnits } from '../../dev/fixtures/contentFiles';
import { exportPreview } from '../../dev/screenshots/exportPreview';
import { openPreview } from '../../dev/screenshots/openPreview';
import { ONBOARDED } from '../../dev/screenshots/sampleState';
import { listIntroductions } from '../../src/player/introductions';
import { enterPaperKey } from './enterPaperKey';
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
afterEach(() => server.start());
afterAll(() => Promise.all([browser.close(), server.close()]));

const passIntroduction = async ({ page, press }) => {
  await page.getByRole('heading', { name: /^New words?$/ }).waitFor();
  await press('Continue');
};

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
      if (exerciseIndex === index) await passIntroduction(preview);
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

test('at 320 points wide, a student sits a published paper offline, and its keys earn 100 marks', async () => {
  const { questions } = readJson('exam-papers/ssc-2-01.json');
  const variant = { language: 'bn', theme: 'light', viewport: { width: 320, height: 568 } };
  const apiPort = new URL(server.apiUrl).port;
  const preview = await openPreview({ browser, apiPort, variant });
  const { launch, page, pressKey, setNetwork, t } = preview;
  await launch(ONBOARDED);
  await pressKey('features.exams');
  await page
    .getByText(t('papers.paperTitle', { number: 1 }), { exact: true })
    .nth(1)
    .click();
  await page.getByText(t('papers.downloadAndStart', { size: '' }).split('(')[0]).click();
  await page.getByRole('timer').waitFor();
  await setNetwork('offline');

  for (const question of questions) {
    await enterPaperKey(preview, question);
    await pressKey(question === questions.at(-1) ? 'papers.handIn' : 'common.next');
  }
  await pressKey('papers.confirmHandIn');
  const writingQuestions = questions.filter(({ type }) => type === 'writing');
  for (const question of writingQuestions) {
    for (const name of question.items[0].keyPoints)
      await page.getByRole('checkbox', { name, exact: true }).click();
    await pressKey(question === writingQuestions.at(-1) ? 'papers.seeResult' : 'common.next');
  }

  expect(await page.getByLabel('মোট নম্বর').getAttribute('aria-label')).toBe('মোট নম্বর: ১০০ / ১০০');
}, 120_000);
