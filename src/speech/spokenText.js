import { stripMarkdown } from '../../utils/text';

/**
 * Returns the text of `markdown` for read-aloud. A voice skips ✗ and ✓, so each becomes a word. It is
 * English like the sentence that it marks, because a phone without a Bangla voice skips Bangla.
 */
export const buildSpokenText = (markdown) =>
  stripMarkdown(markdown).replace(/✗ ?/g, 'Wrong: ').replace(/✓ ?/g, 'Right: ');
