import { sumValues } from '../../utils/arrays';

const MAX_SCROLL_STEP = 8;

export const swapItems = (items, firstIndex, secondIndex) =>
  items.map((item, index) => {
    if (index === firstIndex) return items[secondIndex];
    return index === secondIndex ? items[firstIndex] : item;
  });

export const moveItem = (items, fromIndex, toIndex) => {
  const others = items.filter((_, index) => index !== fromIndex);
  return [...others.slice(0, toIndex), items[fromIndex], ...others.slice(toIndex)];
};

/** Returns where a row lands when it is dragged by `distance`: past each row whose middle it has crossed. */
export const findDropIndex = (rowHeights, fromIndex, distance) => {
  const step = Math.sign(distance);
  let remainingDistance = Math.abs(distance);
  let index = fromIndex;
  while (step !== 0 && remainingDistance > rowHeights[index + step] / 2) {
    index += step;
    remainingDistance -= rowHeights[index];
  }
  return index;
};

/** Returns how far the dragged row has moved in its list: with the touch and the scrolling, up to the list's ends. */
export const calculateDragDistance = ({ rowHeights, fromIndex, touchDistance, scrollDistance }) =>
  Math.min(
    Math.max(touchDistance + scrollDistance, -sumValues(rowHeights.slice(0, fromIndex))),
    sumValues(rowHeights.slice(fromIndex + 1)),
  );

/**
 * Returns the signed distance to scroll in one frame, which is 0 unless the row is dragged past an
 * edge of the viewport. `listTop` is the list's position in the viewport when the drag began.
 */
export const calculateScrollStep = (drag) => {
  const { rowHeights, fromIndex, touchDistance, scrollDistance, listTop, viewportHeight } = drag;
  const startTop = listTop + sumValues(rowHeights.slice(0, fromIndex));
  const top = startTop + calculateDragDistance(drag) - scrollDistance;
  const hiddenHeight = touchDistance < 0 ? -top : top + rowHeights[fromIndex] - viewportHeight;
  return hiddenHeight > 0 ? Math.sign(touchDistance) * Math.min(hiddenHeight, MAX_SCROLL_STEP) : 0;
};
