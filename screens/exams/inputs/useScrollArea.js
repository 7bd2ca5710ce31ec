import { createContext, useContext, useEffect, useMemo, useRef, useState } from 'react';

const REVEAL_MARGIN = 12;

export const ScrollContext = createContext(null);

/** Connects a ScrollView, and the View of its content, to the `useReveal` of the controls inside. */
export const useScrollArea = () => {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const offsetY = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);

  // A new height, as when the keyboard opens, gives a new value, so the selected control is revealed again.
  const scrollArea = useMemo(
    () => ({
      reveal: (view) =>
        view?.measureLayout(contentRef.current, (left, top, width, height) => {
          const lowestOffset = top + height + REVEAL_MARGIN - viewportHeight;
          const y = Math.min(Math.max(offsetY.current, lowestOffset), top - REVEAL_MARGIN);
          if (viewportHeight > 0) scrollRef.current?.scrollTo({ y: Math.max(0, y) });
        }),
    }),
    [viewportHeight],
  );

  const scrollProps = {
    ref: scrollRef,
    scrollEventThrottle: 100,
    onScroll: ({ nativeEvent }) => (offsetY.current = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
  };
  return { scrollArea, scrollProps, contentRef };
};

/** Returns a ref for a view that is scrolled into sight when it becomes `isSelected`. */
export const useReveal = (isSelected) => {
  const scrollArea = useContext(ScrollContext);
  const viewRef = useRef(null);

  useEffect(() => {
    if (isSelected) scrollArea.reveal(viewRef.current);
  }, [isSelected, scrollArea]);

  return viewRef;
};
