import { isAdultEntry } from './adultWords';

/**
 * Returns up to `count` random entries with distinct headwords, none adult. A headword is skipped in every part
 * of speech if `excludedIds` has one of its entries. `cefr` is one level or an array of levels.
 */
export const sampleEntries = (index, { count, excludedIds = [], cefr, random = Math.random }) => {
  const levels = cefr ? [cefr].flat() : null;
  const usedHeadwords = new Set(Array.from(excludedIds, (id) => index.findById(id)?.headword));
  const entries = [];

  // A Fisher-Yates shuffle that stores only the swapped positions and stops when it has enough.
  const swappedPositions = new Map();
  const getPosition = (slot) => swappedPositions.get(slot) ?? slot;
  for (
    let lastSlot = index.entryCount - 1;
    lastSlot >= 0 && entries.length < count;
    lastSlot -= 1
  ) {
    const slot = Math.floor(random() * (lastSlot + 1));
    const entry = index.getEntry(getPosition(slot));
    swappedPositions.set(slot, getPosition(lastSlot));
    const hasLevel = !levels || levels.includes(entry.cefr);
    const isRemoved = !index.findById(entry.id);
    if (hasLevel && !isRemoved && !usedHeadwords.has(entry.headword) && !isAdultEntry(entry)) {
      usedHeadwords.add(entry.headword);
      entries.push(entry);
    }
  }
  return entries;
};
