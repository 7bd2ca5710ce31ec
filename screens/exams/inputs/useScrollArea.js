import { createContext, useContext, useEffect, useMemo, useRef, useState } from 'react';

// One line of a gap text, so that the words around a gap are in sight too.
const MAX_REVEAL_MARGIN = 52;

/** Returns the scroll offset nearest to `offset` that shows a view, or its `keptEdge` if it is too tall. */
const calculateOffset = (offset, { top, height, viewportHeight, keptEdge }) => {
  const spareHeight = viewportHeight - height;
  if (spareHeight < 0) return keptEdge === 'top' ? top : top - spareHeight;
  const margin = Math.min(MAX_REVEAL_MARGIN, spareHeight / 2);
  return Math.min(Math.max(offset, top - spareHeight + margin), top - margin);
};

export const ScrollContext = createContext(null);

/** Connects a ScrollView, and the View of its content, to the controls inside that scroll it. */
export const useScrollArea = () => {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const offsetY = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [isScrollEnabled, setIsScrollEnabled] = useState(true);

  // A new height, as when the keyboard opens, gives a new value, so the selected control is revealed again.
  const scrollArea = useMemo(
    () => ({
      viewportHeight,
      getOffset: () => offsetY.current,
      setOffset: (y) => scrollRef.current?.scrollTo({ y, animated: false }),
      setIsScrollEnabled,
      reveal: (view, keptEdge) =>
        view?.measureLayout(contentRef.current, (left, top, width, height) => {
          if (viewportHeight === 0) return;
          const y = calculateOffset(offsetY.current, { top, height, viewportHeight, keptEdge });
          scrollRef.current?.scrollTo({ y: Math.max(0, y) });
        }),
    }),
    [viewportHeight],
  );

  const scrollProps = {
    ref: scrollRef,
    scrollEnabled: isScrollEnabled,
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => (offsetY.current = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
  };
  return { scrollArea, scrollProps, contentRef };
};

/** Returns a ref for a view that is scrolled into sight when it becomes `isSelected`. */
export const useReveal = (isSelected, keptEdge = 'top') => {
  const scrollArea = useContext(ScrollContext);
  const viewRef = useRef(null);

  useEffect(() => {
    if (isSelected) scrollArea.reveal(viewRef.current, keptEdge);
  }, [isSelected, keptEdge, scrollArea]);

  return viewRef;
};
