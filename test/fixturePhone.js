import { buildStoredRows } from '../dev/fakes/storedState';
import { FIXTURE_CODE } from '../dev/fixtures/accountRoutes';
import { signIn } from '../src/account/accountThunks';
import { createRuntime } from '../src/runtime/createRuntime';
import { createServices } from './fakes/createServices';
import { API_URL } from './fakes/fixtureBackend';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-13T06:00:00Z') }));

/** Starts the app's runtime, without its screens, on a new phone whose guest has `slices`. */
export const launchPhone = async (slices = {}) =>
  createRuntime(createServices({ apiUrl: API_URL, storedRows: await buildStoredRows(slices) }));

export const signInAs = ({ store }, email) => store.dispatch(signIn({ email, code: FIXTURE_CODE }));

export const countServerAttempts = ({ database }, email) =>
  database.accounts.find(({ user }) => user.email === email).attempts.size;

export const RINA = 'rina@example.com';

export const launchSignedIn = async (slices) => {
  const runtime = await launchPhone(slices);
  await signInAs(runtime, RINA);
  return runtime;
};

/** Syncs the phones in turn, twice, so that each has the others' changes. */
export const syncPhones = async (...phones) => {
  for (const { syncTask } of [...phones, ...phones]) await syncTask.run();
};

export const listRequestBodies = ({ requests }, path) =>
  requests.filter(({ url }) => url === path).map(({ body }) => JSON.parse(body));
