import { fitFontSize } from './fitFontSize';

const LIMITS = { width: 160, maxFontSize: 32 };

test('a short word has the largest size', () => {
  expect(fitFontSize('mango', LIMITS)).toBe(32);
});

// Each width is the sum of the font's own letter widths, as a fraction of the font size.
test.each([
  ['grandmother', 7.02],
  ['mammogram', 7.22],
  ['responsibility', 7.09],
])('%s fills most of the width without exceeding it', (word, relativeWidth) => {
  const width = fitFontSize(word, LIMITS) * relativeWidth;

  expect(width).toBeLessThanOrEqual(160);
  expect(width).toBeGreaterThan(140);
});

test.each(['look up to the sky', 'son-in-law'])('%s wraps instead of shrinking', (text) => {
  expect(fitFontSize(text, LIMITS)).toBe(32);
});
