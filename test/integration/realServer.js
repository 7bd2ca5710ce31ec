import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const EXECUTABLE_PATH = path.join(ROOT_DIRECTORY, '.cache/dev-server');
const POLL_INTERVAL_MS = 200;
const POLL_LIMIT = 600;

const findFreePort = async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
};

/** Resolves to the first truthy result of `readValue`, which may reject in the meantime. */
const waitUntil = async (description, readValue) => {
  for (let pollCount = 0; pollCount < POLL_LIMIT; pollCount += 1) {
    const value = await Promise.resolve()
      .then(readValue)
      .catch(() => null);
    if (value) return value;
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error(`timed out waiting for ${description}`);
};

const isRunning = (child) => child?.exitCode === null && child.signalCode === null;

const stopProcess = async (child) => {
  if (isRunning(child) && child.kill()) await once(child, 'exit');
};

const replacePath = (url, pathname) => Object.assign(new URL(url), { pathname }).href;

/** Runs the development server on a throwaway database, with maildev as its SMTP server. */
export const startRealServer = async ({ environment } = {}) => {
  const [apiPort, smtpPort, inboxPort] = [
    await findFreePort(),
    await findFreePort(),
    await findFreePort(),
  ];
  const apiUrl = `http://127.0.0.1:${apiPort}`;
  const inboxUrl = `http://127.0.0.1:${inboxPort}/api/email`;
  const databaseName = `moyna_test_${randomUUID().replaceAll('-', '')}`;
  const postgresUrl = process.env.DATABASE_URL ?? 'postgres://localhost/postgres';
  const env = {
    ...process.env,
    BIND_ADDRESS: '127.0.0.1',
    PORT: apiPort,
    SMTP_PORT: smtpPort,
    DATABASE_URL: replacePath(postgresUrl, databaseName),

    ...environment,
  };

  execFileSync('go', ['build', '-o', EXECUTABLE_PATH, './dev'], { cwd: SERVER_DIRECTORY });
  const inbox = spawn(
    path.join(ROOT_DIRECTORY, 'node_modules/.bin/maildev'),
    ['--ip', '127.0.0.1', '--web-ip', '127.0.0.1', '--smtp', smtpPort, '--web', inboxPort],
    { stdio: 'ignore' },
  );
  let server;

  const start = async () => {
    if (isRunning(server)) return;
    server = spawn(EXECUTABLE_PATH, {
      cwd: SERVER_DIRECTORY,
      env,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    await waitUntil('the server', async () => (await fetch(`${apiUrl}/readyz`)).ok);
  };

  const readSignInCode = (email) =>
    waitUntil(`a mail to email=${email}`, async () => {
      const mails = await (await fetch(inboxUrl)).json();
      const mail = mails.findLast(({ to }) => to[0].address === email);
      await fetch(`${inboxUrl}/${mail.id}`, { method: 'DELETE' });
      return mail.text.match(/\b\d{6}\b/)[0];
    });

  const close = async () => {
    await Promise.all([server, inbox].map(stopProcess));
    execFileSync('psql', [
      replacePath(postgresUrl, 'postgres'),
      '--quiet',
      '--command',
      `DROP DATABASE IF EXISTS ${databaseName}`,
    ]);
  };

  await Promise.all([start(), waitUntil('maildev', async () => (await fetch(inboxUrl)).ok)]);
  return {
    apiUrl,
    databaseUrl: env.DATABASE_URL,
    readSignInCode,
    start,
    stop: () => stopProcess(server),
    close,
  };
};
