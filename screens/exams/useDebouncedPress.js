import { useRef, useState } from 'react';

import { DOUBLE_TAP_MS } from '../../src/ui/DoubleTapGuard';

/** Returns a function that calls `onPress(target)`, except for the second tap of a double tap on that `target`. */
export const useDebouncedPress = (onPress) => {
  const lastPress = useRef({ timeMs: -Infinity });
  return (target) => {
    const { target: lastTarget, timeMs } = lastPress.current;
    if (target === lastTarget && performance.now() - timeMs < DOUBLE_TAP_MS) return;
    lastPress.current = { target, timeMs: performance.now() };
    onPress(target);
  };
};

/** Returns a Boolean and the press handler that inverts it, once for a double tap. */
export const useToggle = (initialValue) => {
  const [value, setValue] = useState(initialValue);
  const toggleValue = useDebouncedPress(() => setValue(!value));
  return [value, () => toggleValue()];
};
