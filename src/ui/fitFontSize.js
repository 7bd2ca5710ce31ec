import { sumValues } from '../../utils/arrays';

// Montserrat Bold's letter widths as fractions of the font size, rounded up. The first match applies.
const LETTER_WIDTHS = [
  [/[ijl'.,]/, 0.32],
  [/[frt-]/, 0.44],
  [/[mwMW]/, 1.1],
  [/[A-Z]/, 0.85],
  [/./, 0.69],
];

const estimateWidth = (word) =>
  sumValues([...word].map((letter) => LETTER_WIDTHS.find(([pattern]) => pattern.test(letter))[1]));

/** Returns the largest size up to `maxFontSize` at which no word of `text`, in the display font, exceeds `width`. */
export const fitFontSize = (text, { width, maxFontSize }) => {
  // A line can also break after a hyphen.
  const words = text.replaceAll('-', '- ').split(/\s/);
  return Math.min(maxFontSize, width / Math.max(...words.map(estimateWidth)));
};
