import { defineSlice } from '../storage/defineSlice';
import { createCollection } from './collection';
import { pickLaterRecord } from './syncedRecord';

const COLLECTION_NAME_PATTERN = /^[a-z][A-Za-z0-9]{0,39}$/;

/**
 * `defineSlice` for a learner's records that sync. The state maps keys to records, and `name` is
 * the collection's. A reducer sets `isDirty` on each record that it changes, as `markChanged` does.
 *
 * - `merge(first, second)`: combines two phones' copies of a record. It must be commutative,
 *   associative and idempotent. By default the later `updatedAt` wins.
 * - `isSingleRecord`: the whole state is one record.
 * - `localFields`: the fields of a record that stay on the phone.
 * - `prepareGuest(state)`: adjusts a guest's state before it is merged into an account's.
 */
export const defineSyncedSlice = ({
  merge = pickLaterRecord,
  isSingleRecord = false,
  localFields = [],
  prepareGuest = (guest) => guest,
  initialState = {},
  ...options
}) => {
  if (!COLLECTION_NAME_PATTERN.test(options.name))
    throw new Error(`synced slice name=${options.name} must match ${COLLECTION_NAME_PATTERN}`);
  const sync = createCollection({ merge, isSingleRecord, localFields, initialState });
  return defineSlice({
    scope: 'learner',
    initialState,
    sync,
    mergeGuest: (account, guest) => sync.mergeGuest(account, prepareGuest(guest)),
    ...options,
  });
};
