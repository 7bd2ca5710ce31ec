import { createGuestSession } from '../../api/account';
import ApiError from '../../api/ApiError';
import { GUEST_OWNER_ID, selectOwnerId, updateOwner } from './ownerSlice';

const UNAUTHORIZED_STATUS = 401;
export const ACCOUNT_DELETED_REASON = 'account_deleted';

/**
 * Returns a function that creates an API client bound to the current owner. Once the owner has
 * changed, that client's calls fail, so a response is never stored under another owner.
 */
export const createOwnerClientFactory = ({ store, publicClient, tokenStore }) => {
  let pendingGuestToken = null;

  const issueGuestToken = () => {
    pendingGuestToken ??= createGuestSession(publicClient)
      .then(async ({ token }) => {
        await tokenStore.writeToken(GUEST_OWNER_ID, token);
        return token;
      })
      .finally(() => {
        pendingGuestToken = null;
      });
    return pendingGuestToken;
  };

  return () => {
    const ownerId = selectOwnerId(store.getState());
    const { switchCount } = store.getState().owner;
    const isGuest = ownerId === GUEST_OWNER_ID;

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
        (await tokenStore.readToken(ownerId)) ?? (isGuest ? await issueGuestToken() : null);
      try {
        return await send(options, token);
      } catch (error) {
        if (error.status !== UNAUTHORIZED_STATUS) throw error;
        if (isGuest) return send(options, await issueGuestToken());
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
