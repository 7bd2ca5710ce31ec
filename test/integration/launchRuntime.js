import { requestSignInCode } from '../../api/account';
import { signIn } from '../../src/account/accountThunks';
import { createRuntime } from '../../src/runtime/createRuntime';
import { createServices } from '../fakes/createServices';

const runtimes = [];

const fetchFile = async (url) => Buffer.from(await (await fetch(url)).arrayBuffer());

export const createPhone = (server) => createServices({ apiUrl: server.apiUrl, fetchFile });

/** Starts the app's runtime, without its screens, on the services of one phone. */
export const launchRuntime = async (services) => {
  const runtime = await createRuntime(services);
  runtimes.push(runtime);
  return runtime;
};

export const stopRuntime = ({ syncTask, contentTask, subscriptionTask }) =>
  [syncTask, contentTask, subscriptionTask].forEach((task) => task.stop());

export const signInByMail = async (runtime, server, email) => {
  await requestSignInCode(runtime.publicClient, email);
  return runtime.store.dispatch(signIn({ email, code: await server.readSignInCode(email) }));
};

afterEach(() => runtimes.splice(0).forEach(stopRuntime));
