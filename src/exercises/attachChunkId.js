/** A Mistake refers to its exercise by the chunk that holds it. */
export const attachChunkId = (exercises, chunkId) =>
  exercises.map((exercise) => ({ ...exercise, chunkId }));
