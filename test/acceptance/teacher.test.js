import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { advanceTime, findControl, press, renderApp, typeText, waitUntilIdle } from '../renderApp';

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

const receiveReply = async (fields) => {
  const app = await renderTeacher();
  const reply = { type: 'generated', text: 'Reply', links: [], ...fields };
  const buildBody = () =>
    JSON.stringify({ reply: { id: randomUUID(), ...reply }, remainingMessageCount: 3 });
  app.backend.intercept = ({ url }, send) =>
    url === '/chat' ? { status: 200, text: buildBody() } : send();
  await askQuestion('Hello');
  return app;
};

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
  expect(history).toHaveLength(10);
  expect(history[0].text).toBe('Question 2');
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

test('past the daily limit, a typed message still reaches the server', async () => {
  const { backend } = await renderTeacher();
  backend.intercept = ({ url }, send) => (url === '/chat' ? { status: 429, text: '{}' } : send());
  await askQuestion('Hello');

  await askQuestion('I am not safe at home');

  expect(listChatBodies(backend).at(-1).question).toBe('I am not safe at home');
});

test('a link or image in a reply stays plain text', async () => {
  await receiveReply({ text: '![a](https://a.test/a.png) [b](https://b.test)' });

  expect(screen.getByText('![a](https://a.test/a.png) [b](https://b.test)')).toBeOnTheScreen();
});

test('a saved reply is listed in Saved answers', async () => {
  await renderTeacher();
  await askQuestion('since আর for?');

  await press('Bookmark');
  await press('Saved answers');

  expect(screen.getByText(REPLY_PATTERN)).toBeOnTheScreen();
});

test('a question in flight still shows as such after reopening', async () => {
  const { backend } = await renderTeacher();
  backend.intercept = ({ url }, send) => (url === '/chat' ? new Promise(() => {}) : send());
  await askQuestion('First');

  await press('Back');
  await press('AI Teacher');

  expect(screen.getByText('Moyna is writing…')).toBeOnTheScreen();
  expect(screen.queryByText('No answer came')).toBeNull();
});

test('a failed question can be dismissed', async () => {
  const { backend } = await renderTeacher();
  backend.intercept = ({ url }, send) => url !== '/chat' && send();
  await askQuestion('First');

  await press('Dismiss');

  expect(screen.queryByText('First')).toBeNull();
});

test('a double tap on a suggested question sends it once', async () => {
  const { backend } = await renderTeacher();
  const suggestion = findControl('Solve an exercise');

  await act(async () => {
    fireEvent.press(suggestion);
    fireEvent.press(suggestion);
  });
  await waitUntilIdle();

  expect(listChatBodies(backend)).toHaveLength(1);
});

test("a correction strikes out the learner's error", async () => {
  await receiveReply({ type: 'correction', text: '> He **goes**.\n\n- ~~go~~ → **goes**' });

  const struckTexts = screen.root.findAll(
    ({ type, props }) =>
      type === 'Text' && StyleSheet.flatten(props.style)?.textDecorationLine === 'line-through',
  );
  expect(struckTexts[0]).toHaveTextContent('go');
});

test('a plan link opens Home', async () => {
  await receiveReply({ extraLinks: [{ type: 'plan', id: 'today', title: 'My routine' }] });

  await press('My routine');

  expect(screen.getByLabelText("Today's goal")).toBeOnTheScreen();
});

test('a link of an unknown type is left out', async () => {
  await receiveReply({ extraLinks: [{ type: 'video', id: '1', title: 'A video' }] });

  expect(screen.queryByText('A video')).toBeNull();
});

test('a refusal says that it was not counted', async () => {
  await receiveReply({ type: 'redirect' });

  expect(screen.getByText("Not counted in today's limit")).toBeOnTheScreen();
});

test('a conversation offers help', async () => {
  const { backend } = await receiveReply({ type: 'conversation' });

  await press('help');

  expect(listChatBodies(backend).at(-1).question).toBe('help');
});

test('a double tap on a follow-up sends it once, although its reply arrives between the taps', async () => {
  const { backend } = await receiveReply({ type: 'conversation' });

  fireEvent.press(findControl('help'));
  for (const durationMs of [0, 10, 10, 300]) await advanceTime(durationMs);
  fireEvent.press(findControl('help'));
  await waitUntilIdle();

  expect(listChatBodies(backend).map(({ question }) => question)).toEqual(['Hello', 'help']);
});
