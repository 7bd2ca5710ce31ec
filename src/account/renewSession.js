import { refreshSession } from '../../api/account';
import { isWithinLastDay } from '../../utils/dhakaTime';
import { hasServerIdentity } from '../owner/ownerClient';
import { selectOwnerId, updateOwner } from '../owner/ownerSlice';

/** A guest's token is renewed too, since it is all that ties a guest to a subscription. */
export const renewSession = async ({ store, tokenStore }, client) => {
  const state = store.getState();
  if (isWithinLastDay(state.owner.sessionRenewedMs, Date.now())) return;
  if (!(await hasServerIdentity({ store, tokenStore }))) return;
  const { token, user } = await refreshSession(client);
  store.dispatch(updateOwner({ user: user.isGuest ? null : user, sessionRenewedMs: Date.now() }));
  await tokenStore.writeToken(selectOwnerId(state), token);
};
