// Unsaved edits are kept for the life of the tab, so that a reload or an ended session loses none.
const KEY_PREFIX = 'moyna:console:edit:';

const buildKey = ({ kind, id = '' }) => `${KEY_PREFIX}${kind}/${id}`;

const listKeys = () => Object.keys(sessionStorage).filter((key) => key.startsWith(KEY_PREFIX));

/** Returns `{ revision, body }`, or null. */
export const readEditBackup = (item) => JSON.parse(sessionStorage.getItem(buildKey(item)));

export const writeEditBackup = (item, body) =>
  sessionStorage.setItem(buildKey(item), JSON.stringify({ revision: item.revision, body }));

export const removeEditBackup = (item) => sessionStorage.removeItem(buildKey(item));

export const hasEditBackups = () => listKeys().length > 0;

export const removeEditBackups = () => listKeys().forEach((key) => sessionStorage.removeItem(key));
