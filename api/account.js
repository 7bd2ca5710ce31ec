import { zSession, zUser } from './generated/schemas';

export const createGuestSession = (client) =>
  client.request({ method: 'post', url: '/auth/guest', schema: zSession });

export const requestSignInCode = (client, email) =>
  client.request({ method: 'post', url: '/auth/code', data: { email } });

export const verifySignInCode = (client, { email, code, guestToken }) =>
  client.request({
    method: 'post',
    url: '/auth/verify',
    data: { email, code },
    token: guestToken,
    schema: zSession,
  });

export const refreshSession = (client) =>
  client.request({ method: 'post', url: '/auth/refresh', schema: zSession });

export const revokeSession = (client, token) =>
  client.request({ method: 'post', url: '/auth/sign-out', token });

export const fetchAccount = (client) => client.request({ url: '/account', schema: zUser });

export const updateDisplayName = (client, displayName) =>
  client.request({ method: 'patch', url: '/account', data: { displayName }, schema: zUser });

export const deleteRemoteAccount = (client) =>
  client.request({ method: 'delete', url: '/account' });
