import { connectFixtureBackend } from '../../test/fakes/fixtureBackend';
import { launchPhone, launchSignedIn, RINA, signInAs } from '../../test/fixturePhone';
import { selectIsBookmarked, toggleBookmark } from './bookmarksSlice';

const BOOK = { targetType: 'word', targetId: 'book:noun' };

beforeEach(() => void connectFixtureBackend());

test('a bookmark removed on one phone is removed on the other', async () => {
  const [firstPhone, secondPhone] = [await launchSignedIn(), await launchSignedIn()];

  for (const phone of [firstPhone, secondPhone]) {
    await phone.syncTask.run();
    phone.store.dispatch(toggleBookmark(BOOK));
    await phone.syncTask.run();
  }
  await firstPhone.syncTask.run();

  expect(selectIsBookmarked(firstPhone.store.getState(), BOOK)).toBe(false);
});

test("a guest's bookmark and un-bookmark leave the account's bookmark", async () => {
  const firstPhone = await launchSignedIn();
  firstPhone.store.dispatch(toggleBookmark(BOOK));
  await firstPhone.syncTask.run();
  jest.advanceTimersByTime(60_000);
  const secondPhone = await launchPhone();
  secondPhone.store.dispatch(toggleBookmark(BOOK));
  secondPhone.store.dispatch(toggleBookmark(BOOK));

  await signInAs(secondPhone, RINA);

  expect(selectIsBookmarked(secondPhone.store.getState(), BOOK)).toBe(true);
});
