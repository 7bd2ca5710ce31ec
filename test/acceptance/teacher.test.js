import { screen } from '@testing-library/react-native';

import { findControl, press, renderApp, typeText } from '../renderApp';

const INPUT_LABEL = 'Write in Bangla or English';
const REPLY_PATTERN = /with a starting point/;

const renderTeacher = async () => {
  const app = await renderApp();
  await press('AI Teacher');
  return app;
};

const askQuestion = async (text) => {
  await typeText(INPUT_LABEL, text);
  await press('Send');
};

const listChatBodies = ({ requests }) =>
  requests
    .filter(({ method, url }) => method === 'post' && url === '/chat')
    .map(({ body }) => JSON.parse(body));

test('a guest gets a reply and the remaining count', async () => {
  await renderTeacher();

  await askQuestion('since আর for?');

  expect(screen.getByText(REPLY_PATTERN)).toBeOnTheScreen();
  expect(screen.getByText('19 left today')).toBeOnTheScreen();
});

test('a request carries only the last 10 messages', async () => {
  const { backend } = await renderTeacher();

  for (let index = 1; index <= 7; index += 1) await askQuestion(`Question ${index}`);

  const { history } = listChatBodies(backend).at(-1);
  expect([history.length, history[0].text]).toEqual([10, 'Question 2']);
});

test('a failed question is kept across a restart and retried with the same id', async () => {
  const { backend, restartApp } = await renderTeacher();
  backend.intercept = ({ url }, send) => url !== '/chat' && send();
  await askQuestion('since আর for?');
  backend.intercept = (request, send) => send();
  await restartApp();
  await press('AI Teacher');

  await press('Retry');

  const [first, second] = listChatBodies(backend);
  expect(second.id).toBe(first.id);
  expect(screen.getByText(REPLY_PATTERN)).toBeOnTheScreen();
});

test('a failed question is still kept after a later one is answered', async () => {
  const { backend } = await renderTeacher();
  backend.intercept = ({ body }, send) => !body?.includes('"question":"First"') && send();
  await askQuestion('First');

  await askQuestion('Second');

  expect(screen.getByText('First')).toBeOnTheScreen();
  expect(findControl('Retry')).toBeOnTheScreen();
});

test('offline, the teacher shows a banner and disables sending', async () => {
  const { setOnline } = await renderTeacher();
  await typeText(INPUT_LABEL, 'Hello');

  await setOnline(false);

  expect(screen.getByRole('alert')).toHaveTextContent(/You're offline/);
  expect(findControl('Send')).toBeDisabled();
});

test('a question over 500 characters cannot be sent', async () => {
  await renderTeacher();

  await typeText(INPUT_LABEL, 'ক'.repeat(501));

  expect(findControl('Send')).toBeDisabled();
});

test('a 429 shows the daily-limit message', async () => {
  const { backend } = await renderTeacher();
  backend.intercept = ({ url }, send) => (url === '/chat' ? { status: 429, text: '{}' } : send());

  await askQuestion('Hello');

  expect(screen.getByRole('alert')).toHaveTextContent(/all of today's questions/);
});

test('a link or image in a reply stays plain text', async () => {
  const { backend } = await renderTeacher();
  const reply = {
    id: '1b9d6bcd-bbfd-4b2d-9b5d-ab8dfbbd4bed',
    type: 'generated',
    text: '![a](https://a.test/a.png) [b](https://b.test)',
    links: [],
  };
  backend.intercept = ({ url }, send) =>
    url === '/chat'
      ? { status: 200, text: JSON.stringify({ reply, remainingMessageCount: 3 }) }
      : send();

  await askQuestion('Hello');

  expect(screen.getByText('![a](https://a.test/a.png) [b](https://b.test)')).toBeOnTheScreen();
});

test('a saved reply is listed in Saved answers', async () => {
  await renderTeacher();
  await askQuestion('since আর for?');

  await press('Bookmark');
  await press('Saved answers');

  expect(screen.getByText(REPLY_PATTERN)).toBeOnTheScreen();
});
