import { connectFixtureBackend } from '../../test/fakes/fixtureBackend';
import { launchPhone, launchSignedIn, RINA, signInAs, syncPhones } from '../../test/fixturePhone';
import { selectStudyGoal, updateStudyGoal } from './studyGoalSlice';

beforeEach(() => void connectFixtureBackend());

const updateGoal = ({ store }, changes) => {
  jest.advanceTimersByTime(1000);
  store.dispatch(updateStudyGoal(changes));
};

const readPurpose = ({ store }) => selectStudyGoal(store.getState()).purpose;

test("dismissing the offer on one phone keeps the other phone's goal", async () => {
  const [firstPhone, secondPhone] = [await launchSignedIn(), await launchSignedIn()];
  updateGoal(firstPhone, { purpose: 'ssc' });
  updateGoal(secondPhone, { isOfferDismissed: true });

  await syncPhones(firstPhone, secondPhone);

  expect(readPurpose(firstPhone)).toBe('ssc');
});

test("a guest who dismissed the offer gets the account's goal at sign-in", async () => {
  const oldPhone = await launchSignedIn();
  updateGoal(oldPhone, { purpose: 'ssc' });
  await syncPhones(oldPhone);
  const newPhone = await launchPhone();
  updateGoal(newPhone, { isOfferDismissed: true });

  await signInAs(newPhone, RINA);

  expect(readPurpose(newPhone)).toBe('ssc');
});
