const ASCII_SIZE = 128;

/**
 * Returns the cheapest way to turn `typed` into `target`, counting adjacent transpositions.
 * `costs.getExtraCost(typed, index)` prices a typed letter that `target` lacks,
 * `costs.getMissingCost(target, index)` a letter of `target` that was not typed, and
 * `costs.getSubstitutionCost(typedLetter, targetLetter)` two letters that differ. A distance
 * above `maxCost` may be returned as Infinity.
 */
export const measureEditDistance = (typed, target, costs, maxCost = Infinity) => {
  const missingCosts = [];
  let previousRow = [0];
  for (let column = 0; column < target.length; column += 1) {
    missingCosts.push(costs.getMissingCost(target, column));
    previousRow.push(previousRow[column] + missingCosts[column]);
  }

  let earlierRow = previousRow;
  for (let row = 0; row < typed.length; row += 1) {
    const letter = typed[row];
    const extraCost = costs.getExtraCost(typed, row);
    const currentRow = [previousRow[0] + extraCost];
    let minCost = currentRow[0];
    for (let column = 0; column < target.length; column += 1) {
      const targetLetter = target[column];
      const substitutionCost =
        letter === targetLetter ? 0 : costs.getSubstitutionCost(letter, targetLetter);
      const isTransposed = letter === target[column - 1] && typed[row - 1] === targetLetter;
      currentRow.push(
        Math.min(
          previousRow[column] + substitutionCost,
          previousRow[column + 1] + extraCost,
          currentRow[column] + missingCosts[column],
          isTransposed ? earlierRow[column - 1] + costs.transpositionCost : Infinity,
        ),
      );
      minCost = Math.min(minCost, currentRow[column + 1]);
    }
    // A transposition reaches back two rows, so it can still undercut this row's minimum.
    if (minCost > maxCost && costs.transpositionCost > maxCost) return Infinity;
    earlierRow = previousRow;
    previousRow = currentRow;
  }
  return previousRow[target.length];
};

/** Converts `{ ab: 0.5 }` to a symmetric `getSubstitutionCost` for the letters a and b. */
export const createSubstitutionCosts = (costsByPair, getDefaultCost) => {
  const getIndex = (first, second) => first.charCodeAt(0) * ASCII_SIZE + second.charCodeAt(0);
  const costs = new Float64Array(ASCII_SIZE * ASCII_SIZE).fill(1);
  const letters = 'abcdefghijklmnopqrstuvwxyzO'.split('');
  letters.forEach((first) =>
    letters.forEach((second) => {
      costs[getIndex(first, second)] =
        costsByPair[first + second] ?? costsByPair[second + first] ?? getDefaultCost(first, second);
    }),
  );
  return (first, second) => costs[getIndex(first, second)];
};
