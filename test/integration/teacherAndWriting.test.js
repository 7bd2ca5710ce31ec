import { randomUUID } from 'node:crypto';

import { postWritingCheck } from '../../api/writing';
import { selectRemainingMessageCount } from '../../src/teacher/chatSlice';
import { askTeacher } from '../../src/teacher/chatThunks';
import { ABILITY_NAMES, isUncountedReply } from '../../src/teacher/replies';
import translations from '../../src/teacher/translations.json';
import { selectDrafts } from '../../src/writing/draftsSlice';
import { saveDraft } from '../../src/writing/draftThunks';
import { locateFindings, replaceSpan } from '../../src/writing/findings';
import { createPhone, launchRuntime, signInByMail } from './launchRuntime';
import { startRealServer } from './realServer';

let server;
let phone;

beforeAll(async () => {
  server = await startRealServer();
}, 600_000);
afterAll(() => server.close());
beforeEach(async () => {
  phone = await launchRuntime(createPhone(server));
});

const ask = async (text) => {
  await phone.store.dispatch(askTeacher({ id: randomUUID(), text }));
  return phone.store.getState().chat.messages.at(-1);
};

describe.each(['bn', 'en'])('the suggested question in %s', (language) => {
  const { suggestions } = translations[language].teacher;

  test.each(ABILITY_NAMES)('for %s gets that type of reply', async (name) => {
    expect((await ask(suggestions[name])).type).toBe(name);
  });

  test.each([
    ['grammar', 'moreExamples'],
    ['grammar', 'notUnderstood'],
    ['definition', 'moreExamples'],
    ['conversation', 'help'],
  ])('after a %s reply, %s follows it', async (type, name) => {
    await ask(suggestions[type]);

    expect((await ask(suggestions[name])).type).toBe(type);
  });
});

test('the suggestion to stop ends a conversation', async () => {
  const { suggestions } = translations.bn.teacher;
  await ask(suggestions.conversation);

  expect((await ask(suggestions.stop)).text).toContain('we will stop here');
});

test('a refusal is shown as not counted, and leaves the count as it was', async () => {
  const reply = await ask('cricket score koto');

  expect(isUncountedReply(reply)).toBe(true);
  expect(selectRemainingMessageCount(phone.store.getState())).toBe(20);
});

test('a request for a routine gets a plan link', async () => {
  expect((await ask('make me a routine')).extraLinks).toMatchObject([{ type: 'plan' }]);
});

test("the checker's fixes apply at the right words after an emoji", async () => {
  const text = 'I am happy 😀. My father are a farmar.';
  const findings = locateFindings(
    text,
    (await postWritingCheck(phone.createOwnerClient(), text)).findings,
  );

  const fixed = findings.reduce(
    (state, { id, replacement }) => replaceSpan(state, id, replacement),
    { text, findings },
  );

  expect(fixed.text).toBe('I am happy 😀. My father is a farmer.');
});

test("a guest's draft reaches the account's other phone", async () => {
  const email = `${randomUUID()}@example.com`;
  phone.store.dispatch(saveDraft({ text: 'My village.', assignment: { targetWordCount: 80 } }));
  await signInByMail(phone, server, email);
  await phone.syncTask.run();
  const otherPhone = await launchRuntime(createPhone(server));

  await signInByMail(otherPhone, server, email);
  await otherPhone.syncTask.run();

  expect(selectDrafts(otherPhone.store.getState())).toMatchObject([{ text: 'My village.' }]);
});
