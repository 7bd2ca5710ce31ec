const ASCII_SIZE = 128;
const MAX_TARGET_LENGTH = 127;

// A search measures many distances, so they share these buffers.
const createRow = () => new Float64Array(MAX_TARGET_LENGTH + 1);
const ROWS = [createRow(), createRow(), createRow()];
const missingCosts = createRow();

/**
 * Returns the cheapest way to turn `typed` into `target`, counting adjacent transpositions.
 * `costs.getExtraCost(typed, index)` prices a typed letter that `target` lacks,
 * `costs.getMissingCost(target, index)` a letter of `target` that was not typed, and
 * `costs.getSubstitutionCost(typedLetter, targetLetter)` two letters that differ. A distance
 * above `maxCost` may be returned as Infinity.
 */
export const measureEditDistance = (typed, target, costs, maxCost = Infinity) => {
  if (target.length > MAX_TARGET_LENGTH) return Infinity;
  let earlierRow = ROWS[0];
  let previousRow = ROWS[1];
  let currentRow = ROWS[2];
  previousRow[0] = 0;
  for (let column = 0; column < target.length; column += 1) {
    missingCosts[column] = costs.getMissingCost(target, column);
    previousRow[column + 1] = previousRow[column] + missingCosts[column];
  }

  for (let row = 0; row < typed.length; row += 1) {
    const letter = typed[row];
    const extraCost = costs.getExtraCost(typed, row);
    currentRow[0] = previousRow[0] + extraCost;
    let minCost = currentRow[0];
    for (let column = 0; column < target.length; column += 1) {
      const targetLetter = target[column];
      const substitutionCost =
        letter === targetLetter ? 0 : costs.getSubstitutionCost(letter, targetLetter);
      const isTransposed =
        row > 0 && column > 0 && letter === target[column - 1] && typed[row - 1] === targetLetter;
      currentRow[column + 1] = Math.min(
        previousRow[column] + substitutionCost,
        previousRow[column + 1] + extraCost,
        currentRow[column] + missingCosts[column],
        isTransposed ? earlierRow[column - 1] + costs.transpositionCost : Infinity,
      );
      minCost = Math.min(minCost, currentRow[column + 1]);
    }
    // A transposition reaches back two rows, so it can still undercut this row's minimum.
    if (minCost > maxCost && costs.transpositionCost > maxCost) return Infinity;
    const reusedRow = earlierRow;
    earlierRow = previousRow;
    previousRow = currentRow;
    currentRow = reusedRow;
  }
  return previousRow[target.length];
};

/**
 * Converts `{ ab: 0.5 }` to a `getSubstitutionCost` in which a typed for b costs 0.5. So does b typed
 * for a, unless `ba` has its own cost.
 */
export const createSubstitutionCosts = (costsByPair, getDefaultCost) => {
  const getIndex = (first, second) => first.charCodeAt(0) * ASCII_SIZE + second.charCodeAt(0);
  const costs = new Float64Array(ASCII_SIZE * ASCII_SIZE).fill(1);
  const letters = 'abcdefghijklmnopqrstuvwxyzCO'.split('');
  letters.forEach((first) =>
    letters.forEach((second) => {
      costs[getIndex(first, second)] =
        costsByPair[first + second] ?? costsByPair[second + first] ?? getDefaultCost(first, second);
    }),
  );
  return (first, second) => costs[getIndex(first, second)];
};
