import { connectFixtureBackend } from '../../test/fakes/fixtureBackend';
import { launchPhone, launchSignedIn, RINA, signInAs, syncPhones } from '../../test/fixturePhone';
import { updateSettings } from './settingsSlice';

let backend;
beforeEach(() => {
  backend = connectFixtureBackend();
});

test("at sign-in an existing account's settings win", async () => {
  const firstPhone = await launchSignedIn();
  firstPhone.store.dispatch(updateSettings({ dailyGoalXp: 50 }));
  await firstPhone.syncTask.run();
  const secondPhone = await launchPhone();
  jest.advanceTimersByTime(60_000);
  secondPhone.store.dispatch(updateSettings({ dailyGoalXp: 10 }));

  await signInAs(secondPhone, RINA);

  expect(secondPhone.store.getState().settings.dailyGoalXp).toBe(50);
});

test('a setting changed during a sync is not overwritten by its response', async () => {
  const { store, syncTask } = await launchSignedIn();
  store.dispatch(updateSettings({ theme: 'light' }));
  backend.intercept = (request, send) => {
    backend.intercept = (nextRequest, sendNext) => sendNext();
    store.dispatch(updateSettings({ theme: 'dark' }));
    return send();
  };

  await syncTask.run();

  expect(store.getState().settings.theme).toBe('dark');
  expect((await launchSignedIn()).store.getState().settings.theme).toBe('dark');
});

test("the first guest's settings become the account's, and outlast a later guest's", async () => {
  await launchSignedIn({ settings: { uiLanguage: 'en', dailyGoalXp: 10 } });
  jest.advanceTimersByTime(60_000);

  const { store } = await launchSignedIn({ settings: { uiLanguage: 'bn', dailyGoalXp: 50 } });

  expect(store.getState().settings).toMatchObject({ uiLanguage: 'en', dailyGoalXp: 10 });
});

test('a theme from one phone and a goal from another both hold', async () => {
  const phones = [await launchSignedIn(), await launchSignedIn()];
  phones[0].store.dispatch(updateSettings({ theme: 'dark' }));
  jest.advanceTimersByTime(60_000);
  phones[1].store.dispatch(updateSettings({ dailyGoalXp: 50 }));

  await syncPhones(...phones);

  for (const { store } of phones)
    expect(store.getState().settings).toMatchObject({ theme: 'dark', dailyGoalXp: 50 });
});
