import { connectFixtureBackend } from '../../test/fakes/fixtureBackend';
import { launchSignedIn, RINA, signInAs, syncPhones } from '../../test/fixturePhone';
import { DAY_MS } from '../../utils/dhakaTime';
import { signOut } from '../account/accountThunks';
import { recordCorrectAnswer, recordWrongAnswer } from './mistakesSlice';

beforeEach(() => void connectFixtureBackend());

const answer = ({ store }, recordAnswer) => {
  jest.advanceTimersByTime(DAY_MS);
  store.dispatch(recordAnswer({ exerciseId: 'e1', chunkId: 'unit-1', nowMs: Date.now() }));
};

const getMistake = ({ store }) => store.getState().mistakes.e1;

test.each([
  ['first', [0, 1]],
  ['last', [1, 0]],
])(
  'a wrong answer that syncs %s reopens a mistake that another phone resolved',
  async (position, syncOrder) => {
    const phones = [await launchSignedIn(), await launchSignedIn()];
    for (let count = 0; count < 3; count += 1) answer(phones[0], recordWrongAnswer);
    for (let count = 0; count < 2; count += 1) answer(phones[0], recordCorrectAnswer);
    await syncPhones(...phones);
    answer(phones[0], recordWrongAnswer);
    answer(phones[1], recordCorrectAnswer);

    await syncPhones(...syncOrder.map((index) => phones[index]));

    for (const phone of phones)
      expect(getMistake(phone)).toMatchObject({ resolved: false, wrongCount: 4 });
  },
);

test('one wrong answer on each phone gives 2', async () => {
  const phones = [await launchSignedIn(), await launchSignedIn()];
  phones.forEach((phone) => answer(phone, recordWrongAnswer));

  await syncPhones(...phones);

  expect(phones.map((phone) => getMistake(phone).wrongCount)).toEqual([2, 2]);
});

test("a guest's wrong answer adds to the account's", async () => {
  const phone = await launchSignedIn();
  answer(phone, recordWrongAnswer);
  await phone.store.dispatch(signOut());
  answer(phone, recordWrongAnswer);

  await signInAs(phone, RINA);

  expect(getMistake(phone).wrongCount).toBe(2);
});

test('a count that two phones hold from version 1.0 is not doubled', async () => {
  const e1 = {
    exerciseId: 'e1',
    wrongCount: 3,
    correctStreak: 0,
    updatedAt: '2027-01-01T00:00:00Z',
  };
  const phones = [
    await launchSignedIn({ mistakes: { e1 } }),
    await launchSignedIn({ mistakes: { e1 } }),
  ];
  phones.forEach((phone) => answer(phone, recordWrongAnswer));

  await syncPhones(...phones);

  expect(getMistake(phones[0]).wrongCount).toBe(5);
});
