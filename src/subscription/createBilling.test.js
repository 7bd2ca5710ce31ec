import { connectFixtureBackend } from '../../test/fakes/fixtureBackend';
import { launchPhone, signInAs } from '../../test/fixturePhone';
import { selectRemainingMessageCount } from '../teacher/chatSlice';

beforeEach(() => connectFixtureBackend());

const launchWithAnotherLearnersPurchase = async () => {
  const runtime = await launchPhone();
  await runtime.billingStore.startPurchase('1b9d6bcd-bbfd-4b2d-9b5d-ab8dfbbd4bed');
  await signInAs(runtime, 'rina@example.com');
  return runtime;
};

test("another learner's purchase on the same phone is not claimed automatically", async () => {
  const { billing } = await launchWithAnotherLearnersPurchase();

  expect(await billing.getStatus()).toBe('none');
});

test("Restore moves the store's purchase to the current learner", async () => {
  const { billing } = await launchWithAnotherLearnersPurchase();

  expect(await billing.restore()).toBe('restored');
});

test("subscribing lifts the teacher's exhausted daily limit", async () => {
  const { billing, store } = await launchPhone({
    chat: { quota: { date: '2027-01-13', remainingCount: 0 } },
  });

  await billing.purchase();

  expect(selectRemainingMessageCount(store.getState())).toBeUndefined();
});

test("a guest's unconfirmed purchase follows the guest into an account", async () => {
  const backend = connectFixtureBackend();
  const runtime = await launchPhone();
  backend.intercept = ({ url }, send) => url !== '/subscription/purchases' && send();
  await runtime.billing.purchase();
  backend.intercept = (request, send) => send();

  await signInAs(runtime, 'rina@example.com');

  expect(await runtime.billing.getStatus()).toBe('active');
});

test('a purchase that Google Play says is already owned is restored', async () => {
  const { billing, billingStore } = await launchWithAnotherLearnersPurchase();
  jest.spyOn(billingStore, 'listPurchases').mockResolvedValueOnce([]);
  jest.spyOn(billingStore, 'startPurchase').mockResolvedValue({ outcome: 'alreadyOwned' });

  expect(await billing.purchase()).toBe('restored');
});
