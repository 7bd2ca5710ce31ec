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
