import { useContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Animated } from 'react-native';

import {
  calculateDragDistance,
  calculateScrollStep,
  findDropIndex,
} from '../../../src/papers/sentenceOrder';
import { ScrollContext } from './useScrollArea';

const FRAME_MS = 16;

const findTargetIndex = (drag) =>
  findDropIndex(drag.rowHeights, drag.fromIndex, calculateDragDistance(drag));

/**
 * Drags a row of a list in a scroll area, which scrolls while the row is held past its edge.
 * `move` is {fromIndex, toIndex, height} during a drag. `onDrop` receives the two indexes.
 */
export const useRowDrag = (onDrop) => {
  const scrollArea = useContext(ScrollContext);
  const [dragDistance] = useState(() => new Animated.Value(0));
  const [move, setMove] = useState(null);
  const dragRef = useRef(null);
  const isDragging = Boolean(move);

  const updateDrag = (changes) => {
    const drag = { ...dragRef.current, ...changes };
    const { fromIndex, rowHeights } = drag;
    const toIndex = findTargetIndex(drag);
    dragRef.current = drag;
    dragDistance.setValue(calculateDragDistance(drag));
    setMove((current) =>
      current?.toIndex === toIndex
        ? current
        : { fromIndex, toIndex, height: rowHeights[fromIndex] },
    );
  };

  const scrollOneFrame = useEffectEvent(() => {
    const drag = dragRef.current;
    const step = drag && calculateScrollStep(drag);
    if (!step) return;
    const scrollDistance = drag.scrollDistance + step;
    scrollArea.setOffset(drag.startOffset + scrollDistance);
    updateDrag({ scrollDistance });
  });

  useEffect(() => {
    if (!isDragging) return undefined;
    const timer = setInterval(() => scrollOneFrame(), FRAME_MS);
    return () => clearInterval(timer);
  }, [isDragging]);

  /** `listY` is the list's position in the scrolled content. */
  const startDrag = ({ fromIndex, rowHeights, listY, pageY }) => {
    const startOffset = scrollArea.getOffset();
    scrollArea.setIsScrollEnabled(false);
    updateDrag({
      fromIndex,
      rowHeights,
      startOffset,
      startPageY: pageY,
      listTop: listY - startOffset,
      viewportHeight: scrollArea.viewportHeight,
      touchDistance: 0,
      scrollDistance: 0,
    });
  };

  const continueDrag = (pageY) => updateDrag({ touchDistance: pageY - dragRef.current.startPageY });

  const endDrag = () => {
    onDrop(dragRef.current.fromIndex, findTargetIndex(dragRef.current));
    dragRef.current = null;
    dragDistance.setValue(0);
    setMove(null);
    scrollArea.setIsScrollEnabled(true);
  };

  const getTranslateY = (index) => {
    if (index === move?.fromIndex) return dragDistance;
    if (move?.fromIndex < index && index <= move.toIndex) return -move.height;
    return move?.toIndex <= index && index < move.fromIndex ? move.height : 0;
  };

  return { move, getTranslateY, startDrag, continueDrag, endDrag };
};
