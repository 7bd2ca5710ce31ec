import { buildKeyTables } from './buildKeyTables';
import { findPosition, patchEntryTable } from './entryTable';

/** Returns tables that answer as if `wordsById` had been in `tables`, which they share and leave unchanged. */
export const patchTables = async (tables, wordsById, yieldToEventLoop) => {
  const entries = await patchEntryTable(tables.entries, wordsById, yieldToEventLoop);
  const stalePositions = new Set(
    Object.keys(wordsById).map((id) => findPosition(tables.entries, id)),
  );
  const words = Object.values(wordsById).filter(Boolean);
  const positions = words.map(({ id }) => findPosition(entries, id));
  const patch = await buildKeyTables(words, { positions, yieldToEventLoop });
  return {
    ...tables,
    entries,
    spellings: { ...tables.spellings, patch: { ...patch.spellings, stalePositions } },
    meanings: { ...tables.meanings, patch: { ...patch.meanings, stalePositions } },
    // A romanisation leads to a meaning, not to an entry, so a stale one finds nothing.
    romanisations: { ...tables.romanisations, patch: patch.romanisations },
    // Sounds lead to the keys of their own spellings table, so the two cannot be merged.
    patchSounds: patch.sounds,
  };
};
