import { sendBody, sendRequest } from './client';
import { readSession, removeSession, writeSession } from './session';

// A session that cannot be revoked now is still forgotten here, and expires on the server.
const revokeSession = (token) => sendRequest('POST', '/auth/sign-out', { token }).catch(() => {});

export const authProvider = {
  login: async ({ email, code }) => {
    const { token } = await sendBody('/auth/verify', { email, code });
    try {
      await sendRequest('GET', '/editor/dashboard', { token });
    } catch (error) {
      await revokeSession(token);
      throw error;
    }
    writeSession({ token, email });
  },
  logout: async () => {
    if (readSession()) await revokeSession();
    removeSession();
  },
  checkAuth: async () => {
    if (!readSession()) throw Object.assign(new Error('no session is stored'), { message: false });
  },
  checkError: async (error) => {
    if (error.status === 401 || error.status === 403) throw error;
  },
  getIdentity: async () => ({ id: readSession()?.email, fullName: readSession()?.email }),
};
