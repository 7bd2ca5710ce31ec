// A tick is 15 s.
const SHARED_ACCOUNT_TICK_COUNT = 2;
const SINGLE_PHONE_TICK_COUNT = 3;
const MAX_TICK_COUNT = 80;

/**
 * A learner who is busy on this phone is not on another, and a poll costs about 1 KB, so it waits
 * for a pause. `tickCount` counts from the last sync, and `idleTickCount` from the last change.
 */
export const isPollDue = ({ tickCount, idleTickCount, hasOtherDevices }) =>
  tickCount >= MAX_TICK_COUNT ||
  Math.min(tickCount, idleTickCount) >=
    (hasOtherDevices ? SHARED_ACCOUNT_TICK_COUNT : SINGLE_PHONE_TICK_COUNT);
