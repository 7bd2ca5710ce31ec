import { refreshSession } from '../../api/account';
import { isWithinLastDay } from '../../utils/dhakaTime';
import { updateOwner } from '../owner/ownerSlice';

export const renewSession = async ({ store, tokenStore }, client) => {
  const { user: currentUser, sessionRenewedMs } = store.getState().owner;
  if (!currentUser || isWithinLastDay(sessionRenewedMs, Date.now())) return;
  const { token, user } = await refreshSession(client);
  store.dispatch(updateOwner({ user, sessionRenewedMs: Date.now() }));
  await tokenStore.writeToken(user.id, token);
};
