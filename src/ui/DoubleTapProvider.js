import { createContext, useContext, useLayoutEffect, useReducer } from 'react';

import DoubleTapOverlay from './DoubleTapOverlay';

const DoubleTapContext = createContext(null);

/** Covers the app with a DoubleTapOverlay when the calling modal mounts, and again when it unmounts. */
export const useDoubleTapOverlay = () => {
  const showOverlay = useContext(DoubleTapContext);

  // A layout effect puts the overlay in the same frame as the change that it guards.
  useLayoutEffect(() => {
    showOverlay();
    return () => showOverlay();
  }, [showOverlay]);
};

const DoubleTapProvider = ({ children }) => {
  const [requestCount, showOverlay] = useReducer((count) => count + 1, 0);
  return (
    <DoubleTapContext value={showOverlay}>
      {children}
      {requestCount > 0 && <DoubleTapOverlay resetKey={requestCount} />}
    </DoubleTapContext>
  );
};

export default DoubleTapProvider;
