import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

const buildKey = (ownerId) => `token.${ownerId}`;

export const tokenStore = {
  readToken: (ownerId) => getItemAsync(buildKey(ownerId)),
  writeToken: (ownerId, token) => setItemAsync(buildKey(ownerId), token),
  deleteToken: (ownerId) => deleteItemAsync(buildKey(ownerId)),
};
