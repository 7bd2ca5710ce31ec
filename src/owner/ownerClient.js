import { createGuestSession } from '../../api/account';
import ApiError from '../../api/ApiError';
import { selectOwnerId, selectUser, updateOwner } from './ownerSlice';

const UNAUTHORIZED_STATUS = 401;
export const ACCOUNT_DELETED_REASON = 'account_deleted';

/**
 * Returns a function that creates an API client bound to the current owner. Once the owner has
 * changed, that client's calls fail, so a response is never stored under another owner.
 */
export const createOwnerClientFactory = ({ store, publicClient, tokenStore }) => {
  const pendingTokensByOwnerId = new Map();

  const requestGuestToken = async (ownerId) => {
    const { token } = await createGuestSession(publicClient);
    await tokenStore.writeToken(ownerId, token);
    return token;
  };

  const issueGuestToken = (ownerId) => {
    if (!pendingTokensByOwnerId.has(ownerId)) {
      pendingTokensByOwnerId.set(
        ownerId,
        requestGuestToken(ownerId).finally(() => pendingTokensByOwnerId.delete(ownerId)),
      );
    }
    return pendingTokensByOwnerId.get(ownerId);
  };

  return () => {
    const ownerId = selectOwnerId(store.getState());
    const { switchCount } = store.getState().owner;
    const isGuest = !selectUser(store.getState());

    const assertSameOwner = () => {
      if (store.getState().owner.switchCount !== switchCount)
        throw new ApiError('owner_changed', 'the owner changed during the request');
    };

    const send = async (options, token) => {
      assertSameOwner();
      return publicClient.request({ ...options, token }).finally(assertSameOwner);
    };

    const request = async (options) => {
      const token =
        (await tokenStore.readToken(ownerId)) ?? (isGuest ? await issueGuestToken(ownerId) : null);
      try {
        return await send(options, token);
      } catch (error) {
        if (error.status !== UNAUTHORIZED_STATUS) throw error;
        if (isGuest) return send(options, await issueGuestToken(ownerId));
        // A request that was sent before a new sign-in says nothing about the new session.
        if (token === (await tokenStore.readToken(ownerId))) {
          assertSameOwner();
          const isAccountDeleted = error.reason === ACCOUNT_DELETED_REASON;
          store.dispatch(updateOwner({ isSessionExpired: true, isAccountDeleted }));
        }
        throw error;
      }
    };

    return { request };
  };
};

/** A guest has no record on the server until the first request that needs a token. */
export const hasServerIdentity = async ({ store, tokenStore }) =>
  Boolean(await tokenStore.readToken(selectOwnerId(store.getState())));
