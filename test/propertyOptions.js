/** A fixed seed makes every property test repeatable. */
export const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 200 };
