import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { launchChromium } from '../../../dev/browser/launchChromium';
import { startRealServer } from '../realServer';

export const CLIP_PATH = path.join(__dirname, '../../../content/audio/f-p-01.mp3');

const START_TIMEOUT_MS = 600_000;
const EDITOR_EMAIL = 'editor@moyna.test';

/** Serves a fresh build of the console from the real server. */
export const startConsole = async () => {
  const buildDirectory = mkdtempSync(path.join(tmpdir(), 'moyna-console-'));
  execFileSync(
    'npm',
    ['run', 'build', '--workspace', 'console', '--', '--outDir', buildDirectory, '--emptyOutDir'],
    {
      env: { ...process.env, NODE_ENV: 'production' },
    },
  );
  const server = await startRealServer({ environment: { CONSOLE_DIRECTORY: buildDirectory } });
  const browser = await launchChromium();
  const editorContext = await browser.newContext();

  const submitSignIn = async (context, email) => {
    const page = await context.newPage();
    await page.goto(`${server.apiUrl}/console`);
    await page.getByLabel('Email address').fill(email);
    await page.getByRole('button', { name: 'Send code' }).click();
    await page.getByLabel('Code').fill(await server.readSignInCode(email));
    await page.getByRole('button', { name: 'Sign in' }).click();
    return page;
  };

  return {
    server,
    signInAsEditor: async () => {
      const page = await submitSignIn(editorContext, EDITOR_EMAIL);
      await page.getByRole('heading', { name: 'Dashboard' }).waitFor();
    },
    callApi: async (apiPath, { token, body, method = body ? 'POST' : 'GET' } = {}) => {
      const response = await fetch(server.apiUrl + apiPath, {
        method,
        headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
      });
      if (!response.ok) throw new Error(`${method} ${apiPath} returned ${await response.text()}`);
      return response.status === 204 ? null : response.json();
    },
    closePages: () => Promise.all(editorContext.pages().map((page) => page.close())),
    signInAs: async (email) => submitSignIn(await browser.newContext(), email),
    openPage: async (route) => {
      const page = await editorContext.newPage();
      await page.goto(`${server.apiUrl}/console/#${route}`);
      return page;
    },
    close: async () => {
      await browser.close();
      await server.close();
      rmSync(buildDirectory, { recursive: true });
    },
  };
};

/** Runs one console, with the editor signed in, for the calling file's tests. */
export const setUpConsole = () => {
  const editorConsole = {};
  beforeAll(async () => {
    Object.assign(editorConsole, await startConsole());
    await editorConsole.signInAsEditor();
  }, START_TIMEOUT_MS);
  afterEach(() => editorConsole.closePages());
  afterAll(() => editorConsole.close());
  return editorConsole;
};

export const pressButton = (scope, name) =>
  scope.getByRole('button', { name, exact: true }).click();

export const fillFields = async (scope, textsByLabel) => {
  for (const [label, text] of Object.entries(textsByLabel))
    await scope.getByLabel(label, { exact: true }).fill(text);
};

export const fillEntry = (page, headword) =>
  fillFields(page, {
    'Meaning in Bangla': 'মরুভূমির একটি গ্রাম',
    Pronunciation: 'ˈzaɪzɪks',
    'Sentence in English': `We drove past ${headword} before sunrise.`,
    'Sentence in Bangla': 'ভোরের আগে আমরা গ্রামটি পার হলাম।',
  });

export const saveDraft = async (page) => {
  await pressButton(page, 'Save draft');
  await page.getByRole('button', { name: 'Discard draft' }).waitFor();
};

export const publishItem = async (page) => {
  await pressButton(page, 'Publish');
  await page.getByText('Phones receive it at their next refresh').waitFor();
};

export const addExercise = async (page) => {
  await page.getByRole('button', { name: /^Lesson 1/ }).click();
  await pressButton(page.getByRole('group', { name: 'Lesson 1', exact: true }), 'Add exercise');
  return page
    .getByRole('group', { name: /^Exercise/ })
    .filter({ has: page.getByLabel('Prompt in Bangla') });
};
