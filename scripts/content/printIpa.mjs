// Prints the CMUdict readings of each word given as an argument, for a dictionary row's ipa column.
import { listIpaReadings } from './ipa.mjs';

const words = process.argv.slice(2);
if (words.length === 0) {
  console.error('Usage: node scripts/content/printIpa.mjs WORD...');
  process.exitCode = 2;
}
for (const word of words) {
  console.log(`${word}\t${listIpaReadings(word).join('\t') || '(not in CMUdict)'}`);
}
